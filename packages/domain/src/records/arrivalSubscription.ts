import { z } from 'zod';

import { journeyReferenceSchema } from './journey';
import { instantSchema } from './primitives';

export const MAX_ARRIVAL_SUBSCRIPTION_COUNT = 5;
/** How long after schedArr a subscription expires when no arrival is observed. */
export const ARRIVAL_SUBSCRIPTION_TTL_MIN = 180;
export const ARRIVAL_LEAD_MIN = { min: 5, max: 60, default: 15 } as const;

export const arrivalSubscriptionSchema = z.object({
  id: z.uuid(),
  journeyReference: journeyReferenceSchema.required({ originId: true, destId: true }),
  schedArr: instantSchema,
  leadMin: z
    .int()
    .min(ARRIVAL_LEAD_MIN.min)
    .max(ARRIVAL_LEAD_MIN.max)
    .describe('Minutes between the reminder and the arrival.'),
});
export type ArrivalSubscription = z.infer<typeof arrivalSubscriptionSchema>;
