import goTransitRegion from '../../regions/go-transit.json';
import { regionConfigSchema } from '../../src/region/RegionConfig';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createGtfsArchive } from './createGtfsArchive';

/** The GO region without its URLs, so that no test can reach the internet. */
export const TEST_REGION = regionConfigSchema.parse({
  ...goTransitRegion,
  gtfsUrl: undefined,
  weatherObservationsUrl: undefined,
});

/** `createGtfsFiles` documents the options. */
export function createTimetable(gtfsOptions) {
  return parseTimetable(createGtfsArchive(gtfsOptions), TEST_REGION);
}

export async function createSchedule(gtfsOptions) {
  return buildSchedule([await createTimetable(gtfsOptions)]);
}
