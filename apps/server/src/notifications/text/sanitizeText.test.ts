import { sanitizeText } from './sanitizeText';

it('keeps text of exactly maxLength', () => {
  expect(sanitizeText('Délai', 5)).toBe('Délai');
});

it('truncates between code points', () => {
  expect(sanitizeText('🚆🚆🚆🚆', 3)).toBe('🚆🚆…');
});

it('replaces line breaks, NUL and an unpaired surrogate with one space', () => {
  expect(sanitizeText(' Signal\r\n\u0000\ud83d problem ', 100)).toBe('Signal problem');
});
