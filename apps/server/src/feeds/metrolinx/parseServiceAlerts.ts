import { type Alert, DAY_MS, idSchema, type Line } from '@departure-tracker/domain';
import { z } from 'zod';

import { parseLocalDateTime } from '../../time/zonedTime';
import { findRunByTripNumber } from '../../timetable/runMatching';
import type { Schedule } from '../../timetable/Schedule';
import { alertTextSchema } from '../alertTextSchema';
import type { AlertSelector, AlertUpdate, FeedBatch } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import { createListSchema, localDateTimeSchema } from './fieldSchemas';

/** Alerts have no end and stay listed for months. An older one is no longer news. */
const MAX_DISRUPTION_AGE_MS = DAY_MS;
const AMENITY_CATEGORY = 'Amenity';
const SEVERE_SUBCATEGORY_PATTERN = /cancel|suspen/i;

const messageSchema = z.object({
  Code: idSchema,
  ParentCode: idSchema.optional().catch(undefined),
  PostedDateTime: localDateTimeSchema,
  SubjectEnglish: alertTextSchema.min(1),
  BodyEnglish: alertTextSchema.nullish(),
  Category: z.string().nullish(),
  SubCategory: z.string().nullish(),
  Lines: createListSchema(z.object({ Code: z.string() })),
  Stops: createListSchema(z.object({ Code: z.string() })),
  Trips: createListSchema(z.object({ TripNumber: z.string() })),
});
type Message = z.infer<typeof messageSchema>;

export function parseServiceAlerts(batch: RawBatch, schedule: Schedule): FeedBatch<AlertUpdate> {
  const alertBatch = parseEntities(batch, messageSchema, (message) => {
    const postedAtMs = parseLocalDateTime(message.PostedDateTime, schedule.timeZone);
    const selectors = listSelectors(message, schedule, postedAtMs);
    if (selectors.length === 0) {
      return undefined;
    }
    return {
      id: message.Code,
      parentId: message.ParentCode,
      header: message.SubjectEnglish,
      body: separateSentences(message.BodyEnglish ?? ''),
      severity: getSeverity(message, batch.timestampMs - postedAtMs),
      activePeriods: [{ startMs: postedAtMs, endMs: null }],
      selectors,
    };
  });
  // Codes increase with time, so this puts each parent before its updates.
  alertBatch.entities.sort((first, second) => first.id.localeCompare(second.id));
  return alertBatch;
}

function getSeverity({ Category, SubCategory }: Message, ageMs: number): Alert['severity'] {
  if (Category === AMENITY_CATEGORY || ageMs > MAX_DISRUPTION_AGE_MS) {
    return 'info';
  }
  return SEVERE_SUBCATEGORY_PATTERN.test(SubCategory ?? '') ? 'severe' : 'warning';
}

function listSelectors(message: Message, schedule: Schedule, postedAtMs: number): AlertSelector[] {
  // An amenity notice can name every trip of its posting day, and concerns its station for weeks.
  const isLimitedToTrips = message.Trips.length > 0 && message.Category !== AMENITY_CATEGORY;
  return [
    findTripSelector(message, schedule, postedAtMs),
    isLimitedToTrips ? undefined : findLineAndStationSelector(message, schedule),
  ].filter((selector) => selector !== undefined);
}

/** An alert applies to the whole of each run that it names, whatever stations it lists. */
function findTripSelector(
  { Trips }: Message,
  schedule: Schedule,
  postedAtMs: number,
): AlertSelector | undefined {
  const runs = Trips.flatMap(
    ({ TripNumber }) => findRunByTripNumber(schedule, TripNumber, postedAtMs) ?? [],
  );
  if (runs.length === 0) {
    return undefined;
  }
  return {
    lineIds: listUniqueIds(runs.map((run) => run.trip.line)),
    stationIds: [],
    trips: runs.map(({ trip, serviceDate }) => ({ tripId: trip.id, serviceDate })),
  };
}

/** Returns undefined when every named line or stop is unknown: an empty list matches everything. */
function findLineAndStationSelector(
  { Lines, Stops }: Message,
  schedule: Schedule,
): AlertSelector | undefined {
  const lineIds = listUniqueIds(Lines.map(({ Code }) => findLineByCode(schedule, Code)));
  const stationIds = listUniqueIds(Stops.map(({ Code }) => schedule.findStation(Code)));
  const hasUnknownSubject =
    (Lines.length > 0 && lineIds.length === 0) || (Stops.length > 0 && stationIds.length === 0);
  return hasUnknownSubject ? undefined : { lineIds, stationIds, trips: [] };
}

/** A line code is the end of a `route_id`, and can differ from the line's id: `GT` is `KI`. */
function findLineByCode(schedule: Schedule, lineCode: string): Line | undefined {
  for (const [routeId, line] of schedule.linesByRouteId) {
    if (routeId.endsWith(`-${lineCode}`)) {
      return line;
    }
  }
  return schedule.findLine(lineCode);
}

function listUniqueIds(records: readonly ({ id: string } | undefined)[]): string[] {
  return [...new Set(records.flatMap((record) => record?.id ?? []))];
}

/** The API removes paragraph breaks without leaving a space, as in "the area.As a result". */
function separateSentences(text: string): string {
  return text.replace(/(?<=[a-z\d)][.!?])(?=[A-Z][a-z ])/g, ' ');
}
