import type { Mode, Station } from '@departure-tracker/domain';

import { getItem } from '../collections/getItem';
import { getOrInsert } from '../collections/getOrInsert';
import { addToGroup } from '../collections/groupBy';
import { buildStopPattern } from './buildStopPattern';
import { GtfsError } from './gtfs/GtfsError';
import { MAX_PATTERN_STOP_COUNT } from './gtfs/limits';
import type { GtfsStopTime } from './gtfs/StopTimeTable';
import type { StopPattern } from './Timetable';

/** Equal for trips that differ only in their start time. */
function getPatternKey(stopTimes: readonly GtfsStopTime[], mode: Mode): string {
  const startSeconds = getItem(stopTimes, 0).departureSeconds;
  const values: number[] = [];
  for (const stopTime of stopTimes) {
    values.push(
      stopTime.stop.index,
      stopTime.stopSequence,
      stopTime.arrivalSeconds - startSeconds,
      stopTime.departureSeconds - stopTime.arrivalSeconds,
      Number(stopTime.canBoard),
      Number(stopTime.canAlight),
    );
  }
  return JSON.stringify([mode, values]);
}

/** Holds one `StopPattern` for all trips with the same stops and running times. */
export class StopPatternPool {
  private readonly patternsByKey = new Map<string, StopPattern>();
  private stopCount = 0;

  constructor(private readonly stationsByStopId: ReadonlyMap<string, Station>) {}

  getPattern(stopTimes: readonly GtfsStopTime[], mode: Mode): StopPattern {
    return getOrInsert(this.patternsByKey, getPatternKey(stopTimes, mode), () => {
      this.stopCount += stopTimes.length;
      if (this.stopCount > MAX_PATTERN_STOP_COUNT) {
        throw new GtfsError(
          `stop_times.txt exceeds the limit of ${MAX_PATTERN_STOP_COUNT} stops in distinct patterns`,
        );
      }
      return buildStopPattern(stopTimes, mode, this.stationsByStopId);
    });
  }

  groupPatternsByStation(): Map<string, StopPattern[]> {
    const patternsByStationId = new Map<string, StopPattern[]>();
    for (const pattern of this.patternsByKey.values()) {
      for (const stationId of new Set(pattern.calls.map((call) => call.stationId))) {
        addToGroup(patternsByStationId, stationId, pattern);
      }
    }
    return patternsByStationId;
  }
}
