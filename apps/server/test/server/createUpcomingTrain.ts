import {
  addDays,
  formatClockTime,
  formatServiceTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@departure-tracker/domain';

import { formatInstant } from '../../src/time/formatInstant';
import { getServiceDayStartMs } from '../../src/time/zonedTime';
import { createFavourite } from '../factories/createFavourite';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import {
  createEnvelope,
  createFeedMessageJson,
  createTripUpdateJson,
  createUnionDeparture,
} from '../factories/metrolinxResponses';

const TIME_ZONE = 'America/Toronto';

/**
 * Describes train 9000, which leaves Union for Pickering 30 minutes after `nowMs`, in each format
 * that the production server reads. That server has the system clock, so no fixed date can serve.
 */
export function createUpcomingTrain(nowMs: number) {
  const departureMs = nowMs - (nowMs % MINUTE_MS) + 30 * MINUTE_MS;
  // A train after midnight belongs to the previous service date.
  const serviceDate = getLocalDate(departureMs - 3 * HOUR_MS, TIME_ZONE);
  const departureSeconds = (departureMs - getServiceDayStartMs(serviceDate, TIME_ZONE)) / SECOND_MS;
  const schedDepTime = formatServiceTime(departureSeconds);
  const stops = `UN ${schedDepTime}, PIN ${formatServiceTime(departureSeconds + 40 * 60)}`;

  function createDelayResponse(delayMin: number) {
    const departuresByStopId = { UN: formatInstant(departureMs + delayMin * MINUTE_MS) };
    const tripUpdate = createTripUpdateJson({ tripId: '9000', serviceDate, departuresByStopId });
    return createFeedMessageJson(nowMs, [tripUpdate]);
  }

  function createPlatformResponse(platform: string) {
    const time = `${getLocalDate(departureMs, TIME_ZONE)} ${formatClockTime(departureMs, TIME_ZONE)}`;
    const departure = createUnionDeparture({
      TripNumber: '9000',
      Platform: platform,
      Time: `${time}:00`,
    });
    return createEnvelope(nowMs, { AllDepartures: { Trip: [departure] } });
  }

  return {
    archive: createGtfsArchive({
      trips: [{ id: '9000', lineId: 'LE', stops }],
      startDate: addDays(serviceDate, -1),
      endDate: addDays(serviceDate, 7),
    }),
    favourite: createFavourite({
      originId: 'UN',
      destId: 'PIN',
      schedDepTime,
      legs: [{ lineId: 'LE', tripNumber: '9000' }],
      daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
    }),
    createDelayResponse,
    createPlatformResponse,
  };
}
