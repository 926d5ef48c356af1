import { z } from 'zod';

import { lineSchema, regionSchema, stationSchema } from '../records/network';
import { calendarDateSchema } from '../records/primitives';

/** `GET /network` */
export const networkResponseSchema = z.object({
  region: regionSchema,
  lastServiceDate: calendarDateSchema,
  stations: z.array(stationSchema),
  lines: z.array(lineSchema),
});
export type NetworkResponse = z.infer<typeof networkResponseSchema>;
