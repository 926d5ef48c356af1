import type { Station } from '@departure-tracker/domain';

/** Names a bus stop without repeating its station. Returns null when the names are equal. */
export function getBusStopLabel(
  stopName: string,
  station: Pick<Station, 'name' | 'shortName'>,
): string | null {
  switch (stopName) {
    case station.name:
      return null;
    case `${station.name} Bus`:
      return 'Bus stop';
    case `${station.name} Bus Terminal`:
    case `${station.shortName} Bus Terminal`:
      return 'Bus terminal';
    default:
      return stopName;
  }
}
