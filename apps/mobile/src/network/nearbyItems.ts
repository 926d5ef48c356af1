import type { Coordinates } from '@departure-tracker/domain';
import { getDistance } from 'geolib';

export interface Nearby<Item> {
  item: Item;
  distanceMetres: number;
}

function measureDistances<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Nearby<Item>[] {
  return items.map((item) => ({ item, distanceMetres: getDistance(origin, item) }));
}

function compareDistances<Item>(first: Nearby<Item>, second: Nearby<Item>): number {
  return first.distanceMetres - second.distanceMetres;
}

/** Pairs each item with its distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Nearby<Item>[] {
  return measureDistances(items, origin).sort(compareDistances);
}

/** Returns the first `count` of `sortByDistance` in one pass, because a region has many stops. */
export function listNearest<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  count: number,
): Nearby<Item>[] {
  let nearest: Nearby<Item>[] = [];
  for (const candidate of measureDistances(items, origin)) {
    const farthest = nearest[count - 1];
    if (!farthest || candidate.distanceMetres < farthest.distanceMetres) {
      nearest = [...nearest, candidate].sort(compareDistances).slice(0, count);
    }
  }
  return nearest;
}
