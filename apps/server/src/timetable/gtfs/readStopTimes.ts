import type { Mode } from '@departure-tracker/domain';

import { getItem } from '../../collections/getItem';
import type { GtfsArchive } from './GtfsArchive';
import { GtfsError } from './GtfsError';
import type { GtfsRow } from './GtfsRow';
import { MAX_STOPS_PER_TRIP } from './limits';
import type { GtfsStop } from './readStops';
import type { GtfsTrip, GtfsTrips } from './readTrips';
import { BLANK_TIME, type GtfsStopTime, StopTimeTable } from './StopTimeTable';

const REQUIRED_COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
const TIME_PATTERN = /^(?:[0-3]?\d|4[0-7]):[0-5]\d:[0-5]\d$/;
const MAX_STOP_SEQUENCE = 2 ** 31 - 1;
const MAX_EMPTY_TRIP_PERCENT = 10;
const ZERO_CODE = '0'.charCodeAt(0);

// stop_times.txt has millions of rows, so its fields are parsed without zod or substrings.

function parseTwoDigits(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO_CODE) * 10 + text.charCodeAt(index + 1) - ZERO_CODE;
}

function findTimeSeconds(row: GtfsRow, column: string): number | undefined {
  const text = row.findText(column);
  if (text === undefined) {
    return undefined;
  }
  if (!TIME_PATTERN.test(text)) {
    throw row.createError(column, 'must be a time from 00:00:00 to 47:59:59');
  }
  const time = text.padStart('HH:MM:SS'.length, '0');
  return parseTwoDigits(time, 0) * 3600 + parseTwoDigits(time, 3) * 60 + parseTwoDigits(time, 6);
}

/** Types 2 and 3 offer the service on request. */
function isServiceOffered(row: GtfsRow, column: 'pickup_type' | 'drop_off_type'): boolean {
  switch (row.findText(column) ?? '0') {
    case '0':
    case '2':
    case '3':
      return true;
    case '1':
      return false;
    default:
      throw row.createError(column, 'must be from 0 to 3');
  }
}

function parseStopTime(row: GtfsRow, stopsById: ReadonlyMap<string, GtfsStop>): GtfsStopTime {
  if (row.findText('start_pickup_drop_off_window') !== undefined) {
    const reason = 'describes on-demand service (GTFS-Flex), which is not supported';
    throw row.createError('start_pickup_drop_off_window', reason);
  }
  const stopSequence = Number(row.getText('stop_sequence'));
  if (!Number.isInteger(stopSequence) || stopSequence < 0 || stopSequence > MAX_STOP_SEQUENCE) {
    throw row.createError('stop_sequence', `must be an integer from 0 to ${MAX_STOP_SEQUENCE}`);
  }
  const arrivalSeconds = findTimeSeconds(row, 'arrival_time');
  const departureSeconds = findTimeSeconds(row, 'departure_time');
  return {
    lineNumber: row.lineNumber,
    stop: row.getReference('stop_id', stopsById, 'stops.txt'),
    stopSequence,
    arrivalSeconds: arrivalSeconds ?? departureSeconds ?? BLANK_TIME,
    departureSeconds: departureSeconds ?? arrivalSeconds ?? BLANK_TIME,
    canBoard: isServiceOffered(row, 'pickup_type'),
    canAlight: isServiceOffered(row, 'drop_off_type'),
  };
}

/** A few trips without rows are common. Many mean that the export was truncated. */
function validateCompleteness(stopCountsByTrip: Uint16Array): void {
  const tripCount = stopCountsByTrip.length;
  const emptyTripCount = stopCountsByTrip.filter((stopCount) => stopCount === 0).length;
  if (emptyTripCount > (tripCount * MAX_EMPTY_TRIP_PERCENT) / 100) {
    throw new GtfsError(
      `stop_times.txt has no rows for ${emptyTripCount} of ${tripCount} trips; ` +
        `the limit is ${MAX_EMPTY_TRIP_PERCENT}%`,
    );
  }
}

/** Reads stop_times.txt, and collects the stops at which each mode calls. */
export async function readStopTimes(
  archive: GtfsArchive,
  { tripsById, omittedTripIds }: GtfsTrips,
  stopsById: ReadonlyMap<string, GtfsStop>,
): Promise<{ stopTimeTable: StopTimeTable; stopsByMode: Record<Mode, Set<GtfsStop>> }> {
  const stopTimeTable = new StopTimeTable(tripsById.size, [...stopsById.values()]);
  const stopsByMode = { train: new Set<GtfsStop>(), bus: new Set<GtfsStop>() };
  const stopCountsByTrip = new Uint16Array(tripsById.size);
  let trip: GtfsTrip | undefined;
  await archive.readRows('stop_times.txt', REQUIRED_COLUMNS, (row) => {
    const tripId = row.getText('trip_id');
    // The rows of a trip are usually adjacent, and a comparison is cheaper than a lookup.
    if (trip?.id !== tripId) {
      if (omittedTripIds.has(tripId)) {
        return;
      }
      trip = row.getReference('trip_id', tripsById, 'trips.txt');
    }
    const stopCount = getItem(stopCountsByTrip, trip.index) + 1;
    if (stopCount > MAX_STOPS_PER_TRIP) {
      throw row.createError('trip_id', `must have at most ${MAX_STOPS_PER_TRIP} stops`);
    }
    stopCountsByTrip[trip.index] = stopCount;

    const stopTime = parseStopTime(row, stopsById);
    stopTimeTable.addStopTime(trip.index, stopTime);
    stopsByMode[trip.line.mode].add(stopTime.stop);
  });
  validateCompleteness(stopCountsByTrip);
  return { stopTimeTable, stopsByMode };
}
