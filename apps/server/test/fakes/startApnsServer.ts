import { once } from 'node:events';
import { createServer } from 'node:http2';

/** Answers a request as APNs does: 200 has no body, and an error has `{reason, timestamp?}`. */
export function sendApnsResponse(stream, status, errorBody?) {
  stream.respond({ ':status': status });
  stream.end(JSON.stringify(errorBody));
}

/**
 * Starts a cleartext HTTP/2 server on loopback that records APNs requests. It accepts each push,
 * unless `handleRequest(stream)` is given.
 */
export async function startApnsServer({
  handleRequest = (stream) => sendApnsResponse(stream, 200),
  maxConcurrentStreams = 1000,
} = {}) {
  const requests = [];
  const sessions = [];
  const server = createServer({ settings: { maxConcurrentStreams } });
  server.on('session', (session) => sessions.push(session));
  server.on('stream', (stream, headers) => {
    let body = '';
    stream.on('error', () => stream.destroy());
    stream.setEncoding('utf8').on('data', (chunk) => (body += chunk));
    stream.on('end', () => {
      // A stream that the client cancelled also ends.
      if (!stream.closed) {
        const token = headers[':path'].replace('/3/device/', '');
        requests.push({ token, headers, payload: JSON.parse(body) });
        handleRequest(stream);
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    sessions.forEach((session) => session.destroy());
    server.close();
    await once(server, 'close');
  }

  return { url: `http://127.0.0.1:${server.address().port}`, requests, sessions, close };
}
