import type { Coordinates, Weather } from '@departure-tracker/domain';

/** The conditions at one grid point. */
export interface WeatherObservation extends Coordinates, Omit<Weather, 'fetchedAt'> {
  gridPointId: string;
  observedAt: Date;
}

export interface WeatherTables {
  /** The latest observation of each grid point. */
  weatherObservations: WeatherObservation & { fetchedAt: Date };
}
