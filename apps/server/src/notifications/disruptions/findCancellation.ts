import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { type LogEntry, type SentEntry, wasSent } from '../deduplication';
import { formatCancellationKey, REINSTATEMENT_KEY } from './disruptionKeys';

/**
 * A cancellation is sent once per run, and once more after its reversal was sent. Otherwise a feed
 * that omits it for one poll would leave "running again" in the tray for a cancelled run.
 */
export function findCancellation(
  { legs }: LiveJourney,
  sentEntries: readonly SentEntry[],
): LogEntry | undefined {
  const cancelledRun = legs.find(({ liveRun }) => liveRun.isCancelled)?.liveRun.run;
  if (!cancelledRun) {
    return undefined;
  }
  const wasReinstated = wasSent(sentEntries, REINSTATEMENT_KEY);
  return {
    deduplicationKey: wasReinstated ? 'cancelledAgain' : formatCancellationKey(cancelledRun),
  };
}
