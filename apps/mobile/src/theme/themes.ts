import { createTheme } from '@shopify/restyle';

const lightColours = {
  background: '#F1F3F7',
  surface: '#FFFFFF',
  /** Chips, tracks and pressed rows. */
  surfaceMuted: '#E4E8EF',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  border: '#DCE1E9',
  text: '#11151C',
  textMuted: '#566074',
  /** Text on `text`, as in a platform badge. */
  textInverse: '#FFFFFF',
  accent: '#0B57D0',
  accentSurface: '#E1EBFC',
  onAccent: '#FFFFFF',
  success: '#0E6F38',
  successSurface: '#DCF3E4',
  warning: '#8F4700',
  warningSurface: '#FFEDD0',
  danger: '#B3261E',
  dangerSurface: '#FDE4E1',
  highlight: '#FFB955',
  onHighlight: '#11151C',
  switchOn: '#0B57D0',
  switchOff: '#8791A3',
  white: '#FFFFFF',
};

const darkColours: typeof lightColours = {
  background: '#0B0E13',
  surface: '#181D26',
  surfaceMuted: '#272E3B',
  surfaceRaised: '#3A4354',
  border: '#2B3341',
  text: '#F1F3F7',
  textMuted: '#A9B3C3',
  textInverse: '#11151C',
  accent: '#8AB4FF',
  accentSurface: '#1A2A47',
  onAccent: '#0B0E13',
  success: '#5FD38D',
  successSurface: '#12301F',
  warning: '#FFB955',
  warningSurface: '#3A2A10',
  danger: '#FF8F87',
  dangerSurface: '#401B19',
  highlight: '#FFB955',
  onHighlight: '#11151C',
  switchOn: '#4C8DF6',
  switchOff: '#667185',
  white: '#FFFFFF',
};

const lightTheme = createTheme({
  colors: lightColours,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { s: 6, m: 10, l: 16, full: 999 },
  textVariants: {
    defaults: { color: 'text', fontSize: 17 },
    display: { fontSize: 34, fontWeight: '700', letterSpacing: -0.5 },
    title: { fontSize: 20, fontWeight: '700' },
    time: { fontSize: 21, fontWeight: '700', fontVariant: ['tabular-nums'] },
    smallTime: { fontSize: 17, fontWeight: '700', fontVariant: ['tabular-nums'] },
    platform: { fontSize: 18, fontWeight: '700' },
    rowTitle: { fontSize: 16, fontWeight: '500' },
    heading: { fontSize: 17, fontWeight: '600' },
    label: { fontSize: 15, fontWeight: '600' },
    detail: { color: 'textMuted', fontSize: 15 },
    caption: { color: 'textMuted', fontSize: 13 },
    badge: { fontSize: 13, fontWeight: '700' },
  },
});

export type Theme = typeof lightTheme;
export type ColourName = keyof Theme['colors'];

export const themes: Record<'light' | 'dark', Theme> = {
  light: lightTheme,
  dark: { ...lightTheme, colors: darkColours },
};
