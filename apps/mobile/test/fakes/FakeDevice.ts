import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { fakeComponents } from './fakeComponents';

/** A phone that a test controls. Its storage and secrets outlast the app, as on a real one. */
export class FakeDevice {
  storedItems = new Map();
  secretsByInstallId = new Map();
  isOnline = true;
  systemColourScheme = 'light';
  themePreference = 'system';
  permissionStatuses = { location: 'granted', notifications: 'granted' };
  /** The rider's answer to a permission prompt. */
  promptResult = 'granted';
  /** 680 m from Oakville station. */
  position = { lat: 43.4509, lon: -79.6769 };
  pushToken = 'token-1';
  /** The data of the push whose tap launches the app. */
  launchPushData = undefined;
  events = new EventEmitter().setMaxListeners(0);

  constructor(overrides = {}) {
    Object.assign(this, overrides);
  }

  clock = { getNowMs: () => 0 };
  components = fakeComponents;
  createRandomBytes = randomBytes;

  storage = {
    getItem: (key) => this.storedItems.get(key),
    setItem: (key, value) => this.storedItems.set(key, value),
    removeItem: (key) => this.storedItems.delete(key),
  };

  secretStore = {
    findSecret: async (installId) => this.secretsByInstallId.get(installId),
    saveSecret: async (installId, secret) => this.secretsByInstallId.set(installId, secret),
    deleteSecret: async (installId) => this.secretsByInstallId.delete(installId),
  };

  connectivity = {
    subscribe: (listener) => {
      listener(this.isOnline);
      return this.subscribeToEvent('connectivity', listener);
    },
  };

  lifecycle = {
    subscribe: (listener) => {
      listener(true);
      return this.subscribeToEvent('lifecycle', listener);
    },
  };

  appearance = {
    getColourScheme: () =>
      this.themePreference === 'system' ? this.systemColourScheme : this.themePreference,
    setThemePreference: (theme) => {
      this.themePreference = theme;
      this.events.emit('appearance');
    },
    subscribe: (listener) => this.subscribeToEvent('appearance', listener),
  };

  permissions = {
    checkPermission: async (name) => this.permissionStatuses[name],
    requestPermission: jest.fn(async (name) => {
      this.permissionStatuses[name] = this.promptResult;
      return this.promptResult;
    }),
    openSystemSettings: jest.fn(async () => undefined),
  };

  location = { getCurrentPosition: jest.fn(async () => this.position) };

  push = {
    subscribeToToken: (listener) => {
      listener({ pushToken: this.pushToken, pushPlatform: 'ios' });
      return this.subscribeToEvent('token', listener);
    },
    subscribeToTaps: (listener) => {
      if (this.launchPushData) {
        listener(this.launchPushData);
      }
      return this.subscribeToEvent('tap', listener);
    },
  };

  monitoring = { setInstallId: jest.fn(), captureError: jest.fn() };

  dialogs = {
    requestConfirmation: jest.fn(async () => true),
    shareText: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
  };

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  setForeground(isForeground) {
    this.events.emit('lifecycle', isForeground);
  }

  setSystemColourScheme(colourScheme) {
    this.systemColourScheme = colourScheme;
    this.events.emit('appearance');
  }

  replacePushToken(pushToken) {
    this.events.emit('token', { pushToken, pushPlatform: 'ios' });
  }

  tapPush(data) {
    this.events.emit('tap', data);
  }

  subscribeToEvent(eventName, listener) {
    this.events.on(eventName, listener);
    return () => this.events.off(eventName, listener);
  }
}
