import { coordinatesSchema, idSchema, weatherSchema } from '@departure-tracker/domain';
import fc from 'fast-check';
import { z } from 'zod';

import { createSky, createWeatherFeature } from '../../test/weather/createWeatherFeature';
import { parseWeatherObservations } from './parseWeatherObservations';

function parseFeature(overrides) {
  return parseWeatherObservations({ features: [createWeatherFeature(overrides)] })[0];
}

it('reads the position, temperature, sky and time of a feature', () => {
  const observation = parseFeature({
    identifier: 'on-79',
    lat: 43.45,
    lon: -79.68,
    tempC: 0,
    sky: createSky('Light Snow', 16),
    observedAt: '2026-11-09T13:00:00Z',
  });

  expect(observation).toEqual({
    gridPointId: 'on-79',
    lat: 43.45,
    lon: -79.68,
    tempC: 0,
    condition: 'Light Snow',
    iconCode: 'snow',
    observedAt: new Date('2026-11-09T13:00:00Z'),
  });
});

it.each([
  [0, 'clear-day'],
  [30, 'clear-night'],
  [22, 'partly-cloudy-day'],
  [14, 'sleet'],
  [99, 'unknown'],
])('maps icon number %i to %s', (iconNumber, expectedIconCode) => {
  const observation = parseFeature({ sky: createSky('Condition', iconNumber) });

  expect(observation.iconCode).toBe(expectedIconCode);
});

it.each([
  ['no condition and an icon without a value', { iconCode: { format: 'gif' } }],
  ['"Not observed"', createSky('Not observed', 29)],
  ['a blank condition', createSky('', 29)],
])('takes the sky of the first hourly forecast when a station reports %s', (_description, sky) => {
  const hourlyForecasts = [createSky('Cloudy', 10), createSky('Sunny', 0)];

  const observation = parseFeature({ sky, hourlyForecasts });

  expect(observation).toMatchObject({ condition: 'Cloudy', iconCode: 'cloudy' });
});

it('keeps the temperature when there is neither a sky nor a forecast', () => {
  const observation = parseFeature({ tempC: 4.5, sky: {}, hourlyForecasts: [] });

  expect(observation).toMatchObject({ tempC: 4.5, condition: '', iconCode: 'unknown' });
});

it('leaves out a feature with empty currentConditions and keeps the others', () => {
  const emptyFeature = createWeatherFeature({ identifier: 'on-1' });
  emptyFeature.properties.currentConditions = {};
  const features = [emptyFeature, createWeatherFeature({ identifier: 'on-2' })];

  const observations = parseWeatherObservations({ features });

  expect(observations).toMatchObject([{ gridPointId: 'on-2' }]);
});

it.each([{ tempC: null }, { tempC: -9999 }, { lat: 91 }, { observedAt: '13:00' }])(
  'leaves out a feature with %j',
  (overrides) => {
    expect(parseFeature(overrides)).toBeUndefined();
  },
);

it('refuses a response without features', () => {
  expect(() => parseWeatherObservations({ code: 'NotFound' })).toThrow(
    'Expected a GeoJSON FeatureCollection. features:',
  );
});

it('returns only valid observations whatever value replaces a field', () => {
  const observationsSchema = z.array(
    weatherSchema.omit({ fetchedAt: true }).extend({
      ...coordinatesSchema.shape,
      gridPointId: idSchema,
      observedAt: z.date(),
      iconCode: weatherSchema.shape.iconCode.unwrap(),
    }),
  );
  const anyValue = fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 });
  const anySky = fc.tuple(anyValue, anyValue).map(([text, icon]) => createSky(text, icon));
  const anyFeature = fc
    .tuple(
      fc.constantFrom('identifier', 'lat', 'lon', 'tempC', 'observedAt', 'sky', 'hourlyForecasts'),
      fc.oneof(anyValue, anySky, fc.array(anySky, { maxLength: 2 })),
    )
    .map(([field, value]) => createWeatherFeature({ [field]: value }));

  fc.assert(
    fc.property(anyFeature, anyValue, (...features) => {
      const observations = parseWeatherObservations({ features });

      expect(observationsSchema.safeParse(observations).error).toBeUndefined();
    }),
    { seed: 20261109, numRuns: 2000 },
  );
});
