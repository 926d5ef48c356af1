import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { LogEntry } from '../deduplication';

/** A connection counts as missed on a prediction for the first leg, never on an estimate. */
export function findMissedConnection({
  connectionStatus,
  legs,
}: LiveJourney): LogEntry | undefined {
  const isMissed = connectionStatus === 'missed' && legs[0].liveRun.estimatedDelaySeconds === null;
  return isMissed ? { deduplicationKey: 'missedConnection' } : undefined;
}
