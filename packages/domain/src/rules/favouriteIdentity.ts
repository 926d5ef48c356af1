import type { FavouriteTrip } from '../records/favourite';
import { parseServiceTime } from '../time/serviceTime';

/** A trip number that moves by more than this is another trip: weekend trains reuse numbers. */
export const MAX_TRIP_NUMBER_SHIFT_MIN = 30;

export function formatTripPattern({ legs, schedDepTime, originId }: FavouriteTrip): string {
  return `${legs[0].lineId}|${schedDepTime}|${originId}`;
}

function hasSameLegs(first: FavouriteTrip, second: FavouriteTrip): boolean {
  return (
    first.legs.length === second.legs.length &&
    first.legs.every((leg, index) => {
      const otherLeg = second.legs[index];
      return leg.lineId === otherLeg?.lineId && leg.tripNumber === otherLeg.tripNumber;
    })
  );
}

export function isDuplicateFavourite(first: FavouriteTrip, second: FavouriteTrip): boolean {
  if (first.originId !== second.originId || first.destId !== second.destId) {
    return false;
  }
  const shiftSeconds = parseServiceTime(first.schedDepTime) - parseServiceTime(second.schedDepTime);
  return (
    formatTripPattern(first) === formatTripPattern(second) ||
    (hasSameLegs(first, second) && Math.abs(shiftSeconds) <= MAX_TRIP_NUMBER_SHIFT_MIN * 60)
  );
}
