import type { ColourName } from './themes';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLOURS: Record<Tone, { foreground: ColourName; background: ColourName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
