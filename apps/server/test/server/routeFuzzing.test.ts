import fc from 'fast-check';

import { createFavourite } from '../factories/createFavourite';
import { createInstallationRequest } from '../factories/createInstallationRequest';
import { createAlert, createDelay } from '../factories/createSnapshot';
import { requestJson } from '../support/requestJson';
import { startTestServer } from '../support/startTestServer';

const SEED = 20261109;
const REQUEST_COUNT = 300;

const TRIPS = [
  { id: '1000', lineId: 'LW', stops: 'OA 08:00, CL 08:08, UN 08:30' },
  { id: '9000', lineId: 'LE', stops: 'UN 08:40, PIN 09:20' },
];
const SEARCH = { originId: 'OA', destId: 'PIN', date: '2026-11-09', time: '07:50' };
const SECTION = {
  serviceDate: '2026-11-09',
  originId: 'OA',
  destId: 'PIN',
  onwardTripId: '9000',
  onwardServiceDate: '2026-11-09',
};
const BOARD_REQUEST = {
  id: 'OA',
  query: { windowMin: 90, limit: 5, mode: 'train', callsAt: 'UN' },
};
const INSTALLATION_BODY = createInstallationRequest({
  favourites: [createFavourite()],
  arrivalSubscriptions: [
    {
      id: '00000000-0000-4000-8000-000000000002',
      journeyReference: { tripId: '1000', ...SECTION },
      schedArr: '2026-11-09T09:20:00-05:00',
      leadMin: 15,
    },
  ],
});

const COMMON_FIELDS = { secret: 'ab'.repeat(32), query: { unknownParameter: 1 } };

/** `id` is the route's path parameter. */
const VALID_REQUESTS = {
  'GET /health': {},
  'GET /network': {},
  'GET /vehicles': {},
  'GET /stations/{stationId}/departures': BOARD_REQUEST,
  'GET /stations/{stationId}/arrivals': BOARD_REQUEST,
  'GET /journeys': { query: { ...SEARCH, arriveBy: false, cursor: undefined } },
  'GET /alternatives': { query: SEARCH },
  'GET /trips/{tripId}': { id: '1000', query: SECTION },
  'GET /trips/{tripId}/punctuality': {
    id: '1000',
    query: { serviceDate: '2026-11-09', stationId: 'UN' },
  },
  'GET /weather': { query: { lat: 43.6, lon: -79.4, units: 'metric' } },
  'POST /next-runs': { body: { favourites: [createFavourite()] } },
  'PUT /installations/{installId}': {
    id: '00000000-0000-4000-8000-00000000000a',
    body: INSTALLATION_BODY,
  },
  'GET /installations/{installId}/notifications': { id: '00000000-0000-4000-8000-00000000000a' },
  'DELETE /installations/{installId}': { id: '00000000-0000-4000-8000-00000000000b' },
};

const BOUNDARY_VALUES = [
  [undefined, null, true, [], {}],
  [0, -1, 1.5, 1440, 2 ** 31 - 1, 2 ** 53, 1e308, 'NaN'],
  ['', ' ', '\0', '\uD800', "'; --", '__proto__', 'constructor', 'a'.repeat(128), 'a'.repeat(129)],
  ['OA', 'UN', 'PIN', '02300', 'LE', '1000', '9000'],
  ['00:00', '23:59', '47:59', '0000-01-01', '2026-02-30', '2027-03-14', '9999-12-31'],
  ['0000-01-01T00:00:00+23:59', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59.999999-23:59'],
].flat();

const anyValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates copies of `value` in which one field, at any depth, is replaced. */
function createMutations(value) {
  return fc.constantFrom(...Object.keys(value)).chain((key) => {
    const hasFields = typeof value[key] === 'object' && value[key] !== null;
    const replacements = hasFields
      ? fc.oneof({ weight: 9, arbitrary: createMutations(value[key]) }, anyValue)
      : anyValue;
    return replacements.map((field) => Object.assign(structuredClone(value), { [key]: field }));
  });
}

let server;
beforeAll(async () => {
  server = await startTestServer({
    now: '2026-11-09T07:50:00-05:00',
    gtfs: { trips: TRIPS },
    rateLimitPerMinute: 1_000_000,
  });
  server.feedSource.setFeeds({
    tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })],
    alerts: [createAlert({ lineIds: ['LW'] })],
  });
  await server.pollFeeds();
  const installationRoute = 'PUT /installations/{installId}';
  await fetchStatus(installationRoute, { ...COMMON_FIELDS, ...VALID_REQUESTS[installationRoute] });
});
afterAll(() => server.stop());

function encodeParameter(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

async function fetchStatus(route, { id, query, body, secret }) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/\{\w+\}/, encodeParameter(id));
  const parameters = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map((entry) => entry.map(encodeParameter).join('='));
  const headers = { authorization: `Bearer ${encodeParameter(secret)}` };
  const url = `${server.url}${path}?${parameters.join('&')}`;
  return (await requestJson(url, { method, headers, body })).status;
}

it('has a request for every route of the OpenAPI document', async () => {
  const { body } = await requestJson(`${server.url}/openapi.json`);

  const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(routes.sort());
});

it.each(Object.entries(VALID_REQUESTS))(
  '%s gives no 5xx for mutated input',
  async (route, validRequest) => {
    const mutations = createMutations({ ...COMMON_FIELDS, ...validRequest });
    const requests = fc.sample(mutations, { seed: SEED, numRuns: REQUEST_COUNT });
    const results = [];

    for (const request of requests) {
      results.push({ request, status: await fetchStatus(route, request) });
    }

    expect(results.find(({ status }) => status >= 500)).toBeUndefined();
    // Some requests must pass validation, or the handler was never tested.
    expect(results.some(({ status }) => status < 300)).toBe(true);
  },
);
