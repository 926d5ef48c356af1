import { SECOND_MS } from '@departure-tracker/domain';
import { z } from 'zod';

import { isTemporaryStatus } from '../isTemporaryStatus';
import { parseJsonOrUndefined } from '../parseJsonOrUndefined';
import type { PushResult } from '../PushSender';

// The delays that FCM prescribes for a response without Retry-After.
const QUOTA_RETRY_AFTER_MS = 60 * SECOND_MS;
const DEFAULT_RETRY_AFTER_MS = 10 * SECOND_MS;

// `error.message` is not read, because it can quote the push token.
const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function findErrorCode(body: string): string | undefined {
  const details = errorBodySchema.safeParse(parseJsonOrUndefined(body)).data?.error.details;
  return details?.find((detail) => detail.errorCode)?.errorCode;
}

/** Retry-After holds either seconds or an HTTP date. */
function getRetryAfterMs({ status, headers }: Response, nowMs: number): number {
  const retryAfter = headers.get('retry-after') ?? '';
  if (/^\d+$/.test(retryAfter)) {
    return Number(retryAfter) * SECOND_MS;
  }
  const retryAtMs = Date.parse(retryAfter);
  if (retryAtMs > nowMs) {
    return retryAtMs - nowMs;
  }
  return status === 429 ? QUOTA_RETRY_AFTER_MS : DEFAULT_RETRY_AFTER_MS;
}

export async function parseFcmResponse(response: Response, nowMs: number): Promise<PushResult> {
  // Reading the body of a success too returns its connection to the pool.
  const body = await response.text();
  if (response.ok) {
    return { outcome: 'delivered' };
  }
  const reason = findErrorCode(body) ?? `HTTP ${response.status}`;
  // A 404 without this code keeps the token: a wrong project id or base URL gives one for all.
  if (reason === 'UNREGISTERED') {
    return { outcome: 'unregistered' };
  }
  if (isTemporaryStatus(response.status)) {
    return { outcome: 'temporaryFailure', reason, retryAfterMs: getRetryAfterMs(response, nowMs) };
  }
  return { outcome: 'rejected', reason };
}
