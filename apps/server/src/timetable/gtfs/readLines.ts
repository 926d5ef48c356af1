import { idSchema, type Line, type Mode } from '@departure-tracker/domain';
import { z } from 'zod';

import type { RegionConfig } from '../../region/RegionConfig';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';

/** The basic route types, then the extended ones. */
const ROUTE_TYPE_RANGES: readonly { min: number; max: number; mode: Mode }[] = [
  { min: 0, max: 2, mode: 'train' }, // Tram, metro, rail
  { min: 3, max: 3, mode: 'bus' },
  { min: 5, max: 5, mode: 'train' }, // Cable tram
  { min: 7, max: 7, mode: 'train' }, // Funicular
  { min: 11, max: 11, mode: 'bus' }, // Trolleybus
  { min: 12, max: 12, mode: 'train' }, // Monorail
  { min: 100, max: 199, mode: 'train' },
  { min: 200, max: 299, mode: 'bus' }, // Coach
  { min: 300, max: 699, mode: 'train' }, // Suburban and urban railway, metro
  { min: 700, max: 899, mode: 'bus' }, // Bus, trolleybus
  { min: 900, max: 999, mode: 'train' }, // Tram
  { min: 1400, max: 1499, mode: 'train' }, // Funicular
];
/** The default that GTFS defines for `route_color`. */
const DEFAULT_COLOUR = 'FFFFFF';

const colourSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{6}$/, 'must be six hexadecimal digits');

function parseMode(row: GtfsRow): Mode {
  const routeType = Number(row.getText('route_type'));
  const range = ROUTE_TYPE_RANGES.find(({ min, max }) => min <= routeType && routeType <= max);
  if (!range || !Number.isInteger(routeType)) {
    throw row.createError('route_type', 'must be a rail or bus type');
  }
  return range.mode;
}

function parseLine(row: GtfsRow, corridors: RegionConfig['corridors']): Line {
  // A route_id can change with each schedule period, which would invalidate saved favourites.
  const id = row.findValue('route_short_name', idSchema) ?? row.getText('route_id');
  return {
    id,
    name: row.findText('route_long_name') ?? id,
    corridor: corridors.find((corridor) => corridor.lineIds.includes(id))?.name ?? id,
    mode: parseMode(row),
    colour: `#${row.findValue('route_color', colourSchema) ?? DEFAULT_COLOUR}`,
  };
}

/** Reads routes.txt by `route_id`. Routes with the same line id share one `Line`. */
export async function readLines(
  archive: GtfsArchive,
  corridors: RegionConfig['corridors'],
): Promise<Map<string, Line>> {
  const linesByRouteId = new Map<string, Line>();
  const linesById = new Map<string, Line>();
  await archive.readRows('routes.txt', ['route_id', 'route_type'], (row) => {
    const routeId = row.getUniqueId('route_id', linesByRouteId);
    const parsedLine = parseLine(row, corridors);
    const line = linesById.get(parsedLine.id) ?? parsedLine;
    if (line.mode !== parsedLine.mode) {
      throw row.createError('route_short_name', 'must not name both a train and a bus route');
    }
    linesById.set(line.id, line);
    linesByRouteId.set(routeId, line);
  });
  return linesByRouteId;
}
