import { getContrastRatio } from './contrast';
import { createGreyedTheme } from './createGreyedTheme';
import { themes } from './themes';
import { TONE_COLOURS } from './tones';

const TEXT_COLOURS = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'];

const COLOUR_PAIRS = [
  ...TEXT_COLOURS.flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLOURS),
  { foreground: 'text', background: 'surfaceRaised' },
  { foreground: 'textInverse', background: 'text' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onHighlight', background: 'highlight' },
];

it.each([
  ['light', themes.light],
  ['dark', themes.dark],
  ['greyed light', createGreyedTheme(themes.light)],
  ['greyed dark', createGreyedTheme(themes.dark)],
])('gives all text a contrast of 4.5:1 in the %s theme', (_name, { colors }) => {
  const failingPairs = COLOUR_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
