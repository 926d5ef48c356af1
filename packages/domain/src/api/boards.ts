import { z } from 'zod';

import { alertSchema } from '../records/alert';
import { modeSchema } from '../records/network';
import { idSchema } from '../records/primitives';
import { boardRowSchema } from '../records/tripRun';
import { liveResponseSchema } from './liveResponse';

export type BoardKind = 'departures' | 'arrivals';

/** `GET /stations/:stationId/departures` and `/arrivals` */
export const boardQuerySchema = z.object({
  windowMin: z.coerce
    .number()
    .int()
    .min(1)
    .max(1440)
    .optional()
    .describe('Defaults to 120, or to 7 days when limit is given.'),
  limit: z.coerce.number().int().min(1).max(100).optional(),
  mode: modeSchema.optional(),
  callsAt: idSchema
    .optional()
    .describe('Keeps departures that go on to this station, or arrivals that came from it.'),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardResponseSchema = liveResponseSchema.extend({
  boardRows: z.array(boardRowSchema),
  nextBoardRow: boardRowSchema
    .nullable()
    .describe('When boardRows is empty, the first row beyond the window.'),
  alerts: z.array(alertSchema),
});
export type BoardResponse = z.infer<typeof boardResponseSchema>;
