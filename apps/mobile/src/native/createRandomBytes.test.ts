import { createRandomBytes } from './createRandomBytes';

it('returns byteCount bytes', () => {
  expect(createRandomBytes(32)).toHaveLength(32);
});

it('returns different bytes on each call', () => {
  expect(createRandomBytes(32)).not.toEqual(createRandomBytes(32));
});
