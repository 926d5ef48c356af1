import { z } from 'zod';

import { coordinatesSchema, instantSchema } from './primitives';
import { runSummarySchema } from './tripRun';

export const vehiclePositionSchema = runSummarySchema.extend({
  vehicleId: z.string(),
  ...coordinatesSchema.shape,
  bearing: z.number().nullable().describe('Degrees clockwise from true north; null when unknown.'),
  hasPrediction: z.boolean().describe('Whether delayMin comes from a prediction for this run.'),
  updatedAt: instantSchema,
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;
