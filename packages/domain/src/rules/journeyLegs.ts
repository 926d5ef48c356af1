import type { Journey, JourneyReference, Leg } from '../records/journey';
import type { StopTime } from '../records/tripRun';

type JourneyLegs = Pick<Journey, 'legs'>;

export function getLastLeg({ legs }: JourneyLegs): Leg {
  return legs[1] ?? legs[0];
}

export function getBoardingStop({ legs }: JourneyLegs): StopTime {
  return legs[0].stops[0];
}

export function getAlightingStop(journey: JourneyLegs): StopTime {
  return getLastLeg(journey).stops[1];
}

/** Returns the first leg until it reaches its alighting stop, then the second. */
export function getCurrentLeg(journey: JourneyLegs): Leg {
  const [firstLeg] = journey.legs;
  return firstLeg.status === 'completed' ? getLastLeg(journey) : firstLeg;
}

/** Returns the stop that gives a leg its delay: boarding until departure, then alighting. */
export function getCurrentStop({ stops }: Pick<Leg, 'stops'>): StopTime {
  const [boardingStop, alightingStop] = stops;
  return boardingStop.hasDeparted ? alightingStop : boardingStop;
}

/** Finds a stop where the rider must board or alight and the vehicle will not stop. */
export function findSkippedStop({ legs }: JourneyLegs): StopTime | undefined {
  return legs.flatMap((leg) => leg.stops).find((stop) => stop.skipped);
}

export function createJourneyReference(
  journey: JourneyLegs,
): JourneyReference & { originId: string; destId: string } {
  const [firstLeg, onwardLeg] = journey.legs;
  return {
    tripId: firstLeg.tripId,
    serviceDate: firstLeg.serviceDate,
    originId: getBoardingStop(journey).stationId,
    destId: getAlightingStop(journey).stationId,
    ...(onwardLeg && { onwardTripId: onwardLeg.tripId, onwardServiceDate: onwardLeg.serviceDate }),
  };
}
