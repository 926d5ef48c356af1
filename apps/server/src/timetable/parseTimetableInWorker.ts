import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { RegionConfig } from '../region/RegionConfig';
import type { Timetable } from './Timetable';
import { deserializeTimetable } from './timetableSerialization';
import type { TimetableWorkerData } from './timetableWorker';

/** An archive that needs more heap ends the worker, not the process. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 1536, maxYoungGenerationSizeMb: 24 };

async function runWorker(
  workerData: TimetableWorkerData,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  // Node 20 applies tsx to a worker's `require` calls, but not to its entry file.
  const worker = new Worker(`require(${JSON.stringify(require.resolve('./timetableWorker'))})`, {
    eval: true,
    workerData,
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    const [bytes] = (await once(worker, 'message', { signal })) as [Uint8Array];
    return bytes;
  } finally {
    await worker.terminate();
  }
}

/** Runs `parseTimetable` on a worker thread, so that requests are served meanwhile. */
export async function parseTimetableInWorker(
  archive: Buffer,
  region: RegionConfig,
  signal?: AbortSignal,
): Promise<Timetable> {
  return deserializeTimetable(await runWorker({ archive, region }, signal));
}
