import { getOrInsert } from '../collections/getOrInsert';
import { listTripTemplates } from './listTripTemplates';
import type { Service } from './Timetable';

/** Maps each station to the `Line.corridor` of every line that calls there on any date. */
export function indexCorridorsByStation(services: readonly Service[]): Map<string, Set<string>> {
  const corridorsByStationId = new Map<string, Set<string>>();
  for (const { line, pattern } of listTripTemplates(services)) {
    for (const { stationId } of pattern.calls) {
      getOrInsert(corridorsByStationId, stationId, () => new Set<string>()).add(line.corridor);
    }
  }
  return corridorsByStationId;
}
