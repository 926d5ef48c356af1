import { alertSchema, idSchema } from '@departure-tracker/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { alertTextSchema } from '../src/feeds/alertTextSchema';
import { HttpError } from '../src/http/HttpError';
import type { HttpServer } from '../src/http/HttpServer';
import { findRunByTripNumber } from '../src/timetable/runMatching';
import type { ScheduledRun } from '../src/timetable/Schedule';
import type { TransitState } from '../src/transit/TransitState';
import type { TransitStore } from '../src/transit/TransitStore';
import { Injections } from './scenario/Injections';
import type { ScenarioFeedSource } from './scenario/ScenarioFeedSource';

const delaySchema = z.strictObject({ tripNumber: idSchema, delayMin: z.number().min(0).max(360) });

const cancellationSchema = z.strictObject({
  tripNumber: idSchema,
  isCancelled: z.boolean().default(true),
});

const platformSchema = z.strictObject({
  tripNumber: idSchema,
  platform: idSchema.nullable(),
  stationId: idSchema.optional().describe('Defaults to the hub.'),
});

const injectedAlertSchema = z.strictObject({
  header: alertTextSchema.min(1),
  body: alertTextSchema.default(''),
  severity: alertSchema.shape.severity.unwrap().default('warning'),
  lineIds: z.array(idSchema).default([]),
  stationIds: z.array(idSchema).default([]),
});

const outageSchema = z.strictObject({ isActive: z.boolean() });

interface DevRouteDependencies {
  feedSource: ScenarioFeedSource;
  store: TransitStore;
  pollFeeds: () => Promise<void>;
}

/** Adds routes that change the simulated feeds. Each answers 204 once the change is in effect. */
export function registerDevRoutes(
  server: HttpServer,
  { feedSource, store, pollFeeds }: DevRouteDependencies,
): void {
  function registerInjection<Body>(
    path: string,
    bodySchema: z.ZodType<Body>,
    injectChange: (body: Body, state: TransitState) => void,
  ): void {
    server.post(path, { schema: { body: bodySchema } }, async (request, reply) => {
      injectChange(request.body as Body, store.getState());
      await pollFeeds();
      return reply.code(204).send();
    });
  }

  registerInjection('/dev/delay', delaySchema, ({ tripNumber, delayMin }, state) => {
    const run = getRun(state, tripNumber);
    feedSource.injections.behavioursByRunKey.set(run.key, { delayMin, isCancelled: false });
  });

  registerInjection(
    '/dev/cancellation',
    cancellationSchema,
    ({ tripNumber, isCancelled }, state) => {
      feedSource.injections.behavioursByRunKey.set(getRun(state, tripNumber).key, { isCancelled });
    },
  );

  registerInjection('/dev/platform', platformSchema, (body, state) => {
    injectPlatform(feedSource.injections, body, state);
  });

  registerInjection('/dev/alert', injectedAlertSchema, (body, state) => {
    injectAlert(feedSource.injections, body, state);
  });

  registerInjection('/dev/outage', outageSchema, ({ isActive }) => {
    feedSource.injections.isOutageActive = isActive;
  });

  registerInjection('/dev/reset', z.unknown(), () => {
    feedSource.injections = new Injections();
  });
}

function getRun({ schedule, nowMs }: TransitState, tripNumber: string): ScheduledRun {
  const run = findRunByTripNumber(schedule, tripNumber, nowMs);
  if (!run) {
    throw new HttpError(404, `tripNumber "${tripNumber}" matches no current or upcoming run`);
  }
  return run;
}

function injectPlatform(
  { platformsByStationId, pendingStationIds }: Injections,
  body: z.infer<typeof platformSchema>,
  state: TransitState,
): void {
  const { hubStationId } = state.schedule;
  const { tripNumber, platform, stationId = hubStationId } = body;
  const run = getRun(state, tripNumber);
  if (!run.trip.pattern.calls.some((call) => call.stationId === stationId && call.canBoard)) {
    throw new HttpError(
      404,
      `tripNumber "${tripNumber}" does not depart from stationId "${stationId}"`,
    );
  }
  const platformsByRunKey = new Map(platformsByStationId.get(stationId)).set(run.key, platform);
  platformsByStationId.set(stationId, platformsByRunKey);
  if (stationId !== hubStationId) {
    pendingStationIds.push(stationId);
  }
}

function injectAlert(
  { alerts }: Injections,
  { lineIds, stationIds, ...content }: z.infer<typeof injectedAlertSchema>,
  { schedule, nowMs }: TransitState,
): void {
  const unknownId =
    lineIds.find((lineId) => !schedule.findLine(lineId)) ??
    stationIds.find((stationId) => schedule.findStation(stationId)?.id !== stationId);
  if (unknownId) {
    throw new HttpError(404, `lineIds or stationIds has the unknown id "${unknownId}"`);
  }
  alerts.push({
    ...content,
    id: randomUUID(),
    activePeriods: [{ startMs: nowMs, endMs: null }],
    selectors: [{ lineIds, stationIds, trips: [] }],
  });
}
