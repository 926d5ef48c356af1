import { sliceByTime } from '../time/sliceByTime';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule } from '../timetable/Schedule';
import { listScheduledCalls } from '../timetable/scheduledCalls';
import { findDirectJourney } from './findDirectJourney';
import { isCorridorPair, joinAtHub, MAX_TRANSFER_MS } from './joinAtHub';
import type { ScheduledJourney, StationPair } from './ScheduledJourney';

/** Lists, by departure, the one-leg journeys that depart within `range`. */
function listDirectJourneys(
  schedule: Schedule,
  { originId, destId }: StationPair,
  range: TimeRange,
): ScheduledJourney[] {
  const destinationCorridors = schedule.getCorridors(destId);
  const journeys: ScheduledJourney[] = [];
  for (const { run, callIndex } of listScheduledCalls(schedule, originId, 'departures', range)) {
    // Excludes most departures of a hub without reading their calls.
    if (!destinationCorridors.has(run.trip.line.corridor)) {
      continue;
    }
    const journey = findDirectJourney(run, originId, destId);
    // A run that calls at the origin twice makes one journey.
    if (journey?.legs[0].boardingIndex === callIndex) {
      journeys.push(journey);
    }
  }
  return journeys;
}

/** Joins each journey to the hub, in the given order, with its valid second legs by departure. */
export function joinOnwardJourneys(
  schedule: Schedule,
  inboundJourneys: readonly ScheduledJourney[],
  destId: string,
): ScheduledJourney[] {
  if (inboundJourneys.length === 0) {
    return [];
  }
  const hubArrivalsMs = inboundJourneys.map(({ arrivalMs }) => arrivalMs);
  const outboundJourneys = listDirectJourneys(
    schedule,
    { originId: schedule.hubStationId, destId },
    { fromMs: Math.min(...hubArrivalsMs), toMs: Math.max(...hubArrivalsMs) + MAX_TRANSFER_MS },
  );
  return inboundJourneys.flatMap((inbound) => {
    const transferRange = { fromMs: inbound.arrivalMs, toMs: inbound.arrivalMs + MAX_TRANSFER_MS };
    return sliceByTime(outboundJourneys, transferRange, ({ departureMs }) => departureMs)
      .map((outbound) => joinAtHub(inbound, outbound))
      .filter((journey) => journey !== undefined);
  });
}

/** Lists the two-leg journeys that depart within `range`, by the departure of each leg. */
function listThroughJourneys(
  schedule: Schedule,
  { originId, destId }: StationPair,
  range: TimeRange,
): ScheduledJourney[] {
  const { hubStationId, lines } = schedule;
  if (originId === hubStationId || destId === hubStationId) {
    return [];
  }
  const inboundJourneys = listDirectJourneys(
    schedule,
    { originId, destId: hubStationId },
    range,
  ).filter(({ legs }) => lines.some((line) => isCorridorPair(legs[0].run.trip.line, line)));
  return joinOnwardJourneys(schedule, inboundJourneys, destId);
}

/** Lists, by departure, every direct and through-hub journey that departs within `range`. */
export function listScheduledJourneys(
  schedule: Schedule,
  stationPair: StationPair,
  range: TimeRange,
): ScheduledJourney[] {
  return listDirectJourneys(schedule, stationPair, range)
    .concat(listThroughJourneys(schedule, stationPair, range))
    .sort((first, second) => first.departureMs - second.departureMs);
}
