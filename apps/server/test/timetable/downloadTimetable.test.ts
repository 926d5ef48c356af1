import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { downloadTimetable } from '../../src/timetable/downloadTimetable';
import { startLoopbackServer } from '../support/startLoopbackServer';

const { signal } = new AbortController();

describe('from a URL', () => {
  const validators = { etag: '"v1"', lastModified: 'Wed, 04 Nov 2026 12:00:00 GMT' };
  let server;

  afterEach(() => server.close());

  it('returns the archive with its validators', async () => {
    server = await startLoopbackServer((_, response) => {
      response.writeHead(200, { etag: validators.etag, 'last-modified': validators.lastModified });
      response.end('zip');
    });

    const download = await downloadTimetable(server.url, {}, signal);

    expect(download).toEqual({ archive: Buffer.from('zip'), validators });
  });

  it('sends the validators as a conditional request', async () => {
    let requestHeaders;
    server = await startLoopbackServer((request, response) => {
      requestHeaders = request.headers;
      response.end('zip');
    });

    await downloadTimetable(server.url, validators, signal);

    expect(requestHeaders).toMatchObject({
      'if-none-match': validators.etag,
      'if-modified-since': validators.lastModified,
    });
  });

  it('returns undefined for HTTP 304', async () => {
    server = await startLoopbackServer((_, response) => response.writeHead(304).end());

    expect(await downloadTimetable(server.url, validators, signal)).toBeUndefined();
  });
});

describe('from a file', () => {
  let directory;
  let path;

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'timetable-'));
    path = join(directory, 'gtfs.zip');
    await writeFile(path, 'zip');
  });

  afterEach(() => rm(directory, { recursive: true }));

  it('returns undefined while the file is unchanged', async () => {
    const { validators } = await downloadTimetable(path, {}, signal);

    expect(await downloadTimetable(path, validators, signal)).toBeUndefined();
  });

  it('returns the new content once the file is replaced', async () => {
    const { validators } = await downloadTimetable(path, {}, signal);
    await writeFile(path, 'new zip');

    const download = await downloadTimetable(path, validators, signal);

    expect(download.archive.toString()).toBe('new zip');
  });

  it('refuses a file over 320 MB', async () => {
    await truncate(path, 320_000_001);

    await expect(downloadTimetable(path, {}, signal)).rejects.toThrow(
      'has 320000001 bytes; the limit is 320000000',
    );
  });
});
