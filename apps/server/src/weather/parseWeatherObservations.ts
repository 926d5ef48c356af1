import { coordinatesSchema, idSchema, instantSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { describeIssues } from '../http/describeIssues';
import { getIconCode } from './getIconCode';
import type { WeatherObservation } from './WeatherTables';

/** Has the limits of an id: it is short, not blank, and storable in PostgreSQL. */
const conditionTextSchema = idSchema.refine((text) => text.toLowerCase() !== 'not observed');

/** Automatic stations report no sky: they omit these fields, or leave them without a value. */
const skySchema = z.object({
  condition: z.object({ en: conditionTextSchema }).optional().catch(undefined),
  iconCode: z.object({ value: z.int() }).optional().catch(undefined),
});

const featureSchema = z.object({
  geometry: z.object({
    // GeoJSON allows an elevation after the longitude and latitude.
    coordinates: z.tuple([coordinatesSchema.shape.lon, coordinatesSchema.shape.lat], z.number()),
  }),
  properties: z.object({
    identifier: idSchema,
    currentConditions: skySchema.extend({
      temperature: z.object({ value: z.object({ en: z.number().min(-90).max(60) }) }),
      timestamp: z.object({ en: instantSchema }),
    }),
    hourlyForecastGroup: z
      .object({ hourlyForecasts: z.array(skySchema) })
      .optional()
      .catch(undefined),
  }),
});

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

function buildObservation(feature: z.infer<typeof featureSchema>): WeatherObservation {
  const [lon, lat] = feature.geometry.coordinates;
  const { identifier, currentConditions, hourlyForecastGroup } = feature.properties;
  const nextForecast = hourlyForecastGroup?.hourlyForecasts[0];
  // The text and the icon come from one source, so that they agree.
  const sky = !currentConditions.condition && nextForecast ? nextForecast : currentConditions;
  return {
    gridPointId: identifier,
    lat,
    lon,
    tempC: currentConditions.temperature.value.en,
    condition: sky.condition?.en ?? '',
    iconCode: sky.iconCode ? getIconCode(sky.iconCode.value) : 'unknown',
    observedAt: new Date(currentConditions.timestamp.en),
  };
}

/**
 * Reads Environment Canada's City Page collection. A feature without a valid position, temperature
 * and time is left out: `currentConditions` is empty while a station does not report.
 */
export function parseWeatherObservations(featureCollection: unknown): WeatherObservation[] {
  const { data, error } = featureCollectionSchema.safeParse(featureCollection);
  if (error) {
    throw new Error(`Expected a GeoJSON FeatureCollection. ${describeIssues(error, 'response')}`);
  }
  return data.features
    .map((feature) => featureSchema.safeParse(feature).data)
    .filter((feature) => feature !== undefined)
    .map(buildObservation);
}
