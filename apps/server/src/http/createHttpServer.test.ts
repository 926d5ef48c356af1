import { idSchema } from '@departure-tracker/domain';
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

import { createTestLogger } from '../../test/support/createTestLogger';
import { waitUntil } from '../../test/support/waitUntil';
import { createHttpServer } from './createHttpServer';
import { HttpError } from './HttpError';

const stopSchema = {
  params: z.object({ stopId: idSchema }),
  querystring: z.object({ limit: z.coerce.number().max(100, 'must be at most 100').optional() }),
};
const legsSchema = { body: z.object({ legs: z.array(z.object({ lineId: idSchema })) }) };

async function createServer(options = {}) {
  const { logger, logLines } = createTestLogger();
  const server = await createHttpServer({ logger, ...options });
  server.get('/stops/:stopId', { schema: stopSchema }, (request) => request.params);
  server.post('/legs', { schema: legsSchema }, (request) => request.body);
  return { server, logLines };
}

function readResponse(response) {
  return { statusCode: response.statusCode, ...response.json() };
}

describe('validation', () => {
  it('names an invalid query parameter and its value', async () => {
    const { server } = await createServer();

    const response = await server.inject('/stops/UN?limit=101');

    expect(readResponse(response)).toEqual({
      statusCode: 400,
      message: 'limit: must be at most 100; received 101',
    });
  });

  it('names the path of an invalid body field', async () => {
    const { server } = await createServer();

    const response = await server
      .inject()
      .post('/legs')
      .body({ legs: [{ lineId: 'LW' }, {}] });

    expect(response.json().message).toMatch(/^legs\[1\]\.lineId: /);
  });

  it('accepts a path parameter of 128 percent-encoded characters', async () => {
    const { server } = await createServer();
    const stopId = '駅'.repeat(128);

    const response = await server.inject(`/stops/${encodeURIComponent(stopId)}`);

    expect(response.json()).toEqual({ stopId });
  });

  it('names a path parameter of 129 characters', async () => {
    const { server } = await createServer();

    const response = await server.inject(`/stops/${'a'.repeat(129)}`);

    expect(response.json().message).toMatch(/^stopId: .*128/);
  });

  it('returns 400 for invalid percent-encoding', async () => {
    const { server } = await createServer();

    const response = await server.inject('/stops/%E0%A4');

    expect(response.statusCode).toBe(400);
  });
});

describe('limits', () => {
  function sendForwardedRequest(server, address) {
    return server.inject({ url: '/stops/UN', headers: { 'x-forwarded-for': address } });
  }

  it('returns 413 for a body over 64 KiB', async () => {
    const { server } = await createServer();

    const response = await server
      .inject()
      .post('/legs')
      .body({ text: 'a'.repeat(64 * 1024) });

    expect(response.statusCode).toBe(413);
  });

  it('does not decompress a request body', async () => {
    const { server } = await createServer();
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

    const response = await server
      .inject()
      .post('/legs')
      .headers(headers)
      .body(gzipSync('{"legs":[]}'));

    expect(response.statusCode).toBe(400);
  });

  it('allows 10 s for the headers and 15 s for the whole request', async () => {
    const { server } = await createServer();

    const { headersTimeout, requestTimeout } = server.server;

    expect([headersTimeout, requestTimeout]).toEqual([10_000, 15_000]);
  });

  it('returns 429 with Retry-After beyond rateLimitPerMinute', async () => {
    const { server } = await createServer({ rateLimitPerMinute: 1 });
    await server.inject('/stops/UN');

    const response = await server.inject('/stops/UN');

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.any(String) },
    });
  });

  it('limits each client of a trusted proxy separately', async () => {
    const { server } = await createServer({ rateLimitPerMinute: 1, trustProxy: 'loopback' });
    await sendForwardedRequest(server, '192.0.2.1');

    const response = await sendForwardedRequest(server, '192.0.2.2');

    expect(response.statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For without trustProxy', async () => {
    const { server } = await createServer({ rateLimitPerMinute: 1 });
    await sendForwardedRequest(server, '192.0.2.1');

    const response = await sendForwardedRequest(server, '192.0.2.2');

    expect(response.statusCode).toBe(429);
  });
});

describe('errors', () => {
  it('returns the status and message of an HttpError', async () => {
    const { server } = await createServer();
    server.get('/fault', () => Promise.reject(new HttpError(503, 'No timetable')));

    const response = await server.inject('/fault');

    expect(readResponse(response)).toEqual({ statusCode: 503, message: 'No timetable' });
  });

  it('hides the message of an unexpected error', async () => {
    const { server } = await createServer();
    server.get('/fault', () => Promise.reject(new Error('column "x" does not exist')));

    const response = await server.inject('/fault');

    expect(readResponse(response)).toEqual({ statusCode: 500, message: 'Internal server error' });
  });

  it('logs an unexpected error with its route', async () => {
    const { server, logLines } = await createServer();
    server.get('/fault', () => Promise.reject(new Error('column "x" does not exist')));

    await server.inject('/fault');

    expect(logLines[0]).toMatchObject({
      route: '/fault',
      err: { message: 'column "x" does not exist' },
    });
  });
});

describe('logging', () => {
  it('logs the route template of a request', async () => {
    const { server, logLines } = await createServer();

    await server.inject('/stops/UN');

    expect(logLines).toMatchObject([{ method: 'GET', route: '/stops/:stopId', statusCode: 200 }]);
  });

  it.each([
    '/stops/private?lat=private',
    '/stops/UN?limit=private',
    '/private',
    '/stops/private%E0',
  ])('logs no parameter, header or client address for %s', async (url) => {
    const { server, logLines } = await createServer();

    await server.inject({ url, remoteAddress: '192.0.2.1', headers: { authorization: 'private' } });

    expect(JSON.stringify(logLines)).not.toMatch(/private|192\.0\.2\.1/);
  });
});

describe('responses', () => {
  it('compresses JSON over 1 KiB', async () => {
    const { server } = await createServer();
    const body = { legs: Array(100).fill({ lineId: 'LW' }) };

    const response = await server
      .inject()
      .post('/legs')
      .headers({ 'accept-encoding': 'gzip' })
      .body(body);

    expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual(body);
  });

  it.each(['/stops/UN', '/unknown'])('forbids caching of %s', async (url) => {
    const { server } = await createServer();

    const response = await server.inject(url);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it("keeps a route's own Cache-Control", async () => {
    const { server } = await createServer();
    server.get('/network', (_request, reply) => reply.header('cache-control', 'no-cache').send());

    const response = await server.inject('/network');

    expect(response.headers['cache-control']).toBe('no-cache');
  });

  it('forbids content type sniffing', async () => {
    const { server } = await createServer();

    const response = await server.inject('/stops/UN');

    expect(response.headers['x-content-type-options']).toBe('nosniff');
  });

  it('describes the parameters of a route at /openapi.json', async () => {
    const { server } = await createServer();

    const response = await server.inject('/openapi.json');

    expect(response.json().paths['/stops/{stopId}'].get.parameters).toMatchObject([
      { in: 'query', name: 'limit', schema: { maximum: 100 } },
      { in: 'path', name: 'stopId', schema: { maxLength: 128 } },
    ]);
  });

  it('completes a request that is in flight when the server closes', async () => {
    const { server } = await createServer();
    let closePromise;
    server.get('/slow', async () => {
      closePromise = server.close();
      await waitUntil(() => !server.server.listening);
      return 'complete';
    });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });

    const response = await fetch(`${url}/slow`);
    await closePromise;

    expect(await response.text()).toBe('complete');
  });
});
