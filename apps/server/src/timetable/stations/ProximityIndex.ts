import type { Coordinates } from '@departure-tracker/domain';
import { getDistance } from 'geolib';

import { addToGroup } from '../../collections/groupBy';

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
      .map((point) => ({ point, distanceMetres: getDistance(origin, point) }))
      .filter(({ distanceMetres }) => distanceMetres <= this.radiusMetres)
      .sort((a, b) => a.distanceMetres - b.distanceMetres)[0]?.point;
  }

  private getBand({ lat }: Coordinates): number {
    return Math.floor((lat * METRES_PER_DEGREE_OF_LATITUDE) / this.radiusMetres);
  }
}
