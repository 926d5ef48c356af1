import { SECOND_MS } from '@departure-tracker/domain';
import { JWT } from 'google-auth-library';

import type { ServiceAccount } from './parseServiceAccount';

const TOKEN_TIMEOUT_MS = 5 * SECOND_MS;

/** Creates the client that obtains, caches and renews FCM's one-hour access token. */
export function createAuthClient(serviceAccount: ServiceAccount): JWT {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      // The library ignores the key file's token_uri and has no option for that URL.
      fetchImplementation: (_url, request) => fetch(serviceAccount.token_uri, request),
      timeout: TOKEN_TIMEOUT_MS,
      // The outbox does the retrying.
      retryConfig: { retry: 0 },
    },
  });
}
