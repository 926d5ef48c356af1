import { randomUUID } from 'node:crypto';

/** Inserts an installation without favourites and returns its installId. Tokens must be unique. */
export async function insertInstallation(database, overrides = {}) {
  const row = {
    installId: randomUUID(),
    secretHash: Buffer.alloc(32),
    revision: 1,
    contentHash: Buffer.alloc(32),
    notificationsOn: true,
    guaranteeAlertsOn: true,
    pushToken: 'token-1',
    pushPlatform: 'ios',
    pushTokenRegisteredAt: new Date('2026-11-01T12:00:00Z'),
    lastSeenAt: new Date('2026-11-01T12:00:00Z'),
    ...overrides,
  };
  await database.insertInto('installations').values(row).execute();
  return row.installId;
}
