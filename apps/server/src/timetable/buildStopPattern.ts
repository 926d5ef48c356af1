import type { Mode, Station } from '@departure-tracker/domain';
import { getDistance } from 'geolib';
import assert from 'node:assert';

import { getItem } from '../collections/getItem';
import type { GtfsStopTime } from './gtfs/StopTimeTable';
import { getBusStopLabel } from './stations/getBusStopLabel';
import type { Call, StopPattern } from './Timetable';

/** Consecutive stops of a trip inside one station. */
interface StationVisit {
  station: Station;
  stopTimes: GtfsStopTime[];
}

function listStationVisits(
  stopTimes: readonly GtfsStopTime[],
  stationsByStopId: ReadonlyMap<string, Station>,
): StationVisit[] {
  const visits: StationVisit[] = [];
  for (const stopTime of stopTimes) {
    const station = stationsByStopId.get(stopTime.stop.id);
    assert(station, 'Every stop with a stop time belongs to a station');
    const lastVisit = visits.at(-1);
    if (lastVisit?.station === station) {
      lastVisit.stopTimes.push(stopTime);
    } else {
      visits.push({ station, stopTimes: [stopTime] });
    }
  }
  return visits;
}

/** Selects the stop nearest to the station, preferring those that satisfy `isUsable`. */
function selectStopTime(
  { station, stopTimes }: StationVisit,
  isUsable: (stopTime: GtfsStopTime) => boolean,
): GtfsStopTime {
  const candidates = stopTimes.some(isUsable) ? stopTimes.filter(isUsable) : stopTimes;
  return candidates.reduce((nearest, candidate) =>
    getDistance(station, candidate.stop) < getDistance(station, nearest.stop) ? candidate : nearest,
  );
}

/** Builds the pattern of a trip's complete `stopTimes`. Offsets count from the first departure. */
export function buildStopPattern(
  stopTimes: readonly GtfsStopTime[],
  mode: Mode,
  stationsByStopId: ReadonlyMap<string, Station>,
): StopPattern {
  const startSeconds = getItem(stopTimes, 0).departureSeconds;
  const patternStops = stopTimes.map((stopTime) => ({
    stopId: stopTime.stop.id,
    stopSequence: stopTime.stopSequence,
    arrivalOffsetSeconds: stopTime.arrivalSeconds - startSeconds,
    departureOffsetSeconds: stopTime.departureSeconds - startSeconds,
  }));

  const calls = listStationVisits(stopTimes, stationsByStopId).map((visit, index, visits): Call => {
    // These differ only where a station has separate stops for alighting and for boarding.
    const alighting = selectStopTime(visit, (stopTime) => stopTime.canAlight);
    const boarding = selectStopTime(visit, (stopTime) => stopTime.canBoard);
    const canBoard = boarding.canBoard && index < visits.length - 1;
    const stopTime = canBoard ? boarding : alighting;
    return {
      stationId: visit.station.id,
      // A train's stop is identified by its platform.
      stopName: mode === 'bus' ? getBusStopLabel(stopTime.stop.name, visit.station) : null,
      platform: stopTime.stop.platform,
      patternStopIndex: stopTimes.indexOf(stopTime),
      arrivalOffsetSeconds: stopTime.arrivalSeconds - startSeconds,
      departureOffsetSeconds: stopTime.departureSeconds - startSeconds,
      canBoard,
      canAlight: alighting.canAlight && index > 0,
    };
  });
  return { patternStops, calls };
}
