import { createStorage } from './createStorage';

// Under Jest, MMKV uses its own in-memory mock and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const storage = createStorage();

  storage.setItem('prefs', '{"theme":"dark"}');

  expect(storage.getItem('prefs')).toBe('{"theme":"dark"}');
});

it('returns undefined for a removed key', () => {
  const storage = createStorage();
  storage.setItem('prefs', '{}');

  storage.removeItem('prefs');

  expect(storage.getItem('prefs')).toBeUndefined();
});
