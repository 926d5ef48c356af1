import type { Coordinates, Station, VehiclePosition } from '@departure-tracker/domain';
import type { FeatureCollection, GeoJsonProperties, Point } from 'geojson';

import type { Network } from '../../network/Network';
import type { VehicleMapProps } from '../../platform/DeviceComponents';

/** One vehicle can be on two trips, so its id is not a key. */
export function getRunKey({ serviceDate, tripId }: VehiclePosition): string {
  return `${serviceDate}/${tripId}`;
}

function createPoints<Item extends Coordinates, Properties extends GeoJsonProperties>(
  items: Item[],
  getProperties: (item: Item) => Properties,
): FeatureCollection<Point, Properties> {
  return {
    type: 'FeatureCollection',
    features: items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      properties: getProperties(item),
    })),
  };
}

export function createStationFeatures(stations: Station[]): VehicleMapProps['stations'] {
  return createPoints(stations, ({ shortName, modes }) => ({
    name: shortName,
    isRail: modes.includes('train'),
  }));
}

export function createVehicleFeatures(
  vehicles: VehiclePosition[],
  selectedRunKey: string | undefined,
  network: Network,
): VehicleMapProps['vehicles'] {
  return createPoints(vehicles, (vehicle) => {
    const { id, mode, colour } = network.getLine(vehicle.lineId);
    const runKey = getRunKey(vehicle);
    return {
      runKey,
      mode,
      colour,
      label: vehicle.branch ?? id,
      isSelected: runKey === selectedRunKey,
      ...(vehicle.bearing !== null && { bearing: vehicle.bearing }),
    };
  });
}
