import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../platform/Device';

/** AppDelegate.swift and AndroidManifest.xml keep MMKV's directory out of device backups. */
export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV();

  return {
    getItem: (key) => mmkv.getString(key),
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}
