import type { Prefs } from '@departure-tracker/domain';
import type {
  Appearance,
  Device,
  Unsubscribe,
} from '@departure-tracker/mobile/src/platform/Device';
import { Fragment } from 'react';

import { DatePicker, TimePicker } from './pickers';
import { PlottedMap } from './PlottedMap';
import { PreviewIcon } from './PreviewIcon';
import { ScrollingSwipeRow } from './ScrollingSwipeRow';

/** A few streets from Oakville station. */
const POSITION = { lat: 43.4509, lon: -79.6769 };

/** Calls `listener` now and on each of the events. */
function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  const abortController = new AbortController();
  for (const eventName of eventNames) {
    target.addEventListener(eventName, listener, { signal: abortController.signal });
  }
  listener();
  return () => abortController.abort();
}

function createAppearance(): Appearance {
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  let themePreference: Prefs['theme'] = 'system';
  return {
    getColourScheme: () => {
      const systemScheme = darkSchemeQuery.matches ? 'dark' : 'light';
      return themePreference === 'system' ? systemScheme : themePreference;
    },
    setThemePreference: (theme) => {
      themePreference = theme;
      darkSchemeQuery.dispatchEvent(new Event('change'));
    },
    subscribe: (listener) => subscribeToEvents(darkSchemeQuery, ['change'], listener),
  };
}

/** Presents a synchronous browser API as the asynchronous one of a phone. */
function toAsync<Parameters extends unknown[], Result>(
  run: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => Promise.resolve(run(...parameters));
}

export function createBrowserDevice(): Device {
  return {
    clock: { getNowMs: Date.now },
    storage: {
      getItem: (key) => localStorage.getItem(key) ?? undefined,
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: (key) => localStorage.removeItem(key),
    },
    secretStore: {
      findSecret: toAsync((installId) => localStorage.getItem(`secret/${installId}`) ?? undefined),
      saveSecret: toAsync((installId, secret) =>
        localStorage.setItem(`secret/${installId}`, secret),
      ),
      deleteSecret: toAsync((installId) => localStorage.removeItem(`secret/${installId}`)),
    },
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    connectivity: {
      subscribe: (listener) =>
        subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
    },
    lifecycle: {
      subscribe: (listener) =>
        subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
    },
    appearance: createAppearance(),
    permissions: {
      checkPermission: toAsync((name) =>
        localStorage.getItem(`permission/${name}`) ? 'granted' : 'denied',
      ),
      requestPermission: toAsync((name) => {
        localStorage.setItem(`permission/${name}`, 'granted');
        return 'granted';
      }),
      openSystemSettings: toAsync((name) => alert(`A phone opens its ${name} settings here.`)),
    },
    location: { getCurrentPosition: toAsync(() => POSITION) },
    push: {
      // With a token, the dev server logs this installation's pushes and History lists them.
      subscribeToToken: (listener) => {
        listener({ pushToken: 'preview', pushPlatform: 'ios' });
        return () => undefined;
      },
      subscribeToTaps: () => () => undefined,
    },
    monitoring: { setInstallId: () => undefined, captureError: console.error },
    dialogs: {
      requestConfirmation: toAsync(({ title, message }) => confirm(`${title}\n\n${message}`)),
      shareText: toAsync((text) => alert(text)),
      openUrl: toAsync((url) => void open(url, '_blank', 'noopener')),
    },
    components: {
      Icon: PreviewIcon,
      SwipeRow: ScrollingSwipeRow,
      DatePicker,
      TimePicker,
      VehicleMap: PlottedMap,
      ScreenRoot: Fragment,
    },
  };
}
