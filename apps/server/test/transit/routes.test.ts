import {
  alternativesResponseSchema,
  boardResponseSchema,
  createJourneyReference,
  journeysResponseSchema,
  networkResponseSchema,
  nextRunsResponseSchema,
  tripResponseSchema,
  vehiclesResponseSchema,
} from '@departure-tracker/domain';

import { createHttpServer } from '../../src/http/createHttpServer';
import { registerTransitRoutes } from '../../src/http/registerTransitRoutes';
import { TransitStore } from '../../src/transit/TransitStore';
import { createFavourite } from '../factories/createFavourite';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { createAlert, createDelay, createState } from '../factories/createSnapshot';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { MONDAY, toInstant } from '../support/torontoTime';

const NOW = toInstant('07:55');
const TRIPS = [
  { id: '1000', lineId: 'LW', stops: 'BO 07:50, OA 08:00, UN 08:30' },
  { id: '9000', lineId: 'LE', stops: 'UN 08:45, PIN 09:25' },
  { id: 'bus/1 #A', lineId: '18', stops: '00137 09:00, 02300 09:50' },
];
const NEXT_RUNS_REQUEST = {
  method: 'POST',
  url: '/next-runs',
  body: { favourites: [createFavourite()] },
};
const VALID_REQUESTS = [
  [{ url: '/network' }, networkResponseSchema],
  [{ url: '/stations/OA/departures?windowMin=90&mode=train&callsAt=UN' }, boardResponseSchema],
  [{ url: '/stations/02300/arrivals?limit=5' }, boardResponseSchema],
  [{ url: '/journeys?originId=OA&destId=PIN' }, journeysResponseSchema],
  [{ url: '/journeys?originId=OA&destId=UN&time=10:00&arriveBy=true' }, journeysResponseSchema],
  [{ url: '/alternatives?originId=OA&destId=UN' }, alternativesResponseSchema],
  [{ url: `/trips/1000?serviceDate=${MONDAY}&onwardTripId=9000` }, tripResponseSchema],
  [{ url: `/trips/bus%2F1%20%23A?serviceDate=${MONDAY}` }, tripResponseSchema],
  [{ url: '/vehicles' }, vehiclesResponseSchema],
  [NEXT_RUNS_REQUEST, nextRunsResponseSchema],
].map(([request, schema]) => ({ url: request.url, request, schema }));

let server;
let store;

beforeEach(async () => {
  store = new TransitStore(new FakeClock(NOW));
  server = await createHttpServer({ logger: createTestLogger().logger });
  registerTransitRoutes(server, { store, region: TEST_REGION, isSampleData: false });
});

afterEach(() => server.close());

async function getBody(request) {
  const response = await server.inject(request);
  return response.json();
}

it.each(VALID_REQUESTS)('$url answers 503 until a timetable is loaded', async ({ request }) => {
  const response = await server.inject(request);

  expect(response.statusCode).toBe(503);
});

describe('with a timetable, and train 1000 8 minutes late', () => {
  beforeEach(async () => {
    const { schedule, snapshot } = createState(await createSchedule({ trips: TRIPS }), NOW, {
      tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })],
      vehiclePositions: [{ tripId: '1000', lat: 43.4, lon: -79.7, updatedAtMs: Date.parse(NOW) }],
      hubPlatforms: [{ tripNumber: '9000', platform: '7' }],
      alerts: [createAlert({ lineIds: ['LW'] })],
    });
    store.setSchedule(schedule);
    store.setSnapshot(snapshot);
  });

  it.each(VALID_REQUESTS)(
    '$url has exactly the fields of its schema',
    async ({ request, schema }) => {
      const body = await getBody(request);

      expect(schema.parse(body)).toEqual(body);
    },
  );

  it.each([
    ['/stations/XX/departures', 404, 'stationId'],
    ['/stations/OA/departures?callsAt=XX', 404, 'callsAt'],
    ['/stations/OA/departures?windowMin=1441', 400, 'windowMin'],
    ['/stations/OA/arrivals?limit=0', 400, 'limit'],
    ['/stations/OA/arrivals?mode=tram', 400, 'mode'],
    ['/journeys?destId=UN', 400, 'originId'],
    ['/journeys?originId=XX&destId=UN', 404, 'originId'],
    ['/journeys?originId=UN&destId=02300', 400, 'destId'],
    ['/journeys?originId=OA&destId=UN&date=2026-11-08', 400, 'date'],
    ['/journeys?originId=OA&destId=UN&date=2026-12-10', 400, 'date'],
    ['/journeys?originId=OA&destId=UN&date=2026-11-31', 400, 'date'],
    ['/journeys?originId=OA&destId=UN&time=24:00', 400, 'time'],
    ['/journeys?originId=OA&destId=UN&arriveBy=maybe', 400, 'arriveBy'],
    ['/journeys?originId=OA&destId=UN&cursor=later.NaN.0', 400, 'cursor'],
    ['/alternatives?originId=OA&destId=XX', 404, 'destId'],
    ['/alternatives?originId=OA&destId=UN&date=2026-12-10', 400, 'date'],
    ['/trips/1000', 400, 'serviceDate'],
    [`/trips/XX?serviceDate=${MONDAY}`, 404, 'tripId'],
    [`/trips/1000?serviceDate=${MONDAY}&originId=UN`, 400, 'originId'],
  ])('%s answers %i and names %s', async (url, statusCode, parameterName) => {
    const response = await server.inject(url);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json().message).toMatch(new RegExp(`^${parameterName}\\b`));
  });

  it.each([
    ['favourites', Array(21).fill(createFavourite())],
    ['favourites[0].schedDepTime', [createFavourite({ schedDepTime: '8:00' })]],
  ])('/next-runs answers 400 and names %s', async (fieldPath, favourites) => {
    const response = await server.inject({ ...NEXT_RUNS_REQUEST, body: { favourites } });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(`${fieldPath}:`);
  });

  it('shows the same departure on the board, the finder, the detail and the favourite', async () => {
    const { boardRows } = await getBody('/stations/OA/departures');
    const { journeys } = await getBody('/journeys?originId=OA&destId=UN');
    const { tripRun } = await getBody(`/trips/1000?serviceDate=${MONDAY}`);
    const { nextRuns } = await getBody(NEXT_RUNS_REQUEST);

    expect([
      boardRows[0].stopTime.predDep,
      journeys[0].departAt,
      tripRun.stops[1].predDep,
      nextRuns[0].journey.departAt,
    ]).toEqual(Array(4).fill(toInstant('08:08')));
  });

  it('returns a search result unchanged from /trips', async () => {
    const { journeys } = await getBody('/journeys?originId=OA&destId=PIN');
    const { tripId, ...query } = createJourneyReference(journeys[0]);

    const { journey } = await getBody({ url: `/trips/${tripId}`, query });

    expect(journey).toEqual(journeys[0]);
  });

  it('/network answers 304 to its own ETag', async () => {
    const { headers } = await server.inject('/network');

    const response = await server.inject({
      url: '/network',
      headers: { 'if-none-match': headers.etag },
    });

    expect(response.statusCode).toBe(304);
  });

  it('/network answers an outdated ETag with the new timetable', async () => {
    const { headers } = await server.inject('/network');
    store.setSchedule(await createSchedule({ trips: TRIPS, endDate: '2027-04-30' }));

    const body = await getBody({ url: '/network', headers: { 'if-none-match': headers.etag } });

    expect(body.lastServiceDate).toBe('2027-04-30');
  });
});
