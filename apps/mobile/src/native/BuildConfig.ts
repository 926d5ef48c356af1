/** The content of buildConfig.json, which metro.config.js writes from the environment. */
export interface BuildConfig {
  releaseServerUrl?: string;
  debugServerUrl?: string;
  mapboxAccessToken?: string;
  sentryDsn?: string;
}
