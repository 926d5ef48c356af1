import { SECOND_MS } from '@departure-tracker/domain';

import type { FeedSource, RealtimeFeed } from '../../src/feeds/FeedSource';
import type { FeedBatch, FeedName, FeedUpdate } from '../../src/feeds/FeedUpdate';
import { RailStationRotation } from '../../src/feeds/RailStationRotation';
import { UpstreamError } from '../../src/http/UpstreamError';
import { Injections } from './Injections';
import { listSimulatedRuns } from './listSimulatedRuns';
import { simulateAlerts } from './simulateAlerts';
import { simulatePlatforms } from './simulatePlatforms';
import { simulateTripUpdates } from './simulateTripUpdates';
import { simulateVehicles } from './simulateVehicles';
import type { Simulation } from './Simulation';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Each poll covers one station. */
const STATION_POLL_INTERVAL_MS = 0.5 * SECOND_MS;

/** Replays scenario.json against the clock, on whichever timetable `fetchTimetable` gives. */
export class ScenarioFeedSource implements FeedSource {
  injections = new Injections();
  private readonly stationRotation = new RailStationRotation();

  readonly realtimeFeeds = [
    this.createFeed('tripUpdates', POLL_INTERVAL_MS, (simulation) => ({
      feedName: 'tripUpdates',
      ...createBatch(simulation, simulateTripUpdates(simulation)),
    })),
    this.createFeed('vehiclePositions', POLL_INTERVAL_MS, (simulation) => ({
      feedName: 'vehiclePositions',
      ...createBatch(simulation, simulateVehicles(simulation)),
    })),
    this.createFeed('hubPlatforms', POLL_INTERVAL_MS, (simulation) => ({
      feedName: 'hubPlatforms',
      ...createBatch(simulation, simulatePlatforms(simulation, simulation.schedule.hubStationId)),
    })),
    this.createFeed('stationPlatforms', STATION_POLL_INTERVAL_MS, (simulation) => {
      const stationId =
        this.injections.pendingStationIds.shift() ??
        this.stationRotation.takeNextStationId(simulation.schedule);
      const batch = createBatch(simulation, simulatePlatforms(simulation, stationId));
      return { feedName: 'stationPlatforms', stationId, ...batch };
    }),
    this.createFeed('alerts', POLL_INTERVAL_MS, (simulation) => ({
      feedName: 'alerts',
      ...createBatch(simulation, simulateAlerts(simulation)),
    })),
  ];

  constructor(readonly fetchTimetable: FeedSource['fetchTimetable']) {}

  private createFeed(
    name: FeedName,
    pollIntervalMs: number,
    buildUpdate: (simulation: Simulation) => FeedUpdate,
  ): RealtimeFeed {
    return {
      name,
      pollIntervalMs,
      fetchUpdate: ({ schedule, nowMs }) => {
        const { injections } = this;
        if (injections.isOutageActive) {
          return Promise.reject(new UpstreamError('An injected outage is active'));
        }
        const simulatedRuns = listSimulatedRuns(schedule, nowMs, injections);
        return Promise.resolve(buildUpdate({ schedule, nowMs, simulatedRuns, injections }));
      },
    };
  }
}

function createBatch<Entity>({ nowMs }: Simulation, entities: Entity[]): FeedBatch<Entity> {
  return { timestampMs: nowMs, entities, droppedCount: 0 };
}
