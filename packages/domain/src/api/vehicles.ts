import { z } from 'zod';

import { vehiclePositionSchema } from '../records/vehiclePosition';
import { liveResponseSchema } from './liveResponse';

/** `GET /vehicles` */
export const vehiclesResponseSchema = liveResponseSchema.extend({
  vehiclePositions: z.array(vehiclePositionSchema),
});
export type VehiclesResponse = z.infer<typeof vehiclesResponseSchema>;
