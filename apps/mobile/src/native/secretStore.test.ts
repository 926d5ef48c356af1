import { setGenericPassword } from 'react-native-keychain';

import { secretStore } from './secretStore';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    STORAGE_TYPE: {},
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  };
});

it('keeps the secret of one installId when another is saved', async () => {
  await secretStore.saveSecret('old-id', 'old-secret');

  await secretStore.saveSecret('new-id', 'new-secret');

  expect(await secretStore.findSecret('old-id')).toBe('old-secret');
});

it('returns undefined for a deleted secret', async () => {
  await secretStore.saveSecret('id', 'secret');

  await secretStore.deleteSecret('id');

  expect(await secretStore.findSecret('id')).toBeUndefined();
});

it('saves a secret so that it cannot be restored on another device', async () => {
  await secretStore.saveSecret('id', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'id',
    'secret',
    expect.objectContaining({ accessible: 'ThisDeviceOnly' }),
  );
});
