import { z } from 'zod';

import type { GtfsArchive } from './GtfsArchive';
import { GtfsError } from './GtfsError';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().refine(isTimeZone, 'must be an IANA time zone');

/** Reads the time zone in which every time of the archive is given. */
export async function readTimeZone(archive: GtfsArchive): Promise<string> {
  let timeZone: string | undefined;
  await archive.readRows('agency.txt', ['agency_timezone'], (row) => {
    timeZone ??= row.getValue('agency_timezone', timeZoneSchema);
    if (row.getText('agency_timezone') !== timeZone) {
      throw row.createError('agency_timezone', `must be ${timeZone} for every agency`);
    }
  });
  if (timeZone === undefined) {
    throw new GtfsError('agency.txt has no rows');
  }
  return timeZone;
}
