import { z } from 'zod';

export const MAX_ID_LENGTH = 128;

/** PostgreSQL cannot store NUL or an unpaired surrogate, and no identifier needs either. */
const PRINTABLE_TEXT = /^[^\p{Cc}\p{Cs}]*$/u;

export const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .regex(PRINTABLE_TEXT, 'must not contain control characters');

export const instantSchema = z.iso.datetime({ offset: true });
/** An ISO 8601 date-time with an offset. */
export type Instant = z.infer<typeof instantSchema>;

export const calendarDateSchema = z.iso.date('must be a date in the form YYYY-MM-DD');
/** A date in the form YYYY-MM-DD. Text order equals date order. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59');

/** HH:mm counted from the start of a service date, so the hour can exceed 23. */
export const serviceTimeSchema = z
  .string()
  .regex(/^([0-3]\d|4[0-7]):[0-5]\d$/, 'must be a time from 00:00 to 47:59');

/** 0 is Sunday. */
export const dayOfWeekSchema = z.int().min(0).max(6);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;
