import { zipSync } from 'fflate';
import { unparse } from 'papaparse';

/** The first row gives the columns. */
export type GtfsTable = Record<string, string | number | undefined>[];

/** Fixed, so that equal tables give an equal archive and hence an equal timetable version. */
const MODIFICATION_TIME = '2026-01-01T00:00';

/** Writes a GTFS zip. Each file is given as its rows or as its exact content. */
export function zipGtfsFiles(files: Record<string, GtfsTable | string | Buffer>): Buffer {
  const entries = Object.entries(files).map(([path, content]): [string, Buffer] => [
    path,
    Buffer.from(Array.isArray(content) ? unparse(content) : content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: MODIFICATION_TIME }));
}
