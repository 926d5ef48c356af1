import type { CalendarDate, Instant, JourneyReference } from '@departure-tracker/domain';

import { HttpError } from '../http/HttpError';
import type { Schedule, ScheduledRun } from '../timetable/Schedule';
import { getScheduledArrivalMs, getScheduledDepartureMs } from '../timetable/scheduledCalls';
import { getStationId } from '../transit/getStationId';
import { findDirectJourney } from './findDirectJourney';
import { joinAtHub } from './joinAtHub';
import type { ScheduledJourney } from './ScheduledJourney';

function getRun(
  schedule: Schedule,
  parameterName: string,
  tripId: string,
  serviceDate: CalendarDate,
): ScheduledRun {
  const run = schedule.findServiceDay(serviceDate)?.findRun(tripId);
  if (!run) {
    throw new HttpError(
      404,
      `${parameterName} "${tripId}" does not run on serviceDate ${serviceDate}`,
    );
  }
  return run;
}

/** Without `stopId`, returns the first station where riders can board. */
function getOriginId(schedule: Schedule, { trip }: ScheduledRun, stopId = ''): string {
  const stationId = stopId && getStationId(schedule, 'originId', stopId);
  const boardingCall = trip.pattern.calls.find(
    (call) => call.canBoard && (!stationId || call.stationId === stationId),
  );
  if (!boardingCall) {
    throw new HttpError(400, `originId "${stopId}" is not a boarding stop of trip "${trip.id}"`);
  }
  return boardingCall.stationId;
}

/** Without `stopId`, returns the last station where riders can alight. */
function getDestId(schedule: Schedule, { trip }: ScheduledRun, stopId = ''): string {
  const stationId = stopId && getStationId(schedule, 'destId', stopId);
  const alightingCall = trip.pattern.calls.findLast(
    (call) => call.canAlight && (!stationId || call.stationId === stationId),
  );
  if (!alightingCall) {
    throw new HttpError(400, `destId "${stopId}" is not an alighting stop of trip "${trip.id}"`);
  }
  return alightingCall.stationId;
}

/** An `instant` that matches no call is ignored, because a new timetable can move the call. */
function findCallIndex(
  run: ScheduledRun,
  stationId: string,
  instant: Instant | undefined,
  getScheduledMs: (run: ScheduledRun, callIndex: number) => number,
): number | undefined {
  const timeMs = instant && Date.parse(instant);
  const callIndex = run.trip.pattern.calls.findIndex(
    (call, index) => call.stationId === stationId && getScheduledMs(run, index) === timeMs,
  );
  return callIndex === -1 ? undefined : callIndex;
}

/** Returns the journey that a reference identifies, or throws a 4xx that names the parameter. */
export function getReferencedJourney(
  schedule: Schedule,
  reference: JourneyReference,
): ScheduledJourney {
  const { tripId, serviceDate, onwardTripId, onwardServiceDate = serviceDate } = reference;
  const run = getRun(schedule, 'tripId', tripId, serviceDate);
  const onwardRun = onwardTripId
    ? getRun(schedule, 'onwardTripId', onwardTripId, onwardServiceDate)
    : undefined;
  const originId = getOriginId(schedule, run, reference.originId);
  const destId = getDestId(schedule, onwardRun ?? run, reference.destId);

  if (!onwardRun) {
    const directJourney = findDirectJourney(run, originId, destId, {
      boardingIndex: findCallIndex(run, originId, reference.schedDep, getScheduledDepartureMs),
      alightingIndex: findCallIndex(run, destId, reference.schedArr, getScheduledArrivalMs),
    });
    if (!directJourney) {
      throw new HttpError(
        400,
        `destId "${destId}" does not follow originId "${originId}" on trip "${tripId}"`,
      );
    }
    return directJourney;
  }

  const inbound = findDirectJourney(run, originId, schedule.hubStationId);
  const outbound = findDirectJourney(onwardRun, schedule.hubStationId, destId);
  const throughJourney = inbound && outbound && joinAtHub(inbound, outbound);
  if (!throughJourney) {
    throw new HttpError(
      400,
      `tripId "${tripId}" and onwardTripId "${onwardRun.trip.id}" make no through-hub journey ` +
        `from originId "${originId}" to destId "${destId}"`,
    );
  }
  return throughJourney;
}
