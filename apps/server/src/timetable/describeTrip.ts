import type { GtfsTrip } from './gtfs/readTrips';
import type { Trip } from './Timetable';

/** GO's `trip_id` is the service date, the line code and the trip number: `20260717-LW-1026`. */
const DATED_TRIP_ID = /^\d{8}-[^-]+-(?<tripNumber>[^-]+)$/;
/** What follows the line id in `LW - Aldershot GO` or `41A - Square One`. */
const HEADSIGN_AFTER_LINE_ID = /^(?<branchLetter>[A-Z]?) [-–] (?<destination>.+)$/;

/** Derives the labels that riders see. `lastStopName` replaces a blank `trip_headsign`. */
export function describeTrip(
  trip: Pick<GtfsTrip, 'id' | 'line' | 'shortName' | 'headsign'>,
  lastStopName: string,
): Pick<Trip, 'tripNumber' | 'branch' | 'headsign'> {
  const { id, line, shortName, headsign = lastStopName } = trip;
  const headsignParts = headsign.startsWith(line.id)
    ? HEADSIGN_AFTER_LINE_ID.exec(headsign.slice(line.id.length))?.groups
    : undefined;
  return {
    tripNumber: shortName ?? DATED_TRIP_ID.exec(id)?.groups?.tripNumber ?? id,
    branch: headsignParts?.branchLetter ? line.id + headsignParts.branchLetter : null,
    headsign: headsignParts?.destination ?? headsign,
  };
}
