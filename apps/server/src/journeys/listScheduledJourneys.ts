import { listScheduledCalls } from '../runs/scheduledCalls';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule } from '../timetable/Schedule';
import { findDirectJourney } from './findDirectJourney';
import { joinAtHub, MAX_TRANSFER_MS } from './joinAtHub';
import type { ScheduledJourney, StationPair } from './ScheduledJourney';

/** Lists, by departure, the one-leg journeys that depart within `range`. */
export function listDirectJourneys(
  schedule: Schedule,
  { originId, destId }: StationPair,
  range: TimeRange,
): ScheduledJourney[] {
  const journeys: ScheduledJourney[] = [];
  for (const { run, callIndex } of listScheduledCalls(schedule, originId, 'departures', range)) {
    const journey = findDirectJourney(run, originId, destId);
    if (journey?.legs[0].boardingIndex === callIndex) {
      journeys.push(journey);
    }
  }
  return journeys;
}

/** Lists, by onward departure, the two-leg journeys that begin with `inbound`, a journey to the hub. */
export function listThroughJourneys(
  schedule: Schedule,
  inbound: ScheduledJourney,
  destId: string,
): ScheduledJourney[] {
  return listDirectJourneys(
    schedule,
    { originId: schedule.hubStationId, destId },
    { fromMs: inbound.arrivalMs, toMs: inbound.arrivalMs + MAX_TRANSFER_MS },
  )
    .map((outbound) => joinAtHub(inbound, outbound))
    .filter((journey) => journey !== undefined);
}

/** Lists, by departure, every direct and through-hub journey that departs within `range`. */
export function listScheduledJourneys(
  schedule: Schedule,
  stationPair: StationPair,
  range: TimeRange,
): ScheduledJourney[] {
  const { originId, destId } = stationPair;
  const { hubStationId } = schedule;
  const directJourneys = listDirectJourneys(schedule, stationPair, range);
  if (originId === hubStationId || destId === hubStationId) {
    return directJourneys;
  }
  const inboundJourneys = listDirectJourneys(schedule, { originId, destId: hubStationId }, range);
  return directJourneys
    .concat(inboundJourneys.flatMap((inbound) => listThroughJourneys(schedule, inbound, destId)))
    .sort((first, second) => first.departureMs - second.departureMs);
}
