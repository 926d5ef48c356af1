import { idSchema, type Line, type Mode } from '@departure-tracker/domain';
import { z } from 'zod';

import type { RegionConfig } from '../../region/RegionConfig';
import { findMode } from '../findMode';
import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import { nameSchema } from './nameSchema';

/** The default that GTFS defines for `route_color`. */
const DEFAULT_COLOUR = 'FFFFFF';

const colourSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{6}$/, 'must be six hexadecimal digits');

function parseMode(row: GtfsRow): Mode {
  const mode = findMode(Number(row.getText('route_type')));
  if (!mode) {
    throw row.createError('route_type', 'must be a rail or bus type');
  }
  return mode;
}

function parseLine(row: GtfsRow, corridors: RegionConfig['corridors']): Line {
  // A route_id can change with each schedule period, which would invalidate saved favourites.
  const id = row.findValue('route_short_name', idSchema) ?? row.getText('route_id');
  return {
    id,
    name: row.findValue('route_long_name', nameSchema) ?? id,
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
