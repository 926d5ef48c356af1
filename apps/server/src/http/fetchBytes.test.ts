import { gzipSync } from 'node:zlib';

import { startLoopbackServer } from '../../test/support/startLoopbackServer';
import { fetchBytes } from './fetchBytes';

let server;
afterEach(() => server.close());

async function fetchLoopbackBytes(handleRequest, options = {}) {
  server = await startLoopbackServer(handleRequest);
  const { signal } = new AbortController();
  return fetchBytes(`${server.url}/feed?key=secret`, {
    signal,
    timeoutMs: 30_000,
    maxBytes: 1000,
    ...options,
  });
}

it('returns a body of exactly maxBytes', async () => {
  const { body } = await fetchLoopbackBytes((_request, response) => response.end('12345'), {
    maxBytes: 5,
  });

  expect(body.toString()).toBe('12345');
});

it('sends a descriptive User-Agent with the given headers', async () => {
  const echoHeaders = (request, response) => response.end(JSON.stringify(request.headers));

  const { body } = await fetchLoopbackBytes(echoHeaders, { headers: { 'if-none-match': '"v1"' } });

  expect(JSON.parse(body)).toMatchObject({
    'user-agent': expect.stringContaining('DepartureTracker'),
    'if-none-match': '"v1"',
  });
});

it('returns a 304 response', async () => {
  const { status } = await fetchLoopbackBytes((_request, response) =>
    response.writeHead(304).end(),
  );

  expect(status).toBe(304);
});

it('reports an error status without the query string', async () => {
  const error = await fetchLoopbackBytes((_request, response) =>
    response.writeHead(429).end(),
  ).catch((error) => error);

  expect(error).toMatchObject({ status: 429, message: `GET ${server.url}/feed returned HTTP 429` });
});

it('refuses a body over maxBytes before it ends', async () => {
  const result = fetchLoopbackBytes((_request, response) => response.write('123456'), {
    maxBytes: 5,
  });

  await expect(result).rejects.toThrow('the response exceeds the limit of 5 bytes');
});

it('applies maxBytes to the decompressed body', async () => {
  const sendCompressed = (_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100_000)));

  const result = fetchLoopbackBytes(sendCompressed, { maxBytes: 1000 });

  await expect(result).rejects.toThrow('the response exceeds the limit of 1000 bytes');
});

it.each([
  ['headers', (request) => request.resume()],
  ['rest of the body', (_request, response) => response.write('{')],
])('times out waiting for the %s', async (_part, handleRequest) => {
  const result = fetchLoopbackBytes(handleRequest, { timeoutMs: 100 });

  await expect(result).rejects.toThrow('/feed failed: timed out after 100 ms');
});

it('rejects a truncated body', async () => {
  const result = fetchLoopbackBytes((_request, response) =>
    response.write('{', () => response.destroy()),
  );

  await expect(result).rejects.toThrow('/feed failed: terminated');
});

it('rejects when the signal aborts', async () => {
  const controller = new AbortController();

  const result = fetchLoopbackBytes(() => controller.abort(), { signal: controller.signal });

  await expect(result).rejects.toThrow('aborted');
});
