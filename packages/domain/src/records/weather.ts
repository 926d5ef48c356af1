import { z } from 'zod';

import { instantSchema } from './primitives';

export const MAX_WEATHER_AGE_MIN = 60;

export const weatherSchema = z.object({
  tempC: z.number(),
  condition: z.string(),
  iconCode: z
    .enum([
      'clear-day',
      'clear-night',
      'partly-cloudy-day',
      'partly-cloudy-night',
      'cloudy',
      'rain',
      'sleet',
      'snow',
      'thunder',
      'fog',
      'wind',
      'unknown',
    ])
    .catch('unknown'),
  fetchedAt: instantSchema,
});
export type Weather = z.infer<typeof weatherSchema>;
