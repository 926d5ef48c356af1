import { HOUR_MS } from '@departure-tracker/domain';

import type { AlertSelector, AlertUpdate } from '../../src/feeds/FeedUpdate';
import { SCENARIO, type Scenario } from './scenario';
import type { Simulation } from './Simulation';

interface AlertSubject extends Partial<AlertSelector> {
  subjectId: string;
}

export function simulateAlerts(simulation: Simulation): AlertUpdate[] {
  const startMs = Math.floor(simulation.nowMs / HOUR_MS) * HOUR_MS;
  const scenarioAlerts = SCENARIO.alerts.flatMap(({ subject, ...alert }) =>
    listSubjects(subject, simulation).map(({ subjectId, ...selector }) => ({
      ...alert,
      id: `${alert.id}-${subjectId}`,
      activePeriods: [{ startMs, endMs: null }],
      selectors: [{ lineIds: [], stationIds: [], trips: [], ...selector }],
    })),
  );
  return [...scenarioAlerts, ...simulation.injections.alerts];
}

function listSubjects(
  subject: Scenario['alerts'][number]['subject'],
  { schedule, simulatedRuns, nowMs }: Simulation,
): AlertSubject[] {
  switch (subject) {
    case 'hub':
      return [{ subjectId: schedule.hubStationId, stationIds: [schedule.hubStationId] }];
    case 'lastRailLine': {
      const line = schedule.lines.findLast(({ mode }) => mode === 'train');
      return line ? [{ subjectId: line.id, lineIds: [line.id] }] : [];
    }
    case 'nextCancelledRun':
      return simulatedRuns
        .filter(({ behaviour, listedFromMs }) => behaviour.isCancelled && listedFromMs <= nowMs)
        .filter(({ run }) => run.startMs > nowMs)
        .slice(0, 1)
        .map(({ run: { key, trip, serviceDate } }) => ({
          subjectId: key,
          lineIds: [trip.line.id],
          trips: [{ tripId: trip.id, serviceDate }],
        }));
  }
}
