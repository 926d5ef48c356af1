/**
 * - `live`: a recent response, with current predictions.
 * - `stale`: a recent response, but the server's realtime feed is down.
 * - `cached`: an earlier response that the phone has not been able to refresh yet.
 */
export type Freshness = 'live' | 'stale' | 'cached';
