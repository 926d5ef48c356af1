import { attributionSchema, guaranteeSchema, idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

export const regionConfigSchema = z.strictObject({
  name: z.string().min(1),
  hubStopId: idSchema,
  operatorName: z.string().min(1).default('the transit operator'),
  /** Removed from the end of a station's name to give its `shortName`. */
  stationNameSuffix: z.string().optional(),
  gtfsUrl: z.string().optional(),
  weatherObservationsUrl: z.url().optional(),
  corridors: z.array(z.object({ name: z.string(), lineIds: z.array(idSchema).min(2) })).default([]),
  guarantee: guaranteeSchema.optional(),
  attribution: z.array(attributionSchema).default([]),
});
export type RegionConfig = z.infer<typeof regionConfigSchema>;
