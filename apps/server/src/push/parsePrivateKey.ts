import { createPrivateKey, type KeyObject } from 'node:crypto';

/** Replaces OpenSSL's error, "DECODER routines::unsupported", with one that names the parameter. */
export function parsePrivateKey(pem: string, parameterName: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    throw new Error(`${parameterName} must be an unencrypted private key in PEM format`);
  }
}
