import { z } from 'zod';

import {
  dayOfWeekSchema,
  idSchema,
  instantSchema,
  MAX_ID_LENGTH,
  serviceTimeSchema,
} from './primitives';

export const MAX_FAVOURITE_COUNT = 20;
export const ACCESS_TIME_MIN = { min: 0, max: 120, default: 15 } as const;

const favouriteLegSchema = z.object({ lineId: idSchema, tripNumber: idSchema });

export const favouriteSchema = z.object({
  id: z.uuid(),
  tripPattern: z
    .string()
    .max(3 * MAX_ID_LENGTH)
    .describe('lineId|schedDepTime|originId'),
  originId: idSchema,
  destId: idSchema,
  schedDepTime: serviceTimeSchema,
  // The array refuses a long list without reading it; the tuple types the first leg as present.
  legs: z
    .array(favouriteLegSchema)
    .min(1)
    .max(2)
    .pipe(z.tuple([favouriteLegSchema], favouriteLegSchema)),
  daysOfWeek: z.array(dayOfWeekSchema).min(1).max(7),
  alertsOn: z.boolean(),
  accessTimeMin: z
    .int()
    .min(ACCESS_TIME_MIN.min)
    .max(ACCESS_TIME_MIN.max)
    .default(ACCESS_TIME_MIN.default)
    .describe('Minutes from the door to the platform.'),
  departureReminderOn: z.boolean().default(false),
  platformChangeOn: z.boolean().default(false),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** The fields that select a favourite's run on a date. Riders of one train share these values. */
export type FavouriteTrip = Pick<Favourite, 'originId' | 'destId' | 'schedDepTime' | 'legs'>;
