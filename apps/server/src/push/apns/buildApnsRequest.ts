import { SECOND_MS } from '@departure-tracker/domain';

import type { PushMessage } from '../PushSender';
import type { ApnsRequest } from './ApnsConnection';

export function buildApnsRequest(
  message: PushMessage,
  bundleId: string,
  providerToken: string,
): ApnsRequest {
  return {
    headers: {
      ':method': 'POST',
      ':path': `/3/device/${encodeURIComponent(message.to)}`,
      authorization: `bearer ${providerToken}`,
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      'apns-expiration': Math.floor(message.expiresAtMs / SECOND_MS),
      'apns-collapse-id': message.collapseId,
    },
    body: JSON.stringify({
      aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
      ...message.data,
    }),
  };
}
