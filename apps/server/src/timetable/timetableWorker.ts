import { type MessagePort, workerData } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import { parseTimetable } from './parseTimetable';
import { serializeTimetable } from './timetableSerialization';

export interface TimetableWorkerData {
  archive: ArrayBuffer;
  region: RegionConfig;
  /** Carries only the result, whereas Node's watch mode also posts to `parentPort`. */
  resultPort: MessagePort;
}

async function postTimetable({ archive, region, resultPort }: TimetableWorkerData): Promise<void> {
  const timetable = await parseTimetable(Buffer.from(archive), region);
  resultPort.postMessage(serializeTimetable(timetable));
}

// A rejection ends the worker, and reaches the main thread as the worker's `error` event.
void postTimetable(workerData as TimetableWorkerData);
