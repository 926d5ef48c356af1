import type { Prefs } from '@departure-tracker/domain';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance, ColourScheme } from '../platform/Device';

function getSystemColourScheme(): ColourScheme {
  return NativeAppearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function createAppearance(): Appearance {
  let themePreference: Prefs['theme'] = 'system';
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }
  NativeAppearance.addChangeListener(notifyListeners);

  return {
    getColourScheme: () =>
      themePreference === 'system' ? getSystemColourScheme() : themePreference,
    setThemePreference: (theme) => {
      themePreference = theme;
      NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      // iOS emits no change event while no screen is mounted, as at launch.
      notifyListeners();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
