import type { Coordinates } from '@departure-tracker/domain';
import { z } from 'zod';

import type { GtfsArchive } from './GtfsArchive';
import type { GtfsRow } from './GtfsRow';
import { nameSchema } from './nameSchema';

/** A boarding point or a parent station. */
export interface GtfsStop extends Coordinates {
  /** Counts the stops from 0. */
  index: number;
  id: string;
  name: string;
  code: string;
  platform: string | null;
  isParentStation: boolean;
  parentStation: GtfsStop | null;
}

const REQUIRED_COLUMNS = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'];
const LOCATION_TYPE = { stop: '0', station: '1' } as const;

function createDegreesSchema(maxDegrees: number): z.ZodType<number> {
  const message = `must be a decimal number from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string()
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, message);
}

const latitudeSchema = createDegreesSchema(90);
const longitudeSchema = createDegreesSchema(180);
const locationTypeSchema = z.enum(['0', '1', '2', '3', '4'], 'must be from 0 to 4');

/** Reads stops.txt by `stop_id`, without entrances, pathway nodes and boarding areas. */
export async function readStops(archive: GtfsArchive): Promise<Map<string, GtfsStop>> {
  const stopsById = new Map<string, GtfsStop>();
  const childRows = new Map<GtfsStop, GtfsRow>();
  await archive.readRows('stops.txt', REQUIRED_COLUMNS, (row) => {
    const locationType = row.findValue('location_type', locationTypeSchema) ?? LOCATION_TYPE.stop;
    if (locationType !== LOCATION_TYPE.stop && locationType !== LOCATION_TYPE.station) {
      return;
    }
    const id = row.getUniqueId('stop_id', stopsById);
    const stop: GtfsStop = {
      index: stopsById.size,
      id,
      name: row.getValue('stop_name', nameSchema),
      code: row.findText('stop_code') ?? id,
      lat: row.getValue('stop_lat', latitudeSchema),
      lon: row.getValue('stop_lon', longitudeSchema),
      platform: row.findText('platform_code') ?? null,
      isParentStation: locationType === LOCATION_TYPE.station,
      parentStation: null,
    };
    stopsById.set(id, stop);
    if (row.findText('parent_station') !== undefined) {
      childRows.set(stop, row);
    }
  });

  // A parent can come after its children.
  for (const [stop, row] of childRows) {
    stop.parentStation = row.getReference('parent_station', stopsById, 'stops.txt');
    if (stop.isParentStation || !stop.parentStation.isParentStation) {
      throw row.createError('parent_station', 'must link location_type 0 to location_type 1');
    }
  }
  return stopsById;
}
