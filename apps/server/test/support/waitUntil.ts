import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

/** Resolves to the first truthy result of `checkCondition`, which may be asynchronous. */
export async function waitUntil(checkCondition) {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  while (!timeoutSignal.aborted) {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${checkCondition}`);
}
