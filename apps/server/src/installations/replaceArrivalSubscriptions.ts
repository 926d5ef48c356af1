import type { InstallationRequest } from '@departure-tracker/domain';

import type { Database } from '../database/Database';

export async function replaceArrivalSubscriptions(
  transaction: Database,
  installId: string,
  { arrivalSubscriptions, prefs }: InstallationRequest,
): Promise<void> {
  const rows = arrivalSubscriptions.map((subscription) => ({
    installId,
    subscriptionId: subscription.id,
    journeyReference: JSON.stringify(subscription.journeyReference),
    schedArr: new Date(subscription.schedArr),
    leadMin: prefs.leadMin,
    reminderLeadMin: subscription.leadMin,
  }));

  await transaction.deleteFrom('arrivalSubscriptions').where('installId', '=', installId).execute();
  if (rows.length > 0) {
    await transaction.insertInto('arrivalSubscriptions').values(rows).execute();
  }
}
