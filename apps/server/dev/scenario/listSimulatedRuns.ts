import { HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';

import { getRunEndMs } from '../../src/timetable/getRunEndMs';
import type { Schedule, ScheduledRun, ServiceDay } from '../../src/timetable/Schedule';
import { getCall, getLastCallIndex } from '../../src/timetable/scheduledCalls';
import { getCyclicItem } from './getCyclicItem';
import type { Injections } from './Injections';
import { type RunBehaviour, SCENARIO, type Scenario } from './scenario';

/** Covers the longest delay behind `nowMs` and the longest listing lead ahead of it. */
const SIMULATION_WINDOW_MS = 6 * HOUR_MS;
const MAX_THROUGH_LAYOVER_MS = 15 * MINUTE_MS;

type RunGroup = keyof Scenario['runCycles'];

/** What happens to one run. It depends on the timetable and the injections, not on the time. */
export interface SimulatedRun {
  run: ScheduledRun;
  behaviour: RunBehaviour;
  /** The run's index in its group on its service date. */
  groupIndex: number;
  /** Includes the delay that a late inbound vehicle causes. */
  delayMs: number;
  /** When the run enters trip updates. */
  listedFromMs: number;
}

/** Lists the unfinished runs of the service dates around `nowMs`. */
export function listSimulatedRuns(
  schedule: Schedule,
  nowMs: number,
  injections: Injections,
): SimulatedRun[] {
  return schedule
    .listServiceDays(nowMs - SIMULATION_WINDOW_MS, nowMs + SIMULATION_WINDOW_MS)
    .flatMap((serviceDay) => simulateServiceDay(serviceDay, schedule.hubStationId, injections))
    .filter(({ run, delayMs }) => getRunEndMs(run) + delayMs > nowMs);
}

function simulateServiceDay(
  { runs }: ServiceDay,
  hubStationId: string,
  injections: Injections,
): SimulatedRun[] {
  const groupsByRun = assignHubGroups(runs, hubStationId);
  const runCountsByGroup = { hubDepartures: 0, throughArrivals: 0, otherRuns: 0 };
  const delayedEndMsByRun = new Map<ScheduledRun | null, number>();

  return runs.map((run) => {
    const group = groupsByRun.get(run) ?? 'otherRuns';
    const groupIndex = runCountsByGroup[group]++;
    const injectedBehaviour = injections.behavioursByRunKey.get(run.key);
    const behaviour = {
      ...getCyclicItem(SCENARIO.runCycles[group], groupIndex),
      ...injectedBehaviour,
    };
    let delayMs = behaviour.delayMin * MINUTE_MS;
    let listedFromMs = run.startMs - behaviour.listingLeadMin * MINUTE_MS;

    const inboundArrivalMs = delayedEndMsByRun.get(run.previousRun) ?? -Infinity;
    if (injectedBehaviour) {
      listedFromMs = -Infinity;
    } else if (inboundArrivalMs > run.startMs && !behaviour.isCancelled) {
      // As in the real feed, a run has no prediction until its late vehicle arrives.
      delayMs = Math.max(delayMs, inboundArrivalMs - run.startMs);
      listedFromMs = inboundArrivalMs;
    }
    delayedEndMsByRun.set(run, getRunEndMs(run) + delayMs);
    return { run, behaviour, groupIndex, delayMs, listedFromMs };
  });
}

/** Groups the trains that start at the hub, and the arrivals whose vehicles continue as them. */
function assignHubGroups(
  runs: readonly ScheduledRun[],
  hubStationId: string,
): Map<ScheduledRun, RunGroup> {
  const groupsByRun = new Map<ScheduledRun, RunGroup>();
  const hubDepartures = runs.filter(
    (run) => run.trip.line.mode === 'train' && getCall(run, 0).stationId === hubStationId,
  );
  for (const run of hubDepartures) {
    groupsByRun.set(run, 'hubDepartures');
    const { previousRun } = run;
    if (
      previousRun &&
      getCall(previousRun, getLastCallIndex(previousRun)).stationId === hubStationId &&
      run.startMs - getRunEndMs(previousRun) <= MAX_THROUGH_LAYOVER_MS
    ) {
      groupsByRun.set(previousRun, 'throughArrivals');
    }
  }
  return groupsByRun;
}
