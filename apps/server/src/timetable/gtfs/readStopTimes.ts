import type { Mode } from '@departure-tracker/domain';

import { getItem } from '../getItem';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import { MAX_STOPS_PER_TRIP } from './limits';
import type { GtfsStop } from './readStops';
import type { GtfsTrip } from './readTrips';
import { BLANK_TIME, type GtfsStopTime, StopTimeTable } from './StopTimeTable';

const REQUIRED_COLUMNS = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
const TIME_PATTERN = /^([0-3]?\d|4[0-7]):([0-5]\d):([0-5]\d)$/;
const STOP_SEQUENCE_PATTERN = /^\d{1,9}$/;

// This file has millions of rows, so its fields are checked without zod.

function findTimeSeconds(row: GtfsRow, column: string): number | undefined {
  const text = row.findText(column);
  if (text === undefined) {
    return undefined;
  }
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    throw row.createError(column, 'must be a time from 00:00:00 to 47:59:59');
  }
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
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
  const stopSequence = row.getText('stop_sequence');
  if (!STOP_SEQUENCE_PATTERN.test(stopSequence)) {
    throw row.createError('stop_sequence', 'must be an integer from 0 to 999999999');
  }
  const arrivalSeconds = findTimeSeconds(row, 'arrival_time');
  const departureSeconds = findTimeSeconds(row, 'departure_time');
  return {
    lineNumber: row.lineNumber,
    stop: row.getReference('stop_id', stopsById, 'stops.txt'),
    stopSequence: Number(stopSequence),
    arrivalSeconds: arrivalSeconds ?? departureSeconds ?? BLANK_TIME,
    departureSeconds: departureSeconds ?? arrivalSeconds ?? BLANK_TIME,
    canBoard: isServiceOffered(row, 'pickup_type'),
    canAlight: isServiceOffered(row, 'drop_off_type'),
  };
}

/** Reads stop_times.txt, and collects the stops at which each mode calls. */
export async function readStopTimes(
  archive: GtfsArchive,
  tripsById: ReadonlyMap<string, GtfsTrip>,
  stopsById: ReadonlyMap<string, GtfsStop>,
): Promise<{ stopTimeTable: StopTimeTable; stopsByMode: Record<Mode, Set<GtfsStop>> }> {
  const stopTimeTable = new StopTimeTable(tripsById.size, [...stopsById.values()]);
  const stopsByMode = { train: new Set<GtfsStop>(), bus: new Set<GtfsStop>() };
  const stopCountsByTrip = new Uint16Array(tripsById.size);
  await archive.readRows('stop_times.txt', REQUIRED_COLUMNS, (row) => {
    const trip = row.getReference('trip_id', tripsById, 'trips.txt');
    const stopCount = getItem(stopCountsByTrip, trip.index) + 1;
    if (stopCount > MAX_STOPS_PER_TRIP) {
      throw row.createError('trip_id', `must have at most ${MAX_STOPS_PER_TRIP} stops`);
    }
    stopCountsByTrip[trip.index] = stopCount;

    const stopTime = parseStopTime(row, stopsById);
    stopTimeTable.addStopTime(trip.index, stopTime);
    stopsByMode[trip.line.mode].add(stopTime.stop);
  });
  return { stopTimeTable, stopsByMode };
}
