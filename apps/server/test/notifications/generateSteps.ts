import { MINUTE_MS } from '@departure-tracker/domain';
import * as fc from 'fast-check';

import { formatInstant } from '../../src/time/formatInstant';
import { createFavourite } from '../factories/createFavourite';
import { createInstallationRequest } from '../factories/createInstallationRequest';
import { createCancellation, createDelay, createSkippedStop } from '../factories/createSnapshot';
import { toInstant } from '../support/torontoTime';
import { assignPlatform, LISTED_CANCELLATION, publishAlerts } from './commuteFeeds';
import { selectTrip } from './commuteTimetable';

const INSTALLATION_COUNT = 30;

/** The first favourite of each installation is one of these, and the second is a night trip. */
const MORNING_TRIPS = [
  selectTrip('08:00', 'LW 1000'),
  { ...selectTrip('08:00', 'LW 1000', 'LE 9000'), destId: 'PIN' },
  { ...selectTrip('08:10', 'LW 1002', 'LE 9002'), destId: 'PIN' },
];
const NIGHT_TRIPS = [selectTrip('24:20', 'LW 2420'), selectTrip('00:30', 'LW 0030')];

function formatUuid(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Generates `commonValue` four times in five. */
function createSkewedArbitrary(commonValue, ...rareValues) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(commonValue) },
    fc.constantFrom(...rareValues),
  );
}

function createFavouriteArbitrary(id: string, trips) {
  const settingsArbitrary = fc.record({
    daysOfWeek: createSkewedArbitrary([1, 2], [1], [2]),
    alertsOn: createSkewedArbitrary(true, false),
    departureReminderOn: createSkewedArbitrary(false, true),
    platformChangeOn: createSkewedArbitrary(false, true),
    accessTimeMin: fc.constantFrom(9, 19),
  });
  return fc
    .tuple(fc.constantFrom(...trips), settingsArbitrary)
    .map(([trip, settings]) => createFavourite({ id, ...trip, ...settings }));
}

/** Generates one PUT, as `[installId, request]`. */
function createPutArbitrary(installationIndex: number) {
  const installId = formatUuid(installationIndex);
  return fc
    .record({
      prefs: fc.record({
        pushToken: createSkewedArbitrary(installId, null),
        notificationsOn: createSkewedArbitrary(true, false),
        guaranteeAlertsOn: createSkewedArbitrary(true, false),
        leadMin: createSkewedArbitrary(90, 30, 180),
      }),
      favourites: fc
        .tuple(
          createFavouriteArbitrary(formatUuid(1), MORNING_TRIPS),
          createFavouriteArbitrary(formatUuid(2), NIGHT_TRIPS),
        )
        .chain((favourites) => createSkewedArbitrary(favourites, [])),
    })
    .map((content) => [installId, createInstallationRequest(content)]);
}

function createTripUpdateArbitrary(tripId: string) {
  return createSkewedArbitrary(
    createDelay({ tripId, delayMin: 0 }),
    createDelay({ tripId, delayMin: 6 }),
    createDelay({ tripId, delayMin: 20, fromStopId: 'OA' }),
    createCancellation({ tripId }),
    createSkippedStop({ tripId, stopId: 'UN' }),
  );
}

const PUT_ARBITRARIES = Array.from({ length: INSTALLATION_COUNT }, (_, index) =>
  createPutArbitrary(index),
);

const STEP_ARBITRARY = fc.record({
  puts: fc.oneof(fc.constant([]), fc.tuple(fc.oneof(...PUT_ARBITRARIES))),
  feeds: fc.record({
    tripUpdates: fc.tuple(
      ...['1000', '1002', '9000', '2420', '0030'].map(createTripUpdateArbitrary),
    ),
    cancellations: createSkewedArbitrary([], LISTED_CANCELLATION.cancellations),
    alerts: createSkewedArbitrary([], ...['A', 'B', 'C'].map((id) => publishAlerts({ id }).alerts)),
    stationPlatforms: fc
      .constantFrom(null, '1', '2')
      .map((platform) => assignPlatform(platform).stationPlatforms),
  }),
  failedFeeds: createSkewedArbitrary([], ['tripUpdates'], ['cancellations'], ['alerts']),
});

function listInstants(startTime: string, stepCount: number) {
  const startMs = Date.parse(toInstant(startTime));
  return Array.from({ length: stepCount }, (_, index) =>
    formatInstant(startMs + index * 10 * MINUTE_MS),
  );
}

/**
 * Generates the PUTs and feed responses of Monday, every 10 minutes from 04:00 to 09:50 and from
 * 21:00 to 01:20. The first step registers every installation, and later ones edit some.
 */
export function generateSteps(seed: number) {
  const instants = [...listInstants('04:00', 36), ...listInstants('21:00', 27)];
  const steps = fc.sample(STEP_ARBITRARY, { seed, numRuns: instants.length });
  [steps[0].puts] = fc.sample(fc.tuple(...PUT_ARBITRARIES), { seed, numRuns: 1 });
  return steps.map((step, index) => ({ ...step, instant: instants[index] }));
}
