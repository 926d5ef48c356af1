/** PostgreSQL stores no NUL, and an unpaired surrogate is not valid UTF-8. */
const SEPARATORS = /[\s\p{Cc}\p{Cs}]+/gu;

/** Makes one printable line, of at most `maxLength` code points, from text that a feed supplied. */
export function sanitizeText(text: string, maxLength: number): string {
  const line = text.replace(SEPARATORS, ' ').trim();
  const codePoints = Array.from(line);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : line;
}
