import type { Theme } from './themes';

/** Greys cached data by replacing colours. Reduced opacity would break the 4.5:1 contrast. */
export function createGreyedTheme(theme: Theme): Theme {
  const { textMuted, surfaceMuted } = theme.colors;
  return {
    ...theme,
    colors: {
      ...theme.colors,
      text: textMuted,
      success: textMuted,
      warning: textMuted,
      danger: textMuted,
      successSurface: surfaceMuted,
      warningSurface: surfaceMuted,
      dangerSurface: surfaceMuted,
    },
  };
}
