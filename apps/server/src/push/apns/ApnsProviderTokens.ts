import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';
import { type KeyObject, sign } from 'node:crypto';

import type { Clock } from '../../time/Clock';
import { parsePrivateKey } from '../parsePrivateKey';

/** APNs refuses a token older than 60 minutes, and renewals less than 20 minutes apart. */
const RENEWAL_INTERVAL_MS = 40 * MINUTE_MS;

export interface ApnsCredentials {
  /** The content of the .p8 file. */
  privateKey: string;
  keyId: string;
  teamId: string;
}

function encodeJwtPart(part: object): string {
  return Buffer.from(JSON.stringify(part)).toString('base64url');
}

/** Signs and caches the JWT that authenticates this server to APNs. */
export class ApnsProviderTokens {
  private readonly key: KeyObject;
  private current: { token: string; issuedAtMs: number } | undefined;

  constructor(
    private readonly credentials: ApnsCredentials,
    private readonly clock: Clock,
  ) {
    this.key = parsePrivateKey(credentials.privateKey, 'privateKey');
    if (this.key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
      throw new Error('privateKey must be a P-256 key, as in the .p8 file that Apple issues');
    }
  }

  getToken(): string {
    const nowMs = this.clock.getNowMs();
    if (!this.current || nowMs - this.current.issuedAtMs >= RENEWAL_INTERVAL_MS) {
      this.current = { token: this.signToken(nowMs), issuedAtMs: nowMs };
    }
    return this.current.token;
  }

  /** Has no effect once `token` is replaced, so a refused batch causes one renewal. */
  invalidateToken(token: string): void {
    if (this.current?.token === token) {
      this.current = undefined;
    }
  }

  private signToken(nowMs: number): string {
    const { keyId, teamId } = this.credentials;
    const header = encodeJwtPart({ alg: 'ES256', kid: keyId });
    const claims = encodeJwtPart({ iss: teamId, iat: Math.floor(nowMs / SECOND_MS) });
    const signature = sign('sha256', Buffer.from(`${header}.${claims}`), {
      key: this.key,
      dsaEncoding: 'ieee-p1363',
    });
    return `${header}.${claims}.${signature.toString('base64url')}`;
  }
}
