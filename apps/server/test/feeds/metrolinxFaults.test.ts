import { MINUTE_MS } from '@departure-tracker/domain';
import { inspect } from 'node:util';

import { createEnvelope, METROLINX_PATHS } from '../factories/metrolinxResponses';
import { API_KEY, useMetrolinxFeeds } from './useMetrolinxFeeds';

const metrolinx = useMetrolinxFeeds();

function createStatusListener(status) {
  return (request, response) => response.writeHead(status).end(request.url);
}

/** Makes the trip updates endpoint give `response`, and returns the error of one request. */
function fetchError(response) {
  metrolinx.server.setResponse(METROLINX_PATHS.tripUpdates, response);
  return metrolinx.fetchFeed('tripUpdates').catch((error) => error);
}

describe.each([
  ['a connection reset', (request) => request.socket.resetAndDestroy(), 'ECONNRESET'],
  [
    'a connection closed inside the body',
    (_request, response) =>
      response.writeHead(200, { 'content-length': 99 }).write('{', () => response.destroy()),
    'terminated',
  ],
  ['truncated JSON', (_request, response) => response.end('{"header": {'), 'not JSON'],
  ['HTML that quotes the key', (_request, response) => response.end(`<p>${API_KEY}`), 'not JSON'],
  [
    'a body over 8 MiB',
    (_request, response) => response.end(Buffer.alloc(8 * 1024 * 1024 + 1)),
    'exceeds the limit of 8388608 bytes',
  ],
  [
    'JSON of over 500,000 values',
    { header: {}, entity: Array(500_000).fill(0) },
    'exceeds the limit of 500000 JSON values',
  ],
  [
    'JSON nested 100,000 deep',
    (_request, response) => response.end('['.repeat(100_000) + ']'.repeat(100_000)),
    'Invalid FeedMessage',
  ],
  ['a feed without a header', { entity: [] }, 'Invalid FeedMessage: header'],
  ['HTTP 500', createStatusListener(500), 'returned HTTP 500'],
  [
    'an error envelope under HTTP 200',
    { Metadata: { ErrorCode: '403', ErrorMessage: `Unknown key ${API_KEY}` } },
    'returned ErrorCode 403',
  ],
])('%s', (_description, response, expectedMessage) => {
  it('fails with an error that states the cause', async () => {
    const error = await fetchError(response);

    expect(error.message).toContain(expectedMessage);
  });

  it('does not put the key in the error', async () => {
    const error = await fetchError(response);

    expect(inspect(error, { depth: null })).not.toContain(API_KEY);
  });
});

describe('a server that never answers', () => {
  it('fails after the 10-second timeout', async () => {
    const error = await fetchError((request) => request.resume());

    expect(error.message).toContain('timed out after 10000 ms');
  });
});

describe('a refused call', () => {
  it.each([
    ['HTTP 401', createStatusListener(401)],
    ['HTTP 429', createStatusListener(429)],
    ['ErrorCode 401', createEnvelope(0, {}, '401')],
    ['ErrorCode 403', createEnvelope(0, {}, '403')],
    ['ErrorCode 429', createEnvelope(0, {}, '429')],
  ])('with %s is not repeated within 5 minutes', async (_description, response) => {
    await fetchError(response);
    metrolinx.clock.advanceBy(5 * MINUTE_MS - 1);

    const error = await fetchError(response);

    expect(error.message).toContain('is paused until 2026-11-09T13:05:00');
    expect(metrolinx.server.requestedPaths).toHaveLength(1);
  });

  it('is repeated after 5 minutes', async () => {
    await fetchError(createStatusListener(429));
    metrolinx.clock.advanceBy(5 * MINUTE_MS);

    await fetchError(createStatusListener(429));

    expect(metrolinx.server.requestedPaths).toHaveLength(2);
  });

  it('with 429 pauses the other feeds too', async () => {
    await fetchError(createStatusListener(429));

    await expect(metrolinx.fetchFeed('alerts')).rejects.toThrow('is paused');
  });

  it('with 403 does not pause the other feeds', async () => {
    await fetchError(createStatusListener(403));

    await expect(metrolinx.fetchFeed('alerts')).resolves.toMatchObject({ entities: [] });
  });
});
