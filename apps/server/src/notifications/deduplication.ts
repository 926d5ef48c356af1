/** One event that a push reports. The log holds each key once per recipient and run. */
export interface LogEntry {
  deduplicationKey: string;
  /** Only the entry of a delay has `delayMin`, and the `tripId` of the delayed leg. */
  delayMin?: number;
  tripId?: string;
}

export interface SentEntry extends LogEntry {
  sentAtMs: number;
}

export function findSentEntry(
  sentEntries: readonly SentEntry[],
  deduplicationKey: string,
): SentEntry | undefined {
  return sentEntries.find((entry) => entry.deduplicationKey === deduplicationKey);
}

export function wasSent(sentEntries: readonly SentEntry[], deduplicationKey: string): boolean {
  return findSentEntry(sentEntries, deduplicationKey) !== undefined;
}

/** Returns the log as it is once `notifications` have been sent. */
export function addSentEntries(
  sentEntries: readonly SentEntry[],
  notifications: readonly { logEntries: readonly LogEntry[] }[],
  sentAtMs: number,
): SentEntry[] {
  const newEntries = notifications.flatMap((notification) => notification.logEntries);
  return [...sentEntries, ...newEntries.map((entry) => ({ ...entry, sentAtMs }))];
}
