import { idSchema, type Line } from '@departure-tracker/domain';

import { getOrInsert } from '../../collections/getOrInsert';
import type { ServiceCalendar } from '../ServiceCalendar';
import type { GtfsArchive } from './GtfsArchive';
import { nameSchema } from './nameSchema';

export interface GtfsTrip {
  /** Counts the rows of trips.txt from 0. */
  index: number;
  id: string;
  line: Line;
  calendar: ServiceCalendar;
  shortName: string | undefined;
  headsign: string | undefined;
  blockId: string | undefined;
}

/** Reads trips.txt by `trip_id`. */
export async function readTrips(
  archive: GtfsArchive,
  linesByRouteId: ReadonlyMap<string, Line>,
  calendarsByServiceId: ReadonlyMap<string, ServiceCalendar>,
): Promise<Map<string, GtfsTrip>> {
  if (archive.hasFile('frequencies.txt')) {
    // Ignoring the file would show each repeating trip once, at the wrong time.
    await archive.readRows('frequencies.txt', ['trip_id'], (row) => {
      throw row.createError('trip_id', 'is a frequency-based trip, which is not supported');
    });
  }

  const tripsById = new Map<string, GtfsTrip>();
  // Thousands of trips share each headsign, which is parsed and stored once.
  const headsignsByText = new Map<string | undefined, string | undefined>();
  await archive.readRows('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.getUniqueId('trip_id', tripsById);
    tripsById.set(id, {
      index: tripsById.size,
      id,
      line: row.getReference('route_id', linesByRouteId, 'routes.txt'),
      calendar: row.getReference(
        'service_id',
        calendarsByServiceId,
        'calendar.txt or calendar_dates.txt',
      ),
      shortName: row.findValue('trip_short_name', idSchema),
      headsign: getOrInsert(headsignsByText, row.findText('trip_headsign'), () =>
        row.findValue('trip_headsign', nameSchema),
      ),
      blockId: row.findText('block_id'),
    });
  });
  return tripsById;
}
