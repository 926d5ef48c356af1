import {
  INSTALL_SECRET_BYTE_COUNT,
  type InstallationRequest,
  installationResponseSchema,
} from '@departure-tracker/domain';
import { z } from 'zod';

import { hasHttpStatus } from '../api/ApiError';
import type { App } from '../app/createApp';
import { createUuid } from '../platform/createUuid';
import type { Device } from '../platform/Device';
import { confirmDeletion, confirmRevision, replaceInstallId } from '../store/installationSlice';

/** The server holds another secret (401), a later revision (409) or a tombstone (410) for the id. */
const UNUSABLE_ID_STATUSES = [401, 409, 410];

async function findOrCreateSecret(device: Device, installId: string): Promise<string> {
  const storedSecret = await device.secretStore.findSecret(installId);
  if (storedSecret !== undefined) {
    return storedSecret;
  }
  const bytes = device.createRandomBytes(INSTALL_SECRET_BYTE_COUNT);
  const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await device.secretStore.saveSecret(installId, secret);
  return secret;
}

async function deleteInstallation(
  { apiClient, device, store }: App,
  installId: string,
): Promise<void> {
  try {
    await apiClient.fetchData(z.unknown(), {
      method: 'DELETE',
      path: ['installations', installId],
      installSecret: await device.secretStore.findSecret(installId),
    });
  } catch (error) {
    // Without the right secret no retry can succeed. The server expires abandoned installations.
    if (!hasHttpStatus(error, [401])) {
      throw error;
    }
  }
  await device.secretStore.deleteSecret(installId);
  store.dispatch(confirmDeletion(installId));
}

async function putInstallation({ apiClient, device, store }: App): Promise<void> {
  const { installation, prefs, favourites, arrivalSubscriptions } = store.getState();
  const { installId, revision } = installation;
  const body: InstallationRequest = { revision, prefs, favourites, arrivalSubscriptions };
  try {
    await apiClient.fetchData(installationResponseSchema, {
      method: 'PUT',
      path: ['installations', installId],
      body,
      installSecret: await findOrCreateSecret(device, installId),
    });
    store.dispatch(confirmRevision({ installId, revision }));
  } catch (error) {
    // The phone owns the data, so the retry registers it under a new id and loses nothing.
    if (hasHttpStatus(error, UNUSABLE_ID_STATUSES)) {
      store.dispatch(replaceInstallId(createUuid(device)));
    }
    throw error;
  }
}

/** Makes the server's copy match the phone. Rejects when a retry is needed. */
export async function syncInstallation(app: App): Promise<void> {
  const { pendingDeletionIds, isOnboarded } = app.store.getState().installation;
  // Each request is for another id, so a failure of one must not hold back the others.
  const results = await Promise.allSettled([
    ...pendingDeletionIds.map((installId) => deleteInstallation(app, installId)),
    ...(isOnboarded ? [putInstallation(app)] : []),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
