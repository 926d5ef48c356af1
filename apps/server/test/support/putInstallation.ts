import { randomBytes, randomUUID } from 'node:crypto';

import { INSTALL_SECRET_BYTE_COUNT } from '@departure-tracker/domain';

import { createInstallationRequest } from '../factories/createInstallationRequest';
import { requestJson } from './requestJson';

/** Registers a new installation. `overrides` is the argument of `createInstallationRequest`. */
export function putInstallation(serverUrl: string, overrides = {}) {
  return requestJson(`${serverUrl}/installations/${randomUUID()}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${randomBytes(INSTALL_SECRET_BYTE_COUNT).toString('hex')}` },
    body: createInstallationRequest(overrides),
  });
}
