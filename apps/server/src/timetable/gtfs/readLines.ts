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

const BASIC_ROUTE_TYPES = [0, 1, 2, 3, 4, 5, 6, 7, 11, 12];

function isRouteType(value: number): boolean {
  const isExtendedType = Number.isInteger(value) && value >= 100 && value <= 1799;
  return isExtendedType || BASIC_ROUTE_TYPES.includes(value);
}

const routeTypeSchema = z
  .string()
  .transform(Number)
  .refine(isRouteType, 'must be a basic or extended route type');

export interface GtfsRoutes {
  linesByRouteId: Map<string, Line>;
  omittedRouteIds: Set<string>;
}

function parseLine(row: GtfsRow, mode: Mode, corridors: RegionConfig['corridors']): Line {
  // A route_id can change with each schedule period, which would invalidate saved favourites.
  const id = row.findValue('route_short_name', idSchema) ?? row.getText('route_id');
  return {
    id,
    name: row.findValue('route_long_name', nameSchema) ?? id,
    corridor: corridors.find((corridor) => corridor.lineIds.includes(id))?.name ?? id,
    mode,
    colour: `#${row.findValue('route_color', colourSchema) ?? DEFAULT_COLOUR}`,
  };
}

/** Reads routes.txt by `route_id`. Routes with the same line id share one `Line`. */
export async function readLines(
  archive: GtfsArchive,
  corridors: RegionConfig['corridors'],
): Promise<GtfsRoutes> {
  const linesByRouteId = new Map<string, Line>();
  const linesById = new Map<string, Line>();
  const omittedRouteIds = new Set<string>();
  await archive.readRows('routes.txt', ['route_id', 'route_type'], (row) => {
    const routeId = row.getUniqueId('route_id', linesByRouteId);
    const mode = findMode(row.getValue('route_type', routeTypeSchema));
    if (!mode) {
      omittedRouteIds.add(routeId);
      return;
    }
    const parsedLine = parseLine(row, mode, corridors);
    const line = linesById.get(parsedLine.id) ?? parsedLine;
    if (line.mode !== parsedLine.mode) {
      throw row.createError('route_short_name', 'must not name both a train and a bus route');
    }
    linesById.set(line.id, line);
    linesByRouteId.set(routeId, line);
  });
  return { linesByRouteId, omittedRouteIds };
}
