import {
  addDays,
  formatServiceTime,
  getLocalDate,
  parseServiceTime,
} from '@departure-tracker/domain';
import assert from 'node:assert';

import { getItem } from '../../src/collections/getItem';
import { DAY_COLUMNS } from '../../src/timetable/gtfs/readCalendars';
import sampleNetwork from './sampleNetwork.json';
import { type GtfsTable, zipGtfsFiles } from './zipGtfsFiles';

const PAST_DAY_COUNT = 31;
const FUTURE_DAY_COUNT = 45;
const MINUTES_PER_DAY = 24 * 60;
const SERVICE_ID = 'daily';

/** One vehicle runs to the hub and out again. This repeats every `headwayMin` for 24 hours. */
type Block = (typeof sampleNetwork.blocks)[number];
type Direction = 'inbound' | 'outbound';

interface TripRows {
  trip: GtfsTable[number];
  stopTimes: GtfsTable;
}

/** Parses "UN 0, EX 7" into the order of travel, with minutes from the first stop. */
function parseStops(
  minutesFromHub: string,
  direction: Direction,
): { stopId: string; offsetMin: number }[] {
  const stops = minutesFromHub.split(', ').map((stopText) => {
    const [stopId = '', offsetMin] = stopText.split(' ');
    return { stopId, offsetMin: Number(offsetMin) };
  });
  const durationMin = getItem(stops, stops.length - 1).offsetMin;
  return direction === 'outbound'
    ? stops
    : stops.map((stop) => ({ ...stop, offsetMin: durationMin - stop.offsetMin })).reverse();
}

function createTripRows(block: Block, direction: Direction, repetitionIndex: number): TripRows {
  const { patternId, firstDeparture, firstTripNumber } = block[direction];
  const pattern = sampleNetwork.patterns.find(({ id }) => id === patternId);
  assert(pattern, `patternId must be defined in patterns; received ${patternId}`);
  const stops = parseStops(pattern.minutesFromHub, direction);
  const lastStop = sampleNetwork.stops.find(({ id }) => id === stops.at(-1)?.stopId);
  assert(lastStop, `Each stop of pattern ${patternId} must be defined in stops`);

  // The two directions of a line alternate, as even and odd numbers.
  const tripNumber = firstTripNumber + 2 * repetitionIndex;
  const tripId = `${pattern.lineId}-${tripNumber}`;
  const startSeconds = parseServiceTime(firstDeparture) + repetitionIndex * block.headwayMin * 60;
  return {
    trip: {
      route_id: pattern.lineId,
      service_id: SERVICE_ID,
      trip_id: tripId,
      trip_short_name: tripNumber,
      trip_headsign: `${pattern.id} - ${lastStop.name}`,
      block_id: `${block.id}-${repetitionIndex}`,
    },
    stopTimes: stops.map(({ stopId, offsetMin }, stopIndex) => {
      const time = `${formatServiceTime(startSeconds + offsetMin * 60)}:00`;
      return {
        trip_id: tripId,
        arrival_time: time,
        departure_time: time,
        stop_id: stopId,
        stop_sequence: stopIndex + 1,
      };
    }),
  };
}

function expandBlock(block: Block): TripRows[] {
  return Array.from({ length: MINUTES_PER_DAY / block.headwayMin }, (_, repetitionIndex) => [
    createTripRows(block, 'inbound', repetitionIndex),
    createTripRows(block, 'outbound', repetitionIndex),
  ]).flat();
}

/** Expands the sample network to a GTFS zip with daily service before and after `nowMs`. */
export function createSampleArchive(nowMs: number): Buffer {
  const { timeZone, stops, lines, blocks } = sampleNetwork;
  const today = getLocalDate(nowMs, timeZone);
  const tripRows = blocks.flatMap(expandBlock);
  return zipGtfsFiles({
    'agency.txt': [{ agency_name: 'Sample network', agency_timezone: timeZone }],
    'stops.txt': stops.map(({ id, name, lat, lon }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
    })),
    'routes.txt': lines.map(({ id, name, routeType, colour }) => ({
      route_id: id,
      route_long_name: name,
      route_type: routeType,
      route_color: colour,
    })),
    'calendar.txt': [
      {
        service_id: SERVICE_ID,
        ...Object.fromEntries(DAY_COLUMNS.map((column) => [column, 1])),
        start_date: addDays(today, -PAST_DAY_COUNT).replaceAll('-', ''),
        end_date: addDays(today, FUTURE_DAY_COUNT).replaceAll('-', ''),
      },
    ],
    'trips.txt': tripRows.map(({ trip }) => trip),
    'stop_times.txt': tripRows.flatMap(({ stopTimes }) => stopTimes),
  });
}
