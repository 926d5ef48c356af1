import type { PushData } from '@departure-tracker/domain';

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
  /** The token is dead, unless it was registered again after `unregisteredAtMs`. */
  | { outcome: 'unregistered'; unregisteredAtMs?: number }
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'temporaryFailure'; reason: string; retryAfterMs?: number };

/** Delivers to one platform's push service. */
export interface PushSender {
  sendPush: (message: PushMessage) => Promise<PushResult>;
  /** Releases open connections. */
  close: () => void;
}
