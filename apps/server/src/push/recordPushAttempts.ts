import { getRetryDelayMs, MINUTE_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';

import type { Database } from '../database/Database';
import type { PushDeliveryContext } from './PushDeliveryContext';
import type { PushAttempt } from './sendPushBatch';

/** Counted from a push's first temporary failure. */
const RETRY_PERIOD_MS = 5 * MINUTE_MS;

type FailedAttempt = Extract<PushAttempt, { outcome: 'temporaryFailure' }>;
type UnregisteredAttempt = Extract<PushAttempt, { outcome: 'unregistered' }>;

function getNextAttemptTime({ push, retryAfterMs = 0 }: FailedAttempt, nowMs: number): Date {
  const delayMs = Math.max(getRetryDelayMs(push.failureCount + 1), retryAfterMs);
  // The push is dropped by then, and a longer Retry-After could exceed the range of a Date.
  return new Date(nowMs + Math.min(delayMs, RETRY_PERIOD_MS));
}

async function deletePushes(database: Database, attempts: PushAttempt[]): Promise<void> {
  const ids = attempts.map(({ push }) => push.id);
  await sql`delete from push_outbox where id = any (${ids})`.execute(database);
}

async function scheduleRetries(
  database: Database,
  attempts: FailedAttempt[],
  nowMs: number,
): Promise<void> {
  await sql`
    update push_outbox set
      next_attempt_at = retry.next_attempt_at,
      drop_at = least(drop_at, ${new Date(nowMs + RETRY_PERIOD_MS)}),
      claimed_until = null,
      failure_count = failure_count + 1
    from unnest(
      ${attempts.map(({ push }) => push.id)}::bigint[],
      ${attempts.map((attempt) => getNextAttemptTime(attempt, nowMs))}::timestamptz[]
    ) as retry (id, next_attempt_at)
    where push_outbox.id = retry.id
  `.execute(database);
}

/** Keeps a token that was replaced, or registered again since the service found it invalid. */
async function deletePushToken(
  database: Database,
  { push, unregisteredAtMs }: UnregisteredAttempt,
  claimedAtMs: number,
): Promise<void> {
  await database
    .updateTable('installations')
    .set({ pushToken: null, pushTokenRegisteredAt: null })
    .where('installId', '=', push.installId)
    .where('pushToken', '=', push.pushToken)
    .where('pushTokenRegisteredAt', '<=', new Date(unregisteredAtMs ?? claimedAtMs))
    .execute();
}

/** Schedules a retry for each temporary failure, and removes every other push from the outbox. */
export async function recordPushAttempts(
  { database, clock }: PushDeliveryContext,
  attempts: readonly PushAttempt[],
  claimedAtMs: number,
): Promise<void> {
  const finalAttempts = attempts.filter((attempt) => attempt.outcome !== 'temporaryFailure');
  const failedAttempts = attempts.filter((attempt) => attempt.outcome === 'temporaryFailure');
  const unregisteredAttempts = attempts.filter((attempt) => attempt.outcome === 'unregistered');

  await deletePushes(database, finalAttempts);
  await scheduleRetries(database, failedAttempts, clock.getNowMs());
  // One row a statement: locking several installations could deadlock with rule evaluation.
  for (const attempt of unregisteredAttempts) {
    await deletePushToken(database, attempt, claimedAtMs);
  }
}
