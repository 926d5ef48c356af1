import { generateKeyPairSync } from 'node:crypto';

/** Generates a key pair as PEM text. `privateKey` has the format of Apple's .p8 files. */
export function generateApnsKey() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
}
