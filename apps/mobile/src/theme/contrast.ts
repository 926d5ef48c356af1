const WHITE = '#FFFFFF';
const BLACK = '#000000';

function getChannel(hexColour: string, offset: number): number {
  return parseInt(hexColour.slice(offset, offset + 2), 16);
}

function getLinearChannel(hexColour: string, offset: number): number {
  const value = getChannel(hexColour, offset) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColour: string): number {
  return (
    0.2126 * getLinearChannel(hexColour, 1) +
    0.7152 * getLinearChannel(hexColour, 3) +
    0.0722 * getLinearChannel(hexColour, 5)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two colours in the form #RRGGBB. */
export function getContrastRatio(firstColour: string, secondColour: string): number {
  const luminances = [getLuminance(firstColour), getLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function mixColours(colour: string, otherColour: string, otherShare: number): string {
  const channels = [1, 3, 5].map((offset) =>
    Math.round(
      getChannel(colour, offset) * (1 - otherShare) + getChannel(otherColour, offset) * otherShare,
    ),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Lightens or darkens `colour` as little as gives it `minRatio` against `otherColour`. */
export function ensureContrast(colour: string, otherColour: string, minRatio: number): string {
  const limit = getLuminance(otherColour) > 0.5 ? BLACK : WHITE;
  for (let share = 0; share < 1; share += 0.05) {
    const mixedColour = mixColours(colour, limit, share);
    if (getContrastRatio(mixedColour, otherColour) >= minRatio) {
      return mixedColour;
    }
  }
  return limit;
}

/**
 * Gives text a contrast of 4.5:1 on any line colour. Mid tones such as pure red are darkened to
 * carry white text, which is easier to read on them than black.
 */
export function getBadgeColours(lineColour: string): { background: string; foreground: string } {
  return getContrastRatio(lineColour, WHITE) >= 3.5
    ? { background: ensureContrast(lineColour, WHITE, 4.5), foreground: WHITE }
    : { background: lineColour, foreground: BLACK };
}
