import { MINUTE_MS } from '@departure-tracker/domain';
import { readFile, stat } from 'node:fs/promises';

import type { CacheValidators, TimetableDownload } from '../feeds/FeedSource';
import { fetchBytes } from '../http/fetchBytes';
import { MAX_ARCHIVE_BYTES } from './gtfs/limits';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const HTTP_NOT_MODIFIED = 304;

async function fetchArchive(
  url: string,
  { etag, lastModified }: CacheValidators,
  signal: AbortSignal,
): Promise<TimetableDownload | undefined> {
  const { status, headers, body } = await fetchBytes(url, {
    signal,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxBytes: MAX_ARCHIVE_BYTES,
    headers: {
      ...(etag && { 'if-none-match': etag }),
      ...(lastModified && { 'if-modified-since': lastModified }),
    },
  });
  if (status === HTTP_NOT_MODIFIED) {
    return undefined;
  }
  return {
    archive: body,
    validators: {
      etag: headers.get('etag') ?? undefined,
      lastModified: headers.get('last-modified') ?? undefined,
    },
  };
}

/** Sets no `lastModified`, so that an administrator can replace the file with an older one. */
async function readArchive(
  path: string,
  validators: CacheValidators,
  signal: AbortSignal,
): Promise<TimetableDownload | undefined> {
  const { size, mtimeMs } = await stat(path);
  if (size > MAX_ARCHIVE_BYTES) {
    throw new Error(`${path} has ${size} bytes; the limit is ${MAX_ARCHIVE_BYTES}`);
  }
  const etag = `${size}-${mtimeMs}`;
  if (etag === validators.etag) {
    return undefined;
  }
  return { archive: await readFile(path, { signal }), validators: { etag } };
}

/** `gtfsUrl` is an HTTP URL or a file path. Resolves to undefined when the zip has not changed. */
export function downloadTimetable(
  gtfsUrl: string,
  validators: CacheValidators,
  signal: AbortSignal,
): Promise<TimetableDownload | undefined> {
  return /^https?:\/\//i.test(gtfsUrl)
    ? fetchArchive(gtfsUrl, validators, signal)
    : readArchive(gtfsUrl, validators, signal);
}
