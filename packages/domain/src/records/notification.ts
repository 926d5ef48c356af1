import { z } from 'zod';

import { journeyReferenceSchema } from './journey';
import { calendarDateSchema, instantSchema } from './primitives';

export const NOTIFICATION_HISTORY_DAYS = 30;

const notificationKindSchema = z.enum([
  'disruption',
  'guarantee',
  'departureReminder',
  'platformChange',
  'arrivalReminder',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The `data` of a push. Every value is a string, as FCM requires. */
export const pushDataSchema = journeyReferenceSchema.extend({
  kind: notificationKindSchema,
  favouriteId: z.uuid().optional(),
  subscriptionId: z.uuid().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export const notificationLogSchema = z.object({
  id: z.uuid(),
  favouriteId: z.uuid().nullable().describe('Null for an arrival subscription.'),
  serviceDate: calendarDateSchema,
  kind: notificationKindSchema.catch('disruption'),
  sentAt: instantSchema,
  title: z.string(),
  body: z.string(),
  claimUrl: z.httpUrl().nullable(),
  claimDeadline: calendarDateSchema.nullable(),
});
export type NotificationLog = z.infer<typeof notificationLogSchema>;
