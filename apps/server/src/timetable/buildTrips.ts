import type { Mode, Station } from '@departure-tracker/domain';

import { buildStopPattern } from './buildStopPattern';
import { describeTrip } from './describeTrip';
import { getItem } from './getItem';
import { addToGroup } from './groupBy';
import { GtfsError } from './gtfs/GtfsError';
import { interpolateBlankTimes } from './gtfs/interpolateBlankTimes';
import { MAX_PATTERN_STOP_COUNT } from './gtfs/limits';
import type { GtfsTrip } from './gtfs/readTrips';
import type { GtfsStopTime, StopTimeTable } from './gtfs/StopTimeTable';
import { validateStopTimes } from './gtfs/validateStopTimes';
import type { ServiceCalendar } from './ServiceCalendar';
import type { StopPattern, Timetable, Trip } from './Timetable';

/** Equal for trips that differ only in their start time. */
function getPatternKey(stopTimes: readonly GtfsStopTime[], mode: Mode): string {
  const startSeconds = getItem(stopTimes, 0).departureSeconds;
  const values: number[] = [];
  for (const stopTime of stopTimes) {
    values.push(
      stopTime.stop.index,
      stopTime.stopSequence,
      stopTime.arrivalSeconds - startSeconds,
      stopTime.departureSeconds - startSeconds,
      Number(stopTime.canBoard),
      Number(stopTime.canAlight),
    );
  }
  return JSON.stringify([mode, values]);
}

function indexPatternsByStation(patterns: Iterable<StopPattern>): Map<string, StopPattern[]> {
  const patternsByStationId = new Map<string, StopPattern[]>();
  for (const pattern of patterns) {
    for (const stationId of new Set(pattern.calls.map((call) => call.stationId))) {
      addToGroup(patternsByStationId, stationId, pattern);
    }
  }
  return patternsByStationId;
}

/** Joins trips to their stop times. A trip with fewer than two stops carries nobody and is omitted. */
export function buildTrips(
  gtfsTrips: Iterable<GtfsTrip>,
  stopTimeTable: StopTimeTable,
  stationsByStopId: ReadonlyMap<string, Station>,
): Pick<Timetable, 'tripsByCalendar' | 'patternsByStationId'> {
  const tripsByCalendar = new Map<ServiceCalendar, Trip[]>();
  const patternsByKey = new Map<string, StopPattern>();
  let patternStopCount = 0;

  function getSharedPattern(stopTimes: readonly GtfsStopTime[], mode: Mode): StopPattern {
    const patternKey = getPatternKey(stopTimes, mode);
    let pattern = patternsByKey.get(patternKey);
    if (!pattern) {
      patternStopCount += stopTimes.length;
      if (patternStopCount > MAX_PATTERN_STOP_COUNT) {
        throw new GtfsError(
          `stop_times.txt exceeds the limit of ${MAX_PATTERN_STOP_COUNT} stops in distinct patterns`,
        );
      }
      pattern = buildStopPattern(stopTimes, mode, stationsByStopId);
      patternsByKey.set(patternKey, pattern);
    }
    return pattern;
  }

  for (const gtfsTrip of gtfsTrips) {
    const stopTimes = stopTimeTable.listStopTimes(gtfsTrip.index);
    if (stopTimes.length < 2) {
      continue;
    }
    validateStopTimes(stopTimes);
    interpolateBlankTimes(stopTimes);
    addToGroup(tripsByCalendar, gtfsTrip.calendar, {
      id: gtfsTrip.id,
      line: gtfsTrip.line,
      blockId: gtfsTrip.blockId ?? null,
      startSeconds: getItem(stopTimes, 0).departureSeconds,
      pattern: getSharedPattern(stopTimes, gtfsTrip.line.mode),
      ...describeTrip(gtfsTrip, getItem(stopTimes, stopTimes.length - 1).stop.name),
    });
  }
  return { tripsByCalendar, patternsByStationId: indexPatternsByStation(patternsByKey.values()) };
}
