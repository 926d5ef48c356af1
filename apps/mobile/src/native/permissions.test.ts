import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the native status %s to %s', async (nativeStatus, expected) => {
  checkNotifications.mockResolvedValueOnce({ status: nativeStatus });

  expect(await permissions.checkPermission('notifications')).toBe(expected);
});

it('requests alerts and sounds for notifications', async () => {
  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenLastCalledWith(['alert', 'sound']);
});

it('requests location only while in use on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await permissions.requestPermission('location');

  expect(request).toHaveBeenLastCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

it('counts approximate location as granted on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_COARSE_LOCATION]: 'granted',
    [ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await permissions.requestPermission('location')).toBe('granted');
});

it('checks approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.checkPermission('location');

  expect(check).toHaveBeenLastCalledWith('android.permission.ACCESS_COARSE_LOCATION');
});

it.each([
  ['notifications', 'notifications'],
  ['location', 'application'],
])('opens settings for %s on the %s page', async (name, page) => {
  await permissions.openSystemSettings(name);

  expect(openSettings).toHaveBeenLastCalledWith(page);
});
