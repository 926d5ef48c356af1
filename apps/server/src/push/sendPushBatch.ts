import { once, setMaxListeners } from 'node:events';

import { describeError } from '../monitoring/describeError';
import type { ClaimedPush } from './claimPushes';
import type { PushResult, PushSender } from './PushSender';

export type PushAttempt = PushResult & { push: ClaimedPush };

async function sendClaimedPush(
  pushSender: PushSender,
  { pushToken, content, collapseId, expiresAt }: ClaimedPush,
  signal: AbortSignal,
): Promise<PushResult> {
  if (pushToken === null) {
    return { outcome: 'rejected', reason: 'no push token' };
  }
  try {
    const message = { to: pushToken, ...content, collapseId, expiresAtMs: expiresAt.getTime() };
    return await pushSender.sendPush(message, signal);
  } catch (error) {
    return { outcome: 'temporaryFailure', reason: describeError(error) };
  }
}

/** Sends `pushes` concurrently. Resolves within `timeoutMs`, even if `pushSender` hangs. */
export function sendPushBatch(
  pushSender: PushSender,
  pushes: readonly ClaimedPush[],
  timeoutMs: number,
): Promise<PushAttempt[]> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  // Every request of the batch can listen to this signal.
  setMaxListeners(Infinity, signal);
  const timeoutResult = once(signal, 'abort').then((): PushResult => ({
    outcome: 'temporaryFailure',
    reason: `timed out after ${timeoutMs} ms`,
  }));
  const attempts = pushes.map(async (push) => {
    const result = await Promise.race([timeoutResult, sendClaimedPush(pushSender, push, signal)]);
    return { ...result, push };
  });
  return Promise.all(attempts).finally(() => clearTimeout(timer));
}
