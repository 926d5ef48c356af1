import type { Clock } from '../src/time/Clock';
import { formatInstant } from '../src/time/formatInstant';
import type { WeatherProvider } from '../src/weather/WeatherProvider';

/** Reports the same, always current, weather for every location. */
export function createFixedWeatherProvider(clock: Clock): WeatherProvider {
  return {
    findWeather: () =>
      Promise.resolve({
        tempC: 3.2,
        condition: 'Clouds',
        iconCode: 'cloudy',
        fetchedAt: formatInstant(clock.getNowMs()),
      }),
  };
}
