import { createFixedWeatherProvider } from '../../dev/createFixedWeatherProvider';
import { createHttpServer } from '../../src/http/createHttpServer';
import { registerWeatherRoutes } from '../../src/weather/registerWeatherRoutes';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';

const FIXED_PROVIDER = createFixedWeatherProvider(new FakeClock('2026-11-09T13:00:00Z'));

async function sendRequest(url, weatherProvider = FIXED_PROVIDER) {
  const server = await createHttpServer({ logger: createTestLogger().logger });
  registerWeatherRoutes(server, { weatherProvider });
  const response = await server.inject(url);
  await server.close();
  return response;
}

it.each(['', '&units=metric', '&units=imperial'])(
  'returns the weather in Celsius for lat and lon followed by "%s"',
  async (unitsParameter) => {
    const response = await sendRequest(`/weather?lat=43.7&lon=-79.4${unitsParameter}`);

    expect(response.json()).toEqual({
      tempC: 3.2,
      condition: 'Clouds',
      iconCode: 'cloudy',
      fetchedAt: '2026-11-09T13:00:00.000Z',
    });
  },
);

it('passes lat and lon to the provider as numbers', async () => {
  const findWeather = jest.fn();

  await sendRequest('/weather?lat=43.7&lon=-79', { findWeather });

  expect(findWeather).toHaveBeenCalledWith({ lat: 43.7, lon: -79 });
});

it('returns 404 when the provider has no weather', async () => {
  const response = await sendRequest('/weather?lat=0&lon=0', {
    findWeather: async () => undefined,
  });

  expect(response.statusCode).toBe(404);
});

it.each([
  ['lat', 'lon=-79.4'],
  ['lat', 'lat=&lon=-79.4'],
  ['lat', 'lat=north&lon=-79.4'],
  ['lat', 'lat=90.1&lon=-79.4'],
  ['lat', 'lat=43&lat=44&lon=-79.4'],
  ['lon', 'lat=43.7&lon=-180.1'],
  ['units', 'lat=43.7&lon=-79.4&units=kelvin'],
])('returns 400 naming %s for %s', async (parameter, query) => {
  const response = await sendRequest(`/weather?${query}`);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(`${parameter}:`);
});

it('describes lat and lon as required numbers in OpenAPI', async () => {
  const response = await sendRequest('/openapi.json');

  expect(response.json().paths['/weather'].get.parameters).toMatchObject([
    { name: 'lat', required: true, schema: { type: 'number' } },
    { name: 'lon', required: true, schema: { type: 'number' } },
    { name: 'units', required: false },
  ]);
});
