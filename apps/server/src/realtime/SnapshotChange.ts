import type { RealtimeSnapshot } from './RealtimeSnapshot';

/** The fields that one response replaces, and how many of its entities could not be used. */
export type SnapshotChange = Partial<RealtimeSnapshot> & { unmatchedCount: number };
