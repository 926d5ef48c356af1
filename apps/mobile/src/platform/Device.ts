import type { Coordinates, Prefs, PushPlatform } from '@departure-tracker/domain';

import type { DeviceComponents } from './DeviceComponents';

export type Unsubscribe = () => void;

/** Synchronous, so that the first frame can render stored data. Not included in device backups. */
export interface KeyValueStorage {
  getItem: (key: string) => string | undefined;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/** Holds the install secret of each `installId`. Not included in device backups. */
export interface SecretStore {
  findSecret: (installId: string) => Promise<string | undefined>;
  saveSecret: (installId: string, secret: string) => Promise<void>;
  deleteSecret: (installId: string) => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state soon after subscribing, and on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state when subscribing, and on each change. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export type ColourScheme = 'light' | 'dark';

export interface Appearance {
  /** Returns the scheme in effect: the override if there is one, else the system's. */
  getColourScheme: () => ColourScheme;
  /** Overrides the scheme for the app's views and for the system views that it presents. */
  setThemePreference: (theme: Prefs['theme']) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export type PermissionName = 'location' | 'notifications';

/** `denied` can be requested; `blocked` can change only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: (name: PermissionName) => Promise<void>;
}

export interface LocationProvider {
  /** Rejects on timeout or when location services are off. Never prompts for permission. */
  getCurrentPosition: () => Promise<Coordinates>;
}

interface PushRegistration {
  pushToken: string;
  pushPlatform: PushPlatform;
}

/** The implementation also displays each push that arrives while the app is in the foreground. */
export interface PushClient {
  /** Registers the device, and calls `listener` with the token and with each replacement. */
  subscribeToToken: (listener: (registration: PushRegistration) => void) => Unsubscribe;
  /** Calls `listener` with the `data` of each tapped push, including one that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
}

export interface Monitoring {
  setInstallId: (installId: string) => void;
  captureError: (error: unknown) => void;
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface SystemDialogs {
  /** Asks before a destructive action. Resolves to false when cancelled or dismissed. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
}

/** Everything that the app needs from the phone. Each entry point constructs one. */
export interface Device {
  clock: { getNowMs: () => number };
  storage: KeyValueStorage;
  secretStore: SecretStore;
  /** Returns cryptographically secure random bytes. */
  createRandomBytes: (byteCount: number) => Uint8Array;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  appearance: Appearance;
  permissions: Permissions;
  location: LocationProvider;
  push: PushClient;
  monitoring: Monitoring;
  dialogs: SystemDialogs;
  components: DeviceComponents;
}
