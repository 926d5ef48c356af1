import { INSTALL_SECRET_BYTE_COUNT } from '@departure-tracker/domain';
import { randomBytes, randomUUID } from 'node:crypto';

import { createInstallationRequest } from '../factories/createInstallationRequest';
import { requestJson } from '../support/requestJson';

/** One phone's calls to the installation routes. Each resolves to `{status, body}`. */
export function createInstallationClient(
  serverUrl: string,
  {
    installId = randomUUID(),
    authorization = `Bearer ${randomBytes(INSTALL_SECRET_BYTE_COUNT).toString('hex')}`,
  } = {},
) {
  function sendRequest(method, path, body = undefined) {
    const headers = authorization ? { authorization } : {};
    return requestJson(`${serverUrl}/installations/${installId}${path}`, { method, headers, body });
  }

  return {
    installId,
    authorization,
    /** `overrides` is the argument of `createInstallationRequest`. */
    putInstallation: (overrides = {}) =>
      sendRequest('PUT', '', createInstallationRequest(overrides)),
    deleteInstallation: () => sendRequest('DELETE', ''),
    fetchNotifications: () => sendRequest('GET', '/notifications'),
  };
}
