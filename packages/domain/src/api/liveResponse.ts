import { z } from 'zod';

import { instantSchema } from '../records/primitives';

export const liveResponseSchema = z.object({
  generatedAt: instantSchema,
  staleSince: instantSchema
    .nullable()
    .describe('The time of the last good live data; null while it is current.'),
});
export type LiveResponse = z.infer<typeof liveResponseSchema>;
