import { text } from 'node:stream/consumers';

import { startLoopbackServer } from '../support/startLoopbackServer';

/**
 * Starts a loopback server with Google's OAuth endpoint at `/token` and FCM at any other path. Each
 * endpoint records its `requests`, and returns its queued `responses` before it answers with 200.
 */
export async function startFcmServer() {
  const oauth = {
    requests: [],
    responses: [],
    createBody: () => ({ access_token: `access-token-${oauth.requests.length}`, expires_in: 3599 }),
  };
  const fcm = {
    requests: [],
    responses: [],
    createBody: () => ({ name: `projects/example/messages/${fcm.requests.length}` }),
  };

  const server = await startLoopbackServer(async (request, response) => {
    const endpoint = request.url === '/token' ? oauth : fcm;
    endpoint.requests.push({
      path: request.url,
      headers: request.headers,
      body: await text(request),
    });
    const {
      status = 200,
      headers,
      body = endpoint.createBody(),
    } = endpoint.responses.shift() ?? {};
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  return { ...server, oauth, fcm };
}
