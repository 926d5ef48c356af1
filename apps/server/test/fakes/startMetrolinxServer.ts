import {
  createEnvelope,
  createFeedMessageJson,
  METROLINX_PATHS,
} from '../factories/metrolinxResponses';
import { startLoopbackServer } from '../support/startLoopbackServer';

const BASE_PATH = '/OpenDataAPI/api/V1/';

/**
 * Starts a loopback server that speaks the Metrolinx API. Each endpoint is empty until
 * `setResponse` gives it a JSON value or a Node.js request listener.
 */
export async function startMetrolinxServer({ apiKey, clock }) {
  const responsesByPath = new Map();
  const requestedPaths = [];

  function getResponse(path, requestKey) {
    const nowMs = clock.getNowMs();
    if (requestKey !== apiKey) {
      return createEnvelope(nowMs, {}, '401');
    }
    const emptyResponse =
      path === METROLINX_PATHS.tripUpdates
        ? createFeedMessageJson(nowMs)
        : createEnvelope(nowMs, {}, '204');
    return responsesByPath.get(path) ?? emptyResponse;
  }

  const { url, close } = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    const path = pathname.replace(BASE_PATH, '');
    requestedPaths.push(path);
    const jsonOrListener = getResponse(path, searchParams.get('key'));
    if (typeof jsonOrListener === 'function') {
      jsonOrListener(request, response);
    } else {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(jsonOrListener));
    }
  });

  function setResponse(path, jsonOrListener) {
    responsesByPath.set(path, jsonOrListener);
  }

  return { url: url + BASE_PATH, requestedPaths, setResponse, close };
}
