import { addDays } from '@departure-tracker/domain';

import { createSchedule } from '../../test/factories/createSchedule';
import {
  advanceState,
  createAlert,
  createDelay,
  createFeedUpdate,
  createState,
} from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';
import { applyFeedUpdate } from './applyFeedUpdate';
import { getStaleSinceMs } from './getStaleSinceMs';

const tripUpdates = [createDelay({ tripId: '9000', delayMin: 12 })];
let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [{ id: '9000', lineId: 'LE', stops: 'UN 08:00, OS 09:00' }],
  });
});

function createTripUpdatesAt(time) {
  return createFeedUpdate('tripUpdates', { tripUpdates }, Date.parse(toInstant(time)));
}

describe('applyFeedUpdate', () => {
  it('ignores a response that is older than the previous one', () => {
    const state = createState(schedule, toInstant('07:40'));

    const snapshot = applyFeedUpdate(state, createTripUpdatesAt('07:39:59'));

    expect(snapshot).toBe(state.snapshot);
  });

  it('dates a response from the future at the current time', () => {
    const state = createState(schedule, toInstant('07:40'));

    const snapshot = applyFeedUpdate(state, createTripUpdatesAt('23:00'));

    expect(snapshot.feedStates.tripUpdates.timestampMs).toBe(state.nowMs);
  });

  it('dates a position from the future at the current time', () => {
    const updatedAtMs = Date.parse(toInstant('23:00'));
    const vehiclePositions = [{ tripId: '9000', lat: 43.6, lon: -79.4, updatedAtMs }];

    const { snapshot, nowMs } = createState(schedule, toInstant('08:10'), { vehiclePositions });

    expect(snapshot.vehiclesByRunKey.get('2026-11-09/9000').updatedAtMs).toBe(nowMs);
  });

  it('keeps the delay of a feed that is frozen at 07:40, and reports it stale since then', () => {
    const nowMs = Date.parse(toInstant('07:50'));
    const state = { ...createState(schedule, toInstant('07:40'), { tripUpdates }), nowMs };

    const snapshot = applyFeedUpdate(state, createTripUpdatesAt('07:40'));

    expect(getStaleSinceMs(snapshot, 'tripUpdates', nowMs)).toBe(Date.parse(toInstant('07:40')));
    expect(snapshot.predictionsByRunKey.get('2026-11-09/9000').calls[0].departureDelaySeconds).toBe(
      720,
    );
  });

  it('keeps the identity of the data of the other feeds', () => {
    const state = createState(schedule, toInstant('07:40'), { tripUpdates, hubPlatforms: [] });

    const snapshot = applyFeedUpdate(state, createFeedUpdate('stationPlatforms', {}, state.nowMs));

    expect(snapshot.predictionsByRunKey).toBe(state.snapshot.predictionsByRunKey);
    expect(snapshot.platformsByStationId.get('UN')).toBe(
      state.snapshot.platformsByStationId.get('UN'),
    );
  });

  it('holds 2 days of runs and 8 days of alert ids after 90 days', () => {
    let state = createState(schedule, toInstant('07:40'));

    for (let dayIndex = 0; dayIndex < 90; dayIndex += 1) {
      state = advanceState(state, toInstant('07:50', addDays('2026-11-09', dayIndex)), {
        tripUpdates,
        hubPlatforms: [{ tripNumber: '9000', platform: '7' }],
        cancellations: [{ tripNumber: '9000', isCancelled: true, skippedStopIds: [] }],
        alerts: [createAlert({ id: String(dayIndex) })],
      });
    }

    expect(state.snapshot.predictionsByRunKey.size).toBe(2);
    expect(state.snapshot.platformsByStationId.get('UN').size).toBe(2);
    expect(state.snapshot.cancellationsByRunKey.size).toBe(2);
    expect(state.snapshot.alertRootsById.size).toBe(8);
  });
});
