import { DAY_MS, SECOND_MS } from '@departure-tracker/domain';

import type { PushMessage } from '../PushSender';

/** FCM refuses a longer or negative time to live. */
const MAX_TTL_MS = 28 * DAY_MS;

export function buildFcmPayload(message: PushMessage, nowMs: number): string {
  const ttlMs = Math.min(Math.max(message.expiresAtMs - nowMs, 0), MAX_TTL_MS);
  return JSON.stringify({
    message: {
      token: message.to,
      notification: { title: message.title, body: message.body },
      // The app displays a foreground push itself, and its Firebase library does not expose `tag`.
      data: { ...message.data, collapseId: message.collapseId },
      android: {
        priority: 'HIGH',
        ttl: `${Math.floor(ttlMs / SECOND_MS)}s`,
        // The app creates one channel for each kind. `tag` replaces a notification in the tray;
        // notification messages ignore `collapse_key`.
        notification: { channel_id: message.data.kind, tag: message.collapseId },
      },
    },
  });
}
