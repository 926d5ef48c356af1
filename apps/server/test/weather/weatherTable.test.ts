import { MINUTE_MS } from '@departure-tracker/domain';

import { createDatabaseWeatherProvider } from '../../src/weather/createDatabaseWeatherProvider';
import { createWeatherImportTask } from '../../src/weather/createWeatherImportTask';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { createSky, createWeatherFeature } from './createWeatherFeature';

const TORONTO = { identifier: 'on-143', lat: 43.7, lon: -79.4 };
const OAKVILLE = { identifier: 'on-79', lat: 43.5, lon: -79.7 };

let database, dropDatabase, clock, logger, logLines, provider;

async function importResponse(status, body) {
  const server = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end(body),
  );
  const task = createWeatherImportTask({ database, observationsUrl: server.url, clock, logger });
  await task.runNow();
  await task.stop();
  await server.close();
}

function importFeatures(...overrides) {
  const features = overrides.map((override) => createWeatherFeature({ ...TORONTO, ...override }));
  return importResponse(200, JSON.stringify({ type: 'FeatureCollection', features }));
}

beforeAll(async () => {
  ({ database, dropDatabase } = await createTestDatabase());
});

beforeEach(() => {
  ({ logger, logLines } = createTestLogger());
  clock = new FakeClock('2026-11-09T13:05:00Z');
  provider = createDatabaseWeatherProvider({ database, clock });
});

afterEach(() => database.deleteFrom('weatherObservations').execute());

afterAll(() => dropDatabase());

describe('the import', () => {
  it('stores an observation with the time of the download', async () => {
    await importFeatures({ tempC: -3.5, sky: createSky('Light Snow', 16) });

    expect(await provider.findWeather(TORONTO)).toEqual({
      tempC: -3.5,
      condition: 'Light Snow',
      iconCode: 'snow',
      fetchedAt: '2026-11-09T13:05:00.000Z',
    });
  });

  it('does not replace an observation with an older one', async () => {
    await importFeatures({ tempC: 5, observedAt: '2026-11-09T13:00:00Z' });

    await importFeatures({ tempC: 4, observedAt: '2026-11-09T12:00:00Z' });

    expect(await provider.findWeather(TORONTO)).toMatchObject({ tempC: 5 });
  });

  it('ignores an observation dated tomorrow, which would block later ones', async () => {
    await importFeatures({ tempC: 9, observedAt: '2026-11-10T13:00:00Z' });

    await importFeatures({ tempC: 5, observedAt: '2026-11-09T13:00:00Z' });

    expect(await provider.findWeather(TORONTO)).toMatchObject({ tempC: 5 });
  });

  it('deletes a grid point that has been absent for 61 minutes', async () => {
    await importFeatures(TORONTO, OAKVILLE);
    clock.advanceBy(61 * MINUTE_MS);

    await importFeatures(TORONTO);

    const rows = await database.selectFrom('weatherObservations').select('gridPointId').execute();
    expect(rows).toEqual([{ gridPointId: TORONTO.identifier }]);
  });

  it.each([
    ['HTTP 503', 503, '', 'returned HTTP 503'],
    ['an HTML page', 200, '<html></html>', 'not valid JSON'],
    ['truncated JSON', 200, '{"features":[', 'end of JSON'],
    ['an empty collection', 200, '{"features":[]}', 'no current observation'],
    ['a 17 MB response', 200, ' '.repeat(17_000_000), 'exceeds the limit'],
  ])('logs %s and keeps the stored weather', async (_description, status, body, expectedText) => {
    await importFeatures({ tempC: 5 });

    await importResponse(status, body);

    expect(JSON.stringify(logLines)).toContain(expectedText);
    expect(await provider.findWeather(TORONTO)).toMatchObject({ tempC: 5 });
  });
});

describe('the grid point', () => {
  it('is the nearest one', async () => {
    await importFeatures({ ...TORONTO, tempC: 5 }, { ...OAKVILLE, tempC: 7 });

    expect(await provider.findWeather({ lat: 43.5, lon: -79.6 })).toMatchObject({ tempC: 7 });
  });

  it('is the next nearest when the nearest is out of date', async () => {
    await importFeatures({ ...OAKVILLE, tempC: 7 });
    clock.advanceBy(50 * MINUTE_MS);
    await importFeatures({ ...TORONTO, tempC: 5 });

    clock.advanceBy(11 * MINUTE_MS);

    expect(await provider.findWeather(OAKVILLE)).toMatchObject({ tempC: 5 });
  });

  it('is used from 49 km away', async () => {
    await importFeatures({ lat: 44, lon: -79 });

    expect(await provider.findWeather({ lat: 44.44, lon: -79 })).toBeDefined();
  });

  it('is not used from 51 km away', async () => {
    await importFeatures({ lat: 44, lon: -79 });

    expect(await provider.findWeather({ lat: 44.46, lon: -79 })).toBeUndefined();
  });
});

describe('the age limit', () => {
  it('allows weather downloaded exactly 60 minutes ago', async () => {
    await importFeatures(TORONTO);

    clock.advanceBy(60 * MINUTE_MS);

    expect(await provider.findWeather(TORONTO)).toBeDefined();
  });

  it('excludes weather downloaded 61 minutes ago, even when it is cached', async () => {
    await importFeatures(TORONTO);
    clock.advanceBy(59 * MINUTE_MS);
    await provider.findWeather(TORONTO);

    clock.advanceBy(2 * MINUTE_MS);

    expect(await provider.findWeather(TORONTO)).toBeUndefined();
  });

  it('allows an observation made exactly 2 hours ago', async () => {
    await importFeatures({ observedAt: '2026-11-09T11:05:00Z' });

    expect(await provider.findWeather(TORONTO)).toBeDefined();
  });

  it('excludes an observation made 2 hours and 1 minute ago', async () => {
    await importFeatures({ observedAt: '2026-11-09T11:05:00Z' });

    clock.advanceBy(MINUTE_MS);

    expect(await provider.findWeather(TORONTO)).toBeUndefined();
  });
});

describe('the cache', () => {
  it.each([
    ['the cached', 9, 5],
    ['the new', 10, 6],
  ])('serves %s temperature after %i minutes', async (_description, elapsedMin, expectedTempC) => {
    await importFeatures({ tempC: 5 });
    await provider.findWeather(TORONTO);
    await importFeatures({ tempC: 6 });

    clock.advanceBy(elapsedMin * MINUTE_MS);

    expect(await provider.findWeather(TORONTO)).toMatchObject({ tempC: expectedTempC });
  });

  it('does not keep an empty table', async () => {
    await provider.findWeather(TORONTO);

    await importFeatures({ tempC: 5 });

    expect(await provider.findWeather(TORONTO)).toMatchObject({ tempC: 5 });
  });
});
