import type { ServerOptions } from '../startServer';

/** Names the setting behind each feature that the server will run without. */
export function logMissingServices(options: ServerOptions): void {
  const { logger, feedSource, pushSenders, weatherObservationsUrl } = options;
  if (feedSource.realtimeFeeds.length === 0) {
    logger.warn('Live data is off: neither METROLINX_API_KEY nor a GTFS_REALTIME_*_URL is set');
  }
  if (!pushSenders.ios) {
    logger.warn('iOS push is off: APNS_KEY_PATH is not set');
  }
  if (!pushSenders.android) {
    logger.warn('Android push is off: FCM_SERVICE_ACCOUNT_PATH is not set');
  }
  if (!weatherObservationsUrl) {
    logger.warn('Weather is off: WEATHER_OBSERVATIONS_URL is not set');
  }
}
