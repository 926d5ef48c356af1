import { parseWeatherObservations } from '../../src/weather/parseWeatherObservations';
import { readFeedFile } from './readFeedFile';

it('reads a captured feature whose station reports no sky', () => {
  const feature = JSON.parse(readFeedFile('weather/citypage-item.2026-03-23.json'));

  const observations = parseWeatherObservations({ features: [feature] });

  expect(observations).toEqual([
    {
      gridPointId: 'on-118',
      lat: 45.09,
      lon: -74.18,
      tempC: -1.7,
      condition: 'Mainly cloudy',
      iconCode: 'cloudy',
      observedAt: new Date('2026-03-23T01:00:00Z'),
    },
  ]);
});
