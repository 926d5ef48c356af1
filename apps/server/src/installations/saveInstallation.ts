import type { InstallationRequest } from '@departure-tracker/domain';
import { hash } from 'node:crypto';

import { acquireAdvisoryLock } from '../database/acquireAdvisoryLock';
import type { Database } from '../database/Database';
import type { Credentials } from './Credentials';
import { lockInstallation } from './lockInstallation';
import { replaceArrivalSubscriptions } from './replaceArrivalSubscriptions';
import { replaceFavourites } from './replaceFavourites';

type SaveResult =
  { outcome: 'saved' } | { outcome: 'outdated'; storedRevision: number } | { outcome: 'deleted' };

/** Takes `pushToken` from any other installation, such as the one before a reinstall. */
async function releasePushToken(
  transaction: Database,
  pushToken: string,
  claimingInstallId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, 'pushToken', pushToken);
  // Both rows are locked in id order, or two installations that swap tokens could deadlock.
  await transaction
    .selectFrom('installations')
    .select('installId')
    .where((eb) => eb('installId', '=', claimingInstallId).or('pushToken', '=', pushToken))
    .orderBy('installId')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .updateTable('installations')
    .set({ pushToken: null, pushTokenRegisteredAt: null })
    .where('pushToken', '=', pushToken)
    .where('installId', '!=', claimingInstallId)
    .execute();
}

/** Replaces all that is stored for the installation. The first call registers its secret. */
export function saveInstallation(
  database: Database,
  credentials: Credentials,
  request: InstallationRequest,
  nowMs: number,
): Promise<SaveResult> {
  const { installId } = credentials;
  const { revision, ...content } = request;
  const { notificationsOn, guaranteeAlertsOn, pushToken, pushPlatform } = request.prefs;
  const contentHash = hash('sha256', JSON.stringify(content), 'buffer');

  return database.transaction().execute(async (transaction) => {
    const stored = await lockInstallation(transaction, credentials);
    if (stored.state === 'deleted') {
      return { outcome: 'deleted' };
    }
    if (stored.state === 'registered' && revision < stored.revision) {
      return { outcome: 'outdated', storedRevision: stored.revision };
    }

    if (pushToken) {
      await releasePushToken(transaction, pushToken, installId);
    }
    const columns = {
      revision,
      contentHash,
      notificationsOn,
      guaranteeAlertsOn,
      pushToken,
      pushPlatform,
      pushTokenRegisteredAt: pushToken ? new Date(nowMs) : null,
      lastSeenAt: new Date(nowMs),
    };
    await transaction
      .insertInto('installations')
      .values({ ...credentials, ...columns })
      .onConflict((conflict) => conflict.column('installId').doUpdateSet(columns))
      .execute();

    // A rewritten favourite is evaluated again, which a mere launch of the app must not cause.
    const isUnchanged =
      stored.state === 'registered' &&
      stored.contentHash.equals(contentHash) &&
      stored.pushToken === pushToken;
    if (!isUnchanged) {
      await replaceFavourites(transaction, installId, request);
      await replaceArrivalSubscriptions(transaction, installId, request);
    }
    return { outcome: 'saved' };
  });
}
