import { parentPort, workerData } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import { parseTimetable } from './parseTimetable';
import { serializeTimetable } from './timetableSerialization';

export interface TimetableWorkerData {
  /** A `Buffer` reaches a worker as a plain `Uint8Array`. */
  archive: Uint8Array;
  region: RegionConfig;
}

async function postTimetable({ archive, region }: TimetableWorkerData): Promise<void> {
  const archiveBuffer = Buffer.from(archive.buffer, archive.byteOffset, archive.byteLength);
  const bytes = serializeTimetable(await parseTimetable(archiveBuffer, region));
  parentPort?.postMessage(bytes);
}

// A rejection ends the worker, and reaches the main thread as the worker's `error` event.
void postTimetable(workerData as TimetableWorkerData);
