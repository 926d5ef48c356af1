import { z } from 'zod';

import { instantSchema } from './primitives';

export const alertSchema = z.object({
  id: z.string(),
  lineIds: z.array(z.string()),
  tripIds: z.array(z.string()),
  stationIds: z.array(z.string()),
  header: z.string(),
  body: z.string(),
  start: instantSchema,
  end: instantSchema.nullable(),
  severity: z.enum(['info', 'warning', 'severe']).catch('warning'),
});
export type Alert = z.infer<typeof alertSchema>;
