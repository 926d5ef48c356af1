import { zipGtfsFiles } from '../../dev/sample-network/zipGtfsFiles';
import { createGtfsFiles } from './createGtfsFiles';

/** Returns a GTFS zip. `createGtfsFiles` documents the options; `files` replaces whole files. */
export function createGtfsArchive({ files = {}, ...options }) {
  return zipGtfsFiles({ ...createGtfsFiles(options), ...files });
}
