import { INSTALL_SECRET_BYTE_COUNT } from '@departure-tracker/domain';
import { hash, timingSafeEqual } from 'node:crypto';

import { HttpError } from '../http/HttpError';

const BEARER_SECRET = new RegExp(`^Bearer +([0-9a-f]{${2 * INSTALL_SECRET_BYTE_COUNT}})$`, 'i');

/** The identity that a request claims. `verifySecret` checks it. */
export interface Credentials {
  /** Lower case, as PostgreSQL returns it. */
  installId: string;
  secretHash: Buffer;
}

/** One response for a missing secret, a wrong one and an unknown installation. */
function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'Authorization must be "Bearer <installSecret>" for this installId');
}

/** Throws a 401 unless the `authorization` header holds a well-formed secret. */
export function hashBearerSecret(authorization = ''): Buffer {
  const installSecret = BEARER_SECRET.exec(authorization)?.[1];
  if (!installSecret) {
    throw createUnauthorizedError();
  }
  // The secret is 256 random bits, so it needs neither a salt nor a slow hash.
  return hash('sha256', Buffer.from(installSecret, 'hex'), 'buffer');
}

export function verifySecret({ secretHash }: Credentials, storedHash: Buffer | undefined): void {
  if (!storedHash || !timingSafeEqual(secretHash, storedHash)) {
    throw createUnauthorizedError();
  }
}
