import assert from 'node:assert';
import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import type { Timetable } from './Timetable';
import { deserializeTimetable } from './timetableSerialization';
import type { TimetableWorkerData } from './timetableWorker';

/** An archive that needs more heap ends the worker, not the process. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 1536, maxYoungGenerationSizeMb: 24 };

/** Runs `parseTimetable` on a worker thread, so that requests are served meanwhile. */
export async function parseTimetableInWorker(
  archive: Buffer,
  region: RegionConfig,
  signal?: AbortSignal,
): Promise<Timetable> {
  const { port1: receivingPort, port2: resultPort } = new MessageChannel();
  // Transferring a copy takes half the memory of cloning the original.
  const archiveCopy = new Uint8Array(archive).buffer;
  const worker = new Worker(require.resolve('./timetableWorker'), {
    workerData: { archive: archiveCopy, region, resultPort } satisfies TimetableWorkerData,
    transferList: [archiveCopy, resultPort],
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    // The worker's memory is released before the result is deserialized.
    await once(worker, 'exit', { signal });
  } finally {
    await worker.terminate();
  }
  const result = receiveMessageOnPort(receivingPort);
  assert(result, 'The timetable worker exited without a result');
  return deserializeTimetable(result.message as Uint8Array);
}
