import type { LiveResponse } from '@departure-tracker/domain';

/** Data that is displayed together is as old as its oldest part, and stale when any part is. */
export function mergeLiveResponses(first: LiveResponse, second: LiveResponse): LiveResponse {
  const isFirstOlder = Date.parse(first.generatedAt) < Date.parse(second.generatedAt);
  return {
    generatedAt: isFirstOlder ? first.generatedAt : second.generatedAt,
    staleSince: first.staleSince ?? second.staleSince,
  };
}
