import {
  createAlert,
  createCancellation,
  createDelay,
  createSkippedStop,
} from '../factories/createSnapshot';

export const LINE_ALERT = { alerts: [createAlert({ lineIds: ['LW'] })] };
export const NO_DISRUPTION = {};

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

/** Assigns the platform of train 1000 at Oakville. */
export function assignPlatform(platform: string | null) {
  return { stationPlatforms: { stationId: 'OA', platforms: [{ tripNumber: '1000', platform }] } };
}
