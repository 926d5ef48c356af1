import { formatDistance, formatTemperature } from './units';

it.each([
  [684, 'metric', '680 m'],
  [996, 'metric', '1.0 km'],
  [15_000, 'imperial', '9.3 mi'],
])('formats %d metres in %s units as %s', (distanceMetres, units, expectedText) => {
  expect(formatDistance(distanceMetres, units)).toBe(expectedText);
});

it.each([
  [-3.2, 'metric', '−3°C'],
  [-0.3, 'metric', '0°C'],
  [20, 'imperial', '68°F'],
])('formats %d °C in %s units as %s', (tempC, units, expectedText) => {
  expect(formatTemperature(tempC, units)).toBe(expectedText);
});
