import { ensureContrast, getBadgeColours, getContrastRatio } from './contrast';

it('gives #767676 on white the ratio 4.54', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each(['#98002E', '#FF0D00', '#F57F25', '#0099C7', '#888888', '#FFFFFF'])(
  'gives badge text a contrast of 4.5:1 for the line colour %s',
  (lineColour) => {
    const { background, foreground } = getBadgeColours(lineColour);

    expect(getContrastRatio(background, foreground)).toBeGreaterThanOrEqual(4.5);
  },
);

it('lightens navy until it has a contrast of 3:1 on a dark surface', () => {
  const colour = ensureContrast('#003767', '#181D26', 3);

  expect(getContrastRatio(colour, '#181D26')).toBeGreaterThanOrEqual(3);
});

it('keeps a colour that has enough contrast', () => {
  expect(ensureContrast('#003767', '#FFFFFF', 3)).toBe('#003767');
});
