const { z } = require('zod');

/** A variable that is present but empty, as in .env.example, counts as unset. */
function makeOptional(schema) {
  return z.preprocess((value) => value || undefined, schema.optional());
}

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https URL' });

const environmentSchema = z.object({
  APP_RELEASE_SERVER_URL: makeOptional(httpsUrlSchema),
  APP_DEBUG_SERVER_URL: makeOptional(
    z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  ),
  // Anyone can read a bundle, so a secret token (sk.) must never enter one.
  APP_MAPBOX_ACCESS_TOKEN: makeOptional(
    z.string().startsWith('pk.', 'must be a public token (pk.)'),
  ),
  APP_SENTRY_DSN: makeOptional(httpsUrlSchema),
});

/** Returns the `BuildConfig` of src/native. Errors omit the values, which can be secrets. */
function parseBuildConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('; '));
  }
  return {
    releaseServerUrl: data.APP_RELEASE_SERVER_URL?.replace(/\/$/, ''),
    debugServerUrl: data.APP_DEBUG_SERVER_URL?.replace(/\/$/, ''),
    mapboxAccessToken: data.APP_MAPBOX_ACCESS_TOKEN,
    sentryDsn: data.APP_SENTRY_DSN,
  };
}

module.exports = { parseBuildConfig };
