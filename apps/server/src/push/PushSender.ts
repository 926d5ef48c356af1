import type { PushData } from '@departure-tracker/domain';

// In printable code points. At 4 bytes each, they leave over half of a payload for `data`: APNs and
// FCM both allow 4,096 bytes.
export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 300;

export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
  /** A push replaces an earlier one with the same id in the tray. At most 64 bytes. */
  collapseId: string;
  expiresAtMs: number;
}

export type PushResult =
  | { outcome: 'delivered' }
  /** The token is invalid, unless it was registered again after `unregisteredAtMs`. */
  | { outcome: 'unregistered'; unregisteredAtMs?: number }
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'temporaryFailure'; reason: string; retryAfterMs?: number };

/** Delivers to one platform's push service. */
export interface PushSender {
  /**
   * Resolves to the service's answer. Rejects when there is none: the connection failed, or
   * `signal` aborted. Neither a `reason` nor an error contains the push token.
   */
  sendPush: (message: PushMessage, signal: AbortSignal) => Promise<PushResult>;
  /** Releases open connections. */
  close: () => void;
}
