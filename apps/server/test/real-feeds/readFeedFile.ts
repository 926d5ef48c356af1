import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads a real timetable or captured response. Their licences keep them out of the repository. */
export function readFeedFile(relativePath: string): Buffer {
  const directory = process.env.FEED_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(`FEED_DATA_DIRECTORY must name the directory that holds ${relativePath}`);
  }
  return readFileSync(join(directory, relativePath));
}
