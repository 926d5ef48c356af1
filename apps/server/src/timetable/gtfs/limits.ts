// These admit 10 times GO's largest timetable: 30 MB zipped, 2.9 million stop times.

export const MAX_ARCHIVE_BYTES = 320_000_000;
export const MAX_ZIP_ENTRY_COUNT = 1000;

/** The files that are read. `maxBytes` is the unpacked size. */
export const FILE_LIMITS = {
  'agency.txt': { maxBytes: 1_000_000, maxLineCount: 1000 },
  'routes.txt': { maxBytes: 10_000_000, maxLineCount: 10_000 },
  'stops.txt': { maxBytes: 20_000_000, maxLineCount: 20_000 },
  'calendar.txt': { maxBytes: 10_000_000, maxLineCount: 20_000 },
  'calendar_dates.txt': { maxBytes: 50_000_000, maxLineCount: 500_000 },
  'frequencies.txt': { maxBytes: 50_000_000, maxLineCount: 1000 },
  'trips.txt': { maxBytes: 250_000_000, maxLineCount: 2_000_000 },
  'stop_times.txt': { maxBytes: 2_000_000_000, maxLineCount: 30_000_000 },
} as const;
export type GtfsFileName = keyof typeof FILE_LIMITS;

/** In characters. An unclosed quote would otherwise buffer the rest of its file. */
export const MAX_ROW_LENGTH = 100_000;
/** In characters, for the columns that are read. */
export const MAX_TEXT_LENGTH = 255;
export const MAX_STOPS_PER_TRIP = 1000;
/** The total over all distinct stop patterns, each of which stays in memory. */
export const MAX_PATTERN_STOP_COUNT = 2_000_000;
