import { type Alert, idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { findMode } from '../../timetable/findMode';
import type { Schedule } from '../../timetable/Schedule';
import { alertTextSchema } from '../alertTextSchema';
import { createBoundedListSchema } from '../createBoundedListSchema';
import type { AlertSelector, AlertUpdate, FeedBatch } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import {
  convertEpochSeconds,
  epochSecondsSchema,
  optionalIdSchema,
  startDateSchema,
} from './fieldSchemas';

const SEVERITIES_BY_LEVEL = new Map<unknown, Alert['severity']>([
  ['INFO', 'info'],
  ['WARNING', 'warning'],
  ['SEVERE', 'severe'],
]);

/** For an alert without a severity level. Every other effect is a warning. */
const SEVERITIES_BY_EFFECT = new Map<unknown, Alert['severity']>([
  ['NO_SERVICE', 'severe'],
  ['ACCESSIBILITY_ISSUE', 'info'],
  ['ADDITIONAL_SERVICE', 'info'],
  ['NO_EFFECT', 'info'],
]);

/** Selects the English translation, else the first. */
const translatedTextSchema = z
  .object({
    translation: createBoundedListSchema(
      z.object({ text: alertTextSchema, language: z.string().optional() }),
    ),
  })
  .transform(({ translation }) => {
    const english = translation.find(({ language }) => language?.startsWith('en'));
    return (english ?? translation[0])?.text ?? '';
  });

const informedEntitySchema = z.object({
  agencyId: optionalIdSchema,
  routeId: optionalIdSchema,
  routeType: z.number().optional(),
  stopId: optionalIdSchema,
  trip: z.object({ tripId: optionalIdSchema, startDate: startDateSchema }).optional(),
});
type InformedEntity = z.infer<typeof informedEntitySchema>;

const alertEntitySchema = z.object({
  id: idSchema,
  alert: z.object({
    activePeriod: createBoundedListSchema(
      z.object({ start: epochSecondsSchema, end: epochSecondsSchema }),
    ),
    informedEntity: createBoundedListSchema(informedEntitySchema),
    effect: z.unknown().optional(),
    severityLevel: z.unknown().optional(),
    headerText: translatedTextSchema.pipe(z.string().min(1)),
    descriptionText: translatedTextSchema.default(''),
  }),
});

export function parseAlerts(batch: RawBatch, schedule: Schedule): FeedBatch<AlertUpdate> {
  return parseEntities(batch, alertEntitySchema, ({ id, alert }) => {
    const selectors = alert.informedEntity.flatMap(
      (entity) => findSelector(entity, schedule) ?? [],
    );
    if (selectors.length === 0) {
      return undefined;
    }
    // Without a period, an alert is active for as long as it is in the feed.
    const periods = alert.activePeriod.length > 0 ? alert.activePeriod : [{}];
    return {
      id,
      header: alert.headerText,
      body: alert.descriptionText,
      severity:
        SEVERITIES_BY_LEVEL.get(alert.severityLevel) ??
        SEVERITIES_BY_EFFECT.get(alert.effect) ??
        'warning',
      activePeriods: periods.map(({ start, end }) => ({
        startMs: convertEpochSeconds(start) ?? batch.timestampMs,
        endMs: convertEpochSeconds(end) ?? null,
      })),
      selectors,
    };
  });
}

/** Returns undefined when a named subject is unknown, because an empty list matches everything. */
function findSelector(entity: InformedEntity, schedule: Schedule): AlertSelector | undefined {
  const { agencyId, routeId, routeType, stopId, trip } = entity;
  const station = stopId === undefined ? undefined : schedule.findStation(stopId);
  const stationIds = station ? [station.id] : [];
  const lineIds = listLineIds(entity, schedule);
  const trips = trip?.tripId ? [{ tripId: trip.tripId, serviceDate: trip.startDate }] : [];

  const namesLines = routeId !== undefined || routeType !== undefined;
  const namesSubject = namesLines || [agencyId, stopId, trip].some((field) => field !== undefined);
  const hasUnknownSubject =
    (namesLines && lineIds.length === 0) ||
    (stopId !== undefined && stationIds.length === 0) ||
    (trip !== undefined && trips.length === 0);
  return namesSubject && !hasUnknownSubject ? { lineIds, stationIds, trips } : undefined;
}

function listLineIds({ routeId, routeType }: InformedEntity, schedule: Schedule): string[] {
  if (routeId !== undefined) {
    const line = schedule.linesByRouteId.get(routeId);
    return line ? [line.id] : [];
  }
  const mode = routeType === undefined ? undefined : findMode(routeType);
  return schedule.lines.filter((line) => line.mode === mode).map((line) => line.id);
}
