import { tripRunSchema } from '@departure-tracker/domain';
import fc from 'fast-check';

import { decodeFeedMessage } from '../../src/feeds/gtfs-realtime/decodeFeedMessage';
import { parseFeedMessage } from '../../src/feeds/gtfs-realtime/parseFeedMessage';
import { UpstreamError } from '../../src/http/UpstreamError';
import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { buildTripRun } from '../../src/runs/buildTripRun';
import { createState } from '../factories/createSnapshot';
import {
  createEnvelope,
  createException,
  createFeedMessageJson,
  createGlanceTrip,
  createServiceAlert,
  createTripUpdateJson,
  createUnionDeparture,
  METROLINX_PATHS,
} from '../factories/metrolinxResponses';
import { toInstant } from '../support/torontoTime';
import { encodeFeedMessage } from './encodeFeedMessage';
import { useMetrolinxFeeds } from './useMetrolinxFeeds';

const SEED = 20261109;
const NOW = toInstant('08:00');
const NOW_MS = Date.parse(NOW);

const trip = { tripId: '1000', startDate: '20261109' };
const VALID_PROTOBUF = encodeFeedMessage(
  [
    {
      tripUpdate: {
        trip,
        stopTimeUpdate: [
          { stopId: 'OA', departure: { time: NOW_MS / 1000 } },
          { stopSequence: 2, arrival: { delay: -60 } },
        ],
      },
    },
    { vehicle: { trip, position: { latitude: 43.5, longitude: -79.5, bearing: 45 } } },
    {
      alert: {
        informedEntity: [{ routeId: 'LW', trip }],
        headerText: { translation: [{ text: 'Delay' }] },
      },
    },
  ],
  { timestamp: NOW_MS / 1000 },
);

const VALID_RESPONSES = [
  [
    'tripUpdates',
    METROLINX_PATHS.tripUpdates,
    createFeedMessageJson(NOW_MS, [
      createTripUpdateJson({
        tripId: '1000',
        serviceDate: '2026-11-09',
        departuresByStopId: { OA: NOW },
      }),
    ]),
  ],
  [
    'vehiclePositions',
    METROLINX_PATHS.trains,
    createEnvelope(NOW_MS, { Trips: { Trip: [createGlanceTrip()] } }),
  ],
  [
    'hubPlatforms',
    METROLINX_PATHS.unionDepartures,
    createEnvelope(NOW_MS, {
      AllDepartures: { Trip: [createUnionDeparture({ TripNumber: '1000' })] },
    }),
  ],
  [
    'cancellations',
    METROLINX_PATHS.exceptions,
    createEnvelope(NOW_MS, {
      Trip: [createException({ Stop: [{ Code: 'OA', IsCancelled: '1' }] })],
    }),
  ],
  [
    'alerts',
    METROLINX_PATHS.serviceAlerts,
    createEnvelope(NOW_MS, {
      Messages: { Message: [createServiceAlert({ Trips: [{ TripNumber: '1000' }] })] },
    }),
  ],
];

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    '',
    -1,
    2 ** 32 - 1,
    1e300,
    '__proto__',
    '0000-01-01 00:00:00',
    '9999-12-31 23:59:59',
    '2026-11-09 24:00:00',
  ),
);

const metrolinx = useMetrolinxFeeds();

/** Generates copies of `json` in which one value, at any depth, is replaced. */
function createJsonMutations(json) {
  if (typeof json !== 'object' || json === null) {
    return replacementArbitrary;
  }
  const fieldMutations = Object.entries(json).map(([key, field]) => ({
    weight: JSON.stringify(field).length,
    arbitrary: createJsonMutations(field).map((mutation) =>
      Array.isArray(json) ? json.with(key, mutation) : { ...json, [key]: mutation },
    ),
  }));
  return fc.oneof({ weight: 20, arbitrary: replacementArbitrary }, ...fieldMutations);
}

/** Generates copies of `bytes` in which one byte is replaced. */
function createByteMutations(bytes) {
  return fc
    .tuple(fc.nat(bytes.length - 1), fc.nat(255))
    .map(([index, byte]) => Buffer.from(bytes.with(index, byte)));
}

/** Whether `readUpdate` is refused with an UpstreamError, or its result gives a valid TripRun. */
async function isHandled(readUpdate) {
  const state = createState(metrolinx.schedule, toInstant('07:59'));
  const run = state.schedule.findServiceDay('2026-11-09').findRun('1000');
  try {
    const snapshot = applyFeedUpdate(state, await readUpdate(state));
    return tripRunSchema.safeParse(buildTripRun(run, { ...state, snapshot })).success;
  } catch (error) {
    return error instanceof UpstreamError;
  }
}

describe('a corrupted response is refused or gives valid data', () => {
  it.each(VALID_RESPONSES)('for Metrolinx %s', async (feedName, path, validResponse) => {
    const property = fc.asyncProperty(createJsonMutations(validResponse), async (response) => {
      metrolinx.server.setResponse(path, response);

      expect(await isHandled(() => metrolinx.fetchFeed(feedName))).toBe(true);
    });

    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  it.each(['tripUpdates', 'vehiclePositions', 'alerts'])('for protobuf %s', async (feedName) => {
    const property = fc.asyncProperty(createByteMutations(VALID_PROTOBUF), async (body) => {
      const readUpdate = (state) => parseFeedMessage(feedName, decodeFeedMessage(body), state);

      expect(await isHandled(readUpdate)).toBe(true);
    });

    await fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
});
