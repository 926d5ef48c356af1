export interface SnapshotTables {
  /** One row per format version, so that two releases can run side by side. */
  realtimeSnapshots: {
    formatVersion: number;
    updatedAt: Date;
    /** A `RealtimeSnapshot` in V8's serialisation format, compressed with gzip. */
    content: Buffer;
  };
}
