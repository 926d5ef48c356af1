import { installationRequestSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import type { Device, KeyValueStorage } from '../platform/Device';
import { installationStateSchema } from './installationSlice';
import { recentsStateSchema } from './recentsSlice';

const STATE_KEY = 'state';
const UNREADABLE_STATE_KEY = 'unreadableState';

/** A change that makes an earlier value invalid needs a new version and a migration. */
const FORMAT_VERSION = 1;

const storedStateSchema = installationRequestSchema.omit({ revision: true }).extend({
  installation: installationStateSchema,
  recents: recentsStateSchema,
});
export type StoredState = z.infer<typeof storedStateSchema>;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), state: storedStateSchema });

/** Returns undefined on a fresh install, and when the stored value is invalid. */
export function readStoredState({
  storage,
  monitoring,
}: Pick<Device, 'storage' | 'monitoring'>): StoredState | undefined {
  const json = storage.getItem(STATE_KEY);
  if (json === undefined) {
    return undefined;
  }
  try {
    return envelopeSchema.parse(JSON.parse(json)).state;
  } catch (error) {
    // The next write replaces STATE_KEY. The copy lets a corrected release recover the data.
    storage.setItem(UNREADABLE_STATE_KEY, json);
    monitoring.captureError(error);
    return undefined;
  }
}

export function writeStoredState(storage: KeyValueStorage, state: StoredState): void {
  storage.setItem(STATE_KEY, JSON.stringify({ version: FORMAT_VERSION, state }));
}

export function deleteUnreadableState(storage: KeyValueStorage): void {
  storage.removeItem(UNREADABLE_STATE_KEY);
}
