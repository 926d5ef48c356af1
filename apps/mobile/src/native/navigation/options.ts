import type { Color, Options } from 'react-native-navigation';

import type { ColourScheme } from '../../platform/Device';
import { type ColourName, themes } from '../../theme/themes';

/** The native bars select from this pair themselves, so mounted screens follow the theme too. */
function getDynamicColour(name: ColourName): Color {
  return { light: themes.light.colors[name], dark: themes.dark.colors[name] };
}

/** On iOS the library draws these two colours into images, so they cannot be dynamic. */
export function createBarBackgroundOptions(colourScheme: ColourScheme): Options {
  const { surface } = themes[colourScheme].colors;
  return { topBar: { background: { color: surface } }, bottomTabs: { backgroundColor: surface } };
}

export function createDefaultOptions(colourScheme: ColourScheme): Options {
  const { topBar, bottomTabs } = createBarBackgroundOptions(colourScheme);

  return {
    layout: {
      backgroundColor: getDynamicColour('background'),
      componentBackgroundColor: getDynamicColour('background'),
    },
    // Without `style`, Android derives the icon colour from this background and iOS from the theme.
    statusBar: { backgroundColor: getDynamicColour('surface') },
    navigationBar: { backgroundColor: getDynamicColour('surface') },
    topBar: {
      ...topBar,
      title: { color: getDynamicColour('text'), alignment: 'center', fontWeight: '600' },
      backButton: {
        color: getDynamicColour('accent'),
        displayMode: 'minimal',
        testID: 'back-button',
      },
      rightButtonColor: getDynamicColour('accent'),
      noBorder: true,
      elevation: 0,
    },
    bottomTabs: {
      ...bottomTabs,
      titleDisplayMode: 'alwaysShow',
      // On iOS the other modes preload tabs in a window that has no scene.
      tabsAttachMode: 'onSwitchToTab',
    },
    bottomTab: {
      iconColor: getDynamicColour('textMuted'),
      textColor: getDynamicColour('textMuted'),
      selectedIconColor: getDynamicColour('accent'),
      selectedTextColor: getDynamicColour('accent'),
    },
  };
}

/** Onboarding has no top bar or tab bar, so the system bars continue the screen's background. */
export const ONBOARDING_OPTIONS: Options = {
  statusBar: { backgroundColor: getDynamicColour('background') },
  navigationBar: { backgroundColor: getDynamicColour('background') },
};
