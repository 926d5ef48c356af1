import { z } from 'zod';

import { unitsSchema } from '../records/prefs';
import { coordinatesSchema } from '../records/primitives';

/** Leaves anything else for the schema to refuse. `z.coerce` would read a blank value as 0. */
function parseDecimal(value: unknown): unknown {
  return typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
}

/** `GET /weather` */
export const weatherQuerySchema = z.object({
  lat: z.preprocess(parseDecimal, coordinatesSchema.shape.lat),
  lon: z.preprocess(parseDecimal, coordinatesSchema.shape.lon),
  units: unitsSchema
    .optional()
    .describe('tempC is in Celsius with either value: the app converts.'),
});
