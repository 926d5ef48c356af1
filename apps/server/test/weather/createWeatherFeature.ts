/** The sky fields of `currentConditions` or of an hourly forecast. */
export function createSky(condition: string, iconNumber: number) {
  return { condition: { en: condition }, iconCode: { format: 'gif', value: iconNumber } };
}

/** Creates one grid point in the format of Environment Canada's City Page collection. */
export function createWeatherFeature({
  identifier = 'on-143',
  lat = 43.7,
  lon = -79.4,
  tempC = 4.5,
  observedAt = '2026-11-09T13:00:00Z',
  sky = createSky('Light Rain', 12),
  hourlyForecasts = [],
} = {}) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      identifier,
      currentConditions: {
        timestamp: { en: observedAt },
        temperature: { value: { en: tempC } },
        ...sky,
      },
      hourlyForecastGroup: { hourlyForecasts },
    },
  };
}
