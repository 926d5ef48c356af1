import type { InstallationRequest } from '@departure-tracker/domain';

import type { Database } from '../database/Database';
import { createFavouriteRow } from './createFavouriteRow';

export async function replaceFavourites(
  transaction: Database,
  installId: string,
  { favourites, prefs }: InstallationRequest,
): Promise<void> {
  const rows = favourites.map((favourite) =>
    createFavouriteRow(installId, favourite, prefs.leadMin),
  );

  await transaction.deleteFrom('favourites').where('installId', '=', installId).execute();
  if (rows.length > 0) {
    await transaction.insertInto('favourites').values(rows).execute();
  }
}
