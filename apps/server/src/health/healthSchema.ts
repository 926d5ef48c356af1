import { calendarDateSchema, instantSchema } from '@departure-tracker/domain';
import { z } from 'zod';

const feedHealthSchema = z.object({
  ageSeconds: z.int().nullable().describe('Age of the last good response; null without one.'),
  droppedCount: z.int().describe('Entities of that response that were invalid or matched no run.'),
  staleSince: instantSchema.nullable(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** `GET /health` */
export const healthSchema = z.object({
  status: z
    .enum(['starting', 'degraded', 'ok'])
    .describe('Degraded with a stale feed, an expired timetable or an unreachable database.'),
  timetable: z.object({ version: z.string(), lastServiceDate: calendarDateSchema }).nullable(),
  feeds: z.record(z.string(), feedHealthSchema),
  database: z.enum(['reachable', 'unreachable']),
  outboxDepth: z.int().nullable().describe('Pushes awaiting delivery; null without the database.'),
});
export type Health = z.infer<typeof healthSchema>;
