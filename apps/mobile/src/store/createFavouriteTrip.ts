import {
  type FavouriteTrip,
  getAlightingStop,
  getBoardingStop,
  type Leg,
  type TripResponse,
} from '@departure-tracker/domain';

function createFavouriteLeg({ lineId, tripNumber }: Leg): FavouriteTrip['legs'][0] {
  return { lineId, tripNumber };
}

export function createFavouriteTrip({ journey, schedDepTime }: TripResponse): FavouriteTrip {
  const [firstLeg, ...onwardLegs] = journey.legs;
  return {
    originId: getBoardingStop(journey).stationId,
    destId: getAlightingStop(journey).stationId,
    schedDepTime,
    legs: [createFavouriteLeg(firstLeg), ...onwardLegs.map(createFavouriteLeg)],
  };
}
