import { z } from 'zod';

import {
  arrivalSubscriptionSchema,
  MAX_ARRIVAL_SUBSCRIPTION_COUNT,
} from '../records/arrivalSubscription';
import { favouriteSchema, MAX_FAVOURITE_COUNT } from '../records/favourite';
import { notificationLogSchema } from '../records/notification';
import { prefsSchema } from '../records/prefs';

export const INSTALL_SECRET_BYTE_COUNT = 32;

/** `PUT /installations/:installId` */
export const installationRequestSchema = z.object({
  revision: z.int32().nonnegative(),
  prefs: prefsSchema.omit({ installId: true }),
  favourites: z.array(favouriteSchema).max(MAX_FAVOURITE_COUNT),
  arrivalSubscriptions: z
    .array(arrivalSubscriptionSchema)
    .max(MAX_ARRIVAL_SUBSCRIPTION_COUNT)
    .default([]),
});
export type InstallationRequest = z.infer<typeof installationRequestSchema>;

export const installationResponseSchema = z.object({
  revision: z.int32().describe('The stored revision. A 409 response carries it too.'),
});

/** `GET /installations/:installId/notifications` */
export const notificationsResponseSchema = z.object({
  notifications: z.array(notificationLogSchema),
});
