import type { Coordinates } from '@departure-tracker/domain';
import { getDistance } from 'geolib';

import { addToGroup } from '../groupBy';

/** Rounded down, so that a band is never narrower than the radius. */
const METRES_PER_DEGREE_OF_LATITUDE = 110_000;

/** Finds the nearest point within a radius, by searching three bands of latitude. */
export class ProximityIndex<Point extends Coordinates> {
  private readonly pointsByBand = new Map<number, Point[]>();

  constructor(private readonly radiusMetres: number) {}

  addPoint(point: Point): void {
    addToGroup(this.pointsByBand, this.getBand(point), point);
  }

  findNearestPoint(origin: Coordinates): Point | undefined {
    const originBand = this.getBand(origin);
    return [originBand - 1, originBand, originBand + 1]
      .flatMap((band) => this.pointsByBand.get(band) ?? [])
      .filter((point) => getDistance(origin, point) <= this.radiusMetres)
      .sort((a, b) => getDistance(origin, a) - getDistance(origin, b))[0];
  }

  private getBand({ lat }: Coordinates): number {
    return Math.floor((lat * METRES_PER_DEGREE_OF_LATITUDE) / this.radiusMetres);
  }
}
