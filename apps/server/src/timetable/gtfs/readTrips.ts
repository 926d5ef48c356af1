import { idSchema, type Line } from '@departure-tracker/domain';

import { getOrInsert } from '../../collections/getOrInsert';
import type { ServiceCalendar } from '../ServiceCalendar';
import type { GtfsArchive } from './GtfsArchive';
import { nameSchema } from './nameSchema';
import type { GtfsRoutes } from './readLines';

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

export interface GtfsTrips {
  tripsById: Map<string, GtfsTrip>;
  /** The trips of omitted routes. */
  omittedTripIds: Set<string>;
}

/** Ignoring frequencies.txt would show each repeating trip once, at the wrong time. */
async function refuseFrequencies(
  archive: GtfsArchive,
  omittedTripIds: ReadonlySet<string>,
): Promise<void> {
  if (archive.hasFile('frequencies.txt')) {
    await archive.readRows('frequencies.txt', ['trip_id'], (row) => {
      if (!omittedTripIds.has(row.getText('trip_id'))) {
        throw row.createError('trip_id', 'is a frequency-based trip, which is not supported');
      }
    });
  }
}

/** Reads trips.txt by `trip_id`. */
export async function readTrips(
  archive: GtfsArchive,
  { linesByRouteId, omittedRouteIds }: GtfsRoutes,
  calendarsByServiceId: ReadonlyMap<string, ServiceCalendar>,
): Promise<GtfsTrips> {
  const tripsById = new Map<string, GtfsTrip>();
  const omittedTripIds = new Set<string>();
  // Thousands of trips share each headsign, which is parsed and stored once.
  const headsignsByText = new Map<string | undefined, string | undefined>();
  await archive.readRows('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const id = row.getUniqueId('trip_id', tripsById);
    if (omittedRouteIds.has(row.getText('route_id'))) {
      omittedTripIds.add(id);
      return;
    }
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
  await refuseFrequencies(archive, omittedTripIds);
  return { tripsById, omittedTripIds };
}
