import { z } from 'zod';

import { isTemporaryStatus } from '../isTemporaryStatus';
import { parseJsonOrUndefined } from '../parseJsonOrUndefined';
import type { PushResult } from '../PushSender';
import type { ApnsResponse } from './ApnsConnection';

const errorBodySchema = z.object({
  reason: z.string(),
  /** Epoch milliseconds at which APNs found the device token invalid. */
  timestamp: z.int().optional(),
});

export function parseApnsResponse({ status, body }: ApnsResponse): PushResult {
  if (status === 200) {
    return { outcome: 'delivered' };
  }
  const error = errorBodySchema.safeParse(parseJsonOrUndefined(body)).data;
  const reason = error?.reason ?? `HTTP ${status}`;
  // BadDeviceToken keeps the token: a server set to the wrong APNs environment gets it for all.
  if (reason === 'Unregistered' || reason === 'ExpiredToken') {
    return { outcome: 'unregistered', unregisteredAtMs: error?.timestamp };
  }
  if (isTemporaryStatus(status) || reason === 'IdleTimeout') {
    return { outcome: 'temporaryFailure', reason };
  }
  return { outcome: 'rejected', reason };
}
