import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../platform/Device';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android reports a blocked permission as `denied` until it is requested. */
async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
  if (name === 'notifications') {
    const { status } = await checkNotifications();
    return status;
  }
  return check(Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION);
}

async function requestNativeStatus(name: PermissionName): Promise<NativeStatus> {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return status;
  }
  if (Platform.OS === 'ios') {
    return request(LOCATION_WHEN_IN_USE);
  }
  // Android offers both in one dialog. Approximate location is enough to find nearby stations.
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION];
}

export const permissions: Permissions = {
  checkPermission: async (name) => STATUS_BY_NATIVE_STATUS[await checkNativeStatus(name)],
  requestPermission: async (name) => STATUS_BY_NATIVE_STATUS[await requestNativeStatus(name)],
  openSystemSettings: (name) =>
    openSettings(name === 'notifications' ? 'notifications' : 'application'),
};
