import type { Favourite } from '@departure-tracker/domain';
import type { Insertable } from 'kysely';
import { hash } from 'node:crypto';

import type { InstallationTables } from './InstallationTables';

export function createFavouriteRow(
  installId: string,
  favourite: Favourite,
  leadMin: number,
): Insertable<InstallationTables['favourites']> {
  const { originId, destId, schedDepTime, legs } = favourite;
  const trip = JSON.stringify({ originId, destId, schedDepTime, legs });
  return {
    installId,
    favouriteId: favourite.id,
    tripKey: hash('sha256', trip, 'base64url'),
    trip,
    daysOfWeek: favourite.daysOfWeek,
    alertsOn: favourite.alertsOn,
    leadMin,
    accessTimeMin: favourite.accessTimeMin,
    departureReminderOn: favourite.departureReminderOn,
    platformChangeOn: favourite.platformChangeOn,
  };
}
