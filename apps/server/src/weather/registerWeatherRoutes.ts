import {
  errorResponseSchema,
  MAX_WEATHER_AGE_MIN,
  weatherQuerySchema,
  weatherSchema,
} from '@departure-tracker/domain';

import { HttpError } from '../http/HttpError';
import type { HttpServer } from '../http/HttpServer';
import type { WeatherProvider } from './WeatherProvider';

export function registerWeatherRoutes(
  server: HttpServer,
  { weatherProvider }: { weatherProvider: WeatherProvider },
): void {
  server.get(
    '/weather',
    {
      schema: {
        summary: 'Current weather at the nearest grid point',
        querystring: weatherQuerySchema,
        response: { 200: weatherSchema, '4xx': errorResponseSchema },
      },
    },
    async ({ query: { lat, lon } }) => {
      const weather = await weatherProvider.findWeather({ lat, lon });
      if (!weather) {
        throw new HttpError(
          404,
          `No weather from the last ${MAX_WEATHER_AGE_MIN} minutes near lat ${lat}, lon ${lon}`,
        );
      }
      return weather;
    },
  );
}
