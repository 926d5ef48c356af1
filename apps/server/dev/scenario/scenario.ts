import { alertSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import scenarioFixture from './scenario.json';

const runBehaviourSchema = z.strictObject({
  delayMin: z.number().default(0),
  isCancelled: z.boolean().default(false),
  skippedCallIndex: z.int().positive().optional(),
  hasPlatformChange: z.boolean().default(false),
  /** How long before its start a run enters trip updates. Real feeds omit most upcoming runs. */
  listingLeadMin: z.number().default(12),
});
export type RunBehaviour = z.infer<typeof runBehaviourSchema>;

const scenarioSchema = z.strictObject({
  /** The runs of each group take these behaviours round-robin, in order of their start. */
  runCycles: z.record(
    z.enum(['hubDepartures', 'throughArrivals', 'otherRuns']),
    z.array(runBehaviourSchema).min(1),
  ),
  platforms: z.strictObject({
    hub: z.array(z.string()).min(2),
    otherStations: z.array(z.string()).min(1),
    hubAssignmentLeadMin: z.number(),
    hubChangeLeadMin: z.number(),
  }),
  alerts: z.array(
    alertSchema.pick({ id: true, header: true, body: true }).extend({
      severity: alertSchema.shape.severity.unwrap(),
      subject: z.enum(['hub', 'lastRailLine', 'nextCancelledRun']),
    }),
  ),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Names no trip, line or station, so that it applies to any timetable. */
export const SCENARIO = scenarioSchema.parse(scenarioFixture);
