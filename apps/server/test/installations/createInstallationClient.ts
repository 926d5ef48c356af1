import { randomBytes, randomUUID } from 'node:crypto';

import { INSTALL_SECRET_BYTE_COUNT } from '@departure-tracker/domain';

import { createInstallationRequest } from '../factories/createInstallationRequest';

/** One phone's calls to the installation routes. Each resolves to `{status, body}`. */
export function createInstallationClient(
  serverUrl: string,
  {
    installId = randomUUID(),
    authorization = `Bearer ${randomBytes(INSTALL_SECRET_BYTE_COUNT).toString('hex')}`,
  } = {},
) {
  async function sendRequest(method, path, body = undefined) {
    const response = await fetch(`${serverUrl}/installations/${installId}${path}`, {
      method,
      headers: {
        ...(authorization && { authorization }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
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
