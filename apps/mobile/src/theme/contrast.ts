function getLinearChannel(hexColour: string, offset: number): number {
  const value = parseInt(hexColour.slice(offset, offset + 2), 16) / 255;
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

/** Line colours come from the timetable. Where white is under 4.5:1, black is always over it. */
export function getReadableTextColour(backgroundColour: string): string {
  return getContrastRatio(backgroundColour, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}
