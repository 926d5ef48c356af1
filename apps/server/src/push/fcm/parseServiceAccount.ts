import { z } from 'zod';

import { describeIssues } from '../../http/describeIssues';
import { parseJsonOrUndefined } from '../parseJsonOrUndefined';
import { parsePrivateKey } from '../parsePrivateKey';

const serviceAccountSchema = z.object(
  {
    project_id: z.string().min(1),
    client_email: z.string().min(1),
    private_key: z.string(),
    token_uri: z.url({ protocol: /^https?$/ }),
  },
  'must be a JSON object',
);
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

/** Reads a Google service account key file. No error quotes the file, which holds a secret. */
export function parseServiceAccount(serviceAccountJson: string): ServiceAccount {
  const { data, error } = serviceAccountSchema.safeParse(parseJsonOrUndefined(serviceAccountJson));
  if (error) {
    throw new Error(describeIssues(error, 'service account'));
  }
  if (parsePrivateKey(data.private_key, 'private_key').asymmetricKeyType !== 'rsa') {
    throw new Error('private_key must be an RSA key');
  }
  return data;
}
