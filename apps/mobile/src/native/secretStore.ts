import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from '../platform/Device';

/** A keychain service holds one password, so each `installId` has its own. */
function getService(installId: string): string {
  return `installSecret.${installId}`;
}

export const secretStore: SecretStore = {
  findSecret: async (installId) => {
    const credentials = await getGenericPassword({ service: getService(installId) });
    return credentials ? credentials.password : undefined;
  },
  saveSecret: async (installId, secret) => {
    await setGenericPassword(installId, secret, {
      service: getService(installId),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  deleteSecret: async (installId) => {
    await resetGenericPassword({ service: getService(installId) });
  },
};
