import type { Coordinates } from '@departure-tracker/domain';
import { getDistance } from 'geolib';

export interface Nearby<Item> {
  item: Item;
  distanceMetres: number;
}

/** Pairs each item with its distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Nearby<Item>[] {
  return items
    .map((item) => ({ item, distanceMetres: getDistance(origin, item) }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
}
