import { type MessagePort, workerData } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import { parseTimetable } from './parseTimetable';
import { serializeTimetable } from './timetableSerialization';

export interface TimetableWorkerData {
  archive: ArrayBuffer;
  region: RegionConfig;
  /** Receives the serialized timetable. */
  resultPort: MessagePort;
}

async function postTimetable({ archive, region, resultPort }: TimetableWorkerData): Promise<void> {
  const timetable = await parseTimetable(Buffer.from(archive), region);
  resultPort.postMessage(serializeTimetable(timetable));
}

// A rejection ends the worker, and reaches the main thread as the worker's `error` event.
void postTimetable(workerData as TimetableWorkerData);
