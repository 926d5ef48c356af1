import { z } from 'zod';

import { idSchema } from './primitives';

export const LEAD_MIN = { min: 30, max: 180, default: 90 } as const;

export const unitsSchema = z.enum(['metric', 'imperial']);

const pushPlatformSchema = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

export const prefsSchema = z.object({
  installId: z.uuid(),
  homeStationId: idSchema.nullable(),
  notificationsOn: z.boolean(),
  leadMin: z.int().min(LEAD_MIN.min).max(LEAD_MIN.max),
  guaranteeAlertsOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  units: unitsSchema.default('metric'),
  pushToken: z
    .string()
    .max(1024)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .nullable(),
  pushPlatform: pushPlatformSchema.nullable().default(null),
});
export type Prefs = z.infer<typeof prefsSchema>;
