import { createHash } from 'node:crypto';

const VERSION_LENGTH = 16;

export function getTimetableVersion(archive: Buffer): string {
  return createHash('sha256').update(archive).digest('hex').slice(0, VERSION_LENGTH);
}
