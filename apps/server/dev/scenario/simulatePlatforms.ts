import { MINUTE_MS } from '@departure-tracker/domain';

import type { PlatformUpdate } from '../../src/feeds/FeedUpdate';
import { getScheduledDepartureMs } from '../../src/timetable/scheduledCalls';
import { getCyclicItem } from './getCyclicItem';
import type { SimulatedRun } from './listSimulatedRuns';
import { SCENARIO } from './scenario';
import type { Simulation } from './Simulation';

const LISTING_WINDOW_MIN = 120;

/** Lists the trains that are about to leave a station, and any run with an injected platform. */
export function simulatePlatforms(
  { schedule, simulatedRuns, nowMs, injections }: Simulation,
  stationId: string,
): PlatformUpdate[] {
  return simulatedRuns.flatMap((simulatedRun) => {
    const { run, delayMs, behaviour, groupIndex } = simulatedRun;
    const { tripNumber, line, pattern } = run.trip;
    const callIndex = pattern.calls.findIndex(
      (call) => call.stationId === stationId && call.canBoard,
    );
    const departureMs = callIndex === -1 ? undefined : getScheduledDepartureMs(run, callIndex);
    if (departureMs === undefined || departureMs + delayMs <= nowMs) {
      return [];
    }

    const injectedPlatform = injections.platformsByStationId.get(stationId)?.get(run.key);
    if (injectedPlatform !== undefined) {
      return { tripNumber, departureMs, platform: injectedPlatform };
    }
    const leadMin = (departureMs - nowMs) / MINUTE_MS;
    if (line.mode !== 'train' || behaviour.isCancelled || leadMin > LISTING_WINDOW_MIN) {
      return [];
    }
    const platform =
      stationId === schedule.hubStationId
        ? getHubPlatform(simulatedRun, leadMin)
        : getCyclicItem(SCENARIO.platforms.otherStations, groupIndex);
    return { tripNumber, departureMs, platform };
  });
}

function getHubPlatform({ groupIndex, behaviour }: SimulatedRun, leadMin: number): string | null {
  const { hub, hubAssignmentLeadMin, hubChangeLeadMin } = SCENARIO.platforms;
  if (leadMin > hubAssignmentLeadMin) {
    return null;
  }
  const hasChanged = behaviour.hasPlatformChange && leadMin <= hubChangeLeadMin;
  return getCyclicItem(hub, hasChanged ? groupIndex + Math.floor(hub.length / 2) : groupIndex);
}
