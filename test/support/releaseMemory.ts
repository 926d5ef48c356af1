import { Session } from 'node:inspector/promises';

/**
 * V8 keeps the modules of each finished test file, about 120 MB, through ordinary garbage
 * collections. A worker then needs over 500 ms to exit, which Jest reports as a leak. The
 * inspector's collection frees them.
 */
export async function releaseMemory() {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  session.disconnect();
}
