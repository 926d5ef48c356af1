import { type MessagePort, workerData } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import { parseTimetable } from './parseTimetable';
import { serializeTimetable } from './timetableSerialization';

export interface TimetableWorkerData {
  /** A `Buffer` reaches a worker as a plain `Uint8Array`. */
  archive: Uint8Array;
  region: RegionConfig;
  /** Receives the serialized timetable. */
  resultPort: MessagePort;
}

async function postTimetable({ archive, region, resultPort }: TimetableWorkerData): Promise<void> {
  const archiveBuffer = Buffer.from(archive.buffer, archive.byteOffset, archive.byteLength);
  resultPort.postMessage(serializeTimetable(await parseTimetable(archiveBuffer, region)));
}

// A rejection ends the worker, and reaches the main thread as the worker's `error` event.
void postTimetable(workerData as TimetableWorkerData);
