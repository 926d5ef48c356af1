import {
  createAlert,
  createCancellation,
  createDelay,
  createSkippedStop,
} from '../factories/createSnapshot';

export const LINE_ALERT = { alerts: [createAlert({ lineIds: ['LW'] })] };
export const NO_DISRUPTION = {};
/** Cancels train 1000 in the cancellations feed. `cancelTrip` uses trip updates. */
export const LISTED_CANCELLATION = {
  cancellations: [{ tripNumber: '1000', isCancelled: true, skippedStopIds: [] }],
};

export function delayTrip(delayMin: number, tripId = '1000') {
  return { tripUpdates: [createDelay({ tripId, delayMin })] };
}

export function cancelTrip(tripId = '1000') {
  return { tripUpdates: [createCancellation({ tripId })] };
}

export function skipStop(stopId: string, tripId = '1000') {
  return { tripUpdates: [createSkippedStop({ tripId, stopId })] };
}

export function publishAlerts(...alertOptions) {
  return { alerts: alertOptions.map(createAlert) };
}

/** Assigns the platform of train 1000. */
export function assignPlatform(platform: string | null, stationId = 'OA') {
  return { stationPlatforms: { stationId, platforms: [{ tripNumber: '1000', platform }] } };
}
