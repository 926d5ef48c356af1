import type { Coordinates, Weather } from '@departure-tracker/domain';

export interface WeatherProvider {
  /** Resolves to undefined when there is no current observation near `location`. */
  findWeather: (location: Coordinates) => Promise<Weather | undefined>;
}
