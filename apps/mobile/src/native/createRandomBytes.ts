import 'react-native-get-random-values';

// The import above defines this global.
declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array };

export function createRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
