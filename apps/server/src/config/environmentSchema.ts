import { z } from 'zod';

const optionalText = z.string().optional();

const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
  .regex(/^[^/]*\/\/[^/@]*(\/|$)/, 'must not contain a user name or password');

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddress.safeParse(address.trim()).success);
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

/** Every variable that the production server reads. `.env.example` describes each. */
export const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: z
    .union([
      z.stringbool({ truthy: ['true'], falsy: ['false'] }),
      z
        .string()
        .refine(
          isProxyList,
          'must be true, false, or IP addresses or CIDR ranges separated by commas',
        ),
    ])
    .optional(),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+(:\w*)?@\S+\/\d+$/, 'must have the form https://KEY@HOST/PROJECT_ID')
    .optional(),

  REGION_CONFIG_PATH: z.string().default('apps/server/regions/go-transit.json'),
  GTFS_URL: optionalText,
  WEATHER_OBSERVATIONS_URL: httpUrl.optional(),

  METROLINX_API_KEY: optionalText,
  METROLINX_API_BASE_URL: httpUrl.default('https://api.openmetrolinx.com/OpenDataAPI/api/V1/'),
  GTFS_REALTIME_TRIP_UPDATES_URL: httpUrl.optional(),
  GTFS_REALTIME_VEHICLE_POSITIONS_URL: httpUrl.optional(),
  GTFS_REALTIME_ALERTS_URL: httpUrl.optional(),

  APNS_KEY_PATH: optionalText,
  APNS_KEY_ID: optionalText,
  APNS_TEAM_ID: optionalText,
  APNS_BUNDLE_ID: optionalText,
  APNS_BASE_URL: httpUrl.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_PATH: optionalText,
  FCM_BASE_URL: httpUrl.default('https://fcm.googleapis.com'),
});
export type Environment = z.infer<typeof environmentSchema>;
