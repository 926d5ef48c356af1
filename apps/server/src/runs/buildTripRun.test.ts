import { createSchedule } from '../../test/factories/createSchedule';
import {
  advanceState,
  createCancellation,
  createDelay,
  createSkippedStop,
  createState,
  createTripUpdate,
  failFeed,
} from '../../test/factories/createSnapshot';
import { MONDAY, toInstant, TUESDAY } from '../../test/support/torontoTime';
import { buildTripRun } from './buildTripRun';

const TRIP = { id: '1000', lineId: 'LW', stops: 'UN 08:00, CL 08:20-08:22, OA 08:30' };

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [TRIP],
    stops: [{ id: 'OA', name: 'Oakville GO', lat: 43.4556, lon: -79.6822, platform: '2' }],
  });
});

function createStateAt(clockTime, feeds) {
  return createState(schedule, toInstant(clockTime), feeds);
}

function getTripRun(state, serviceDate = MONDAY) {
  return buildTripRun(schedule.findServiceDay(serviceDate).findRun('1000'), state);
}

function createDelayFeeds(delayMin, fields = {}) {
  return { tripUpdates: [createDelay({ tripId: '1000', delayMin, ...fields })] };
}

function createHubFeeds(platform) {
  return { hubPlatforms: [{ tripNumber: '1000', platform }] };
}

describe('status', () => {
  it.each([
    ['scheduled', '07:59:59'],
    ['running', '08:00:00'],
    ['running', '08:29:59'],
    ['completed', '08:30:00'],
  ])('is %s at %s for a run from 08:00 to 08:30', (status, clockTime) => {
    const state = createStateAt(clockTime);

    expect(getTripRun(state).status).toBe(status);
  });

  it.each([
    ['running', 0, -120],
    ['running', 4, 299],
    ['delayed', 5, 300],
  ])('is %s with delayMin %i at a delay of %i seconds', (status, delayMin, delaySeconds) => {
    const state = createStateAt('08:10', createDelayFeeds(delaySeconds / 60));

    expect(getTripRun(state)).toMatchObject({ status, delayMin });
  });

  it('stays delayed between the scheduled and the predicted last arrival', () => {
    const state = createStateAt('08:35', createDelayFeeds(8));

    expect(getTripRun(state).status).toBe('delayed');
  });

  it('keeps delayMin when a late run completes', () => {
    const state = createStateAt('08:38', createDelayFeeds(8));

    expect(getTripRun(state)).toMatchObject({ status: 'completed', delayMin: 8 });
  });

  it.each([
    ['first departure', '07:55', 1],
    ['next arrival', '08:10', 2],
    ['departure while at a stop', '08:23', 3],
    ['last arrival', '08:26', 4],
  ])('takes delayMin from the %s', (_event, clockTime, delayMin) => {
    const stopTimeUpdates = [
      { stopId: 'UN', departure: { delaySeconds: 60 } },
      { stopId: 'CL', arrival: { delaySeconds: 120 }, departure: { delaySeconds: 180 } },
      { stopId: 'OA', arrival: { delaySeconds: 240 } },
    ].map((update) => ({ scheduleRelationship: 'SCHEDULED', ...update }));
    const state = createStateAt(clockTime, {
      tripUpdates: [createTripUpdate({ tripId: '1000', stopTimeUpdates })],
    });

    expect(getTripRun(state).delayMin).toBe(delayMin);
  });

  it('takes delayMin from the stop after a skipped next stop', () => {
    const stopTimeUpdates = [
      { stopId: 'UN', scheduleRelationship: 'SCHEDULED', departure: { delaySeconds: 360 } },
      { stopId: 'CL', scheduleRelationship: 'SKIPPED' },
    ];
    const tripUpdates = [createTripUpdate({ tripId: '1000', stopTimeUpdates })];

    const state = createStateAt('08:10', { tripUpdates });

    expect(getTripRun(state)).toMatchObject({ status: 'delayed', delayMin: 6 });
  });

  it.each([
    ['scheduled', '08:10', 'UN'],
    ['completed', '08:25', 'OA'],
  ])('is %s at %s for a run that is shortened by skipping %s', (status, clockTime, stopId) => {
    const tripUpdates = [createSkippedStop({ tripId: '1000', stopId })];

    const state = createStateAt(clockTime, { tripUpdates });

    expect(getTripRun(state).status).toBe(status);
  });

  it('keeps a delay visible after the feed fails', () => {
    const state = failFeed(createStateAt('07:40', createDelayFeeds(12)), toInstant('07:50'));

    expect(getTripRun(state)).toMatchObject({ status: 'delayed', delayMin: 12 });
  });

  it('is scheduled on a future service date, whatever the feed says', () => {
    const state = createStateAt('23:00', createDelayFeeds(20, { serviceDate: TUESDAY }));

    expect(getTripRun(state, TUESDAY)).toMatchObject({
      status: 'scheduled',
      stops: [{ predDep: null }, { predArr: null }, { predArr: null }],
    });
  });
});

describe('stops', () => {
  it('has no arrival at the first stop and no departure at the last', () => {
    const state = createStateAt('07:50', createDelayFeeds(1));

    expect(getTripRun(state).stops).toMatchObject([
      { schedArr: null, predArr: null, schedDep: toInstant('08:00'), predDep: toInstant('08:01') },
      { predArr: toInstant('08:21'), predDep: toInstant('08:23') },
      { schedArr: toInstant('08:30'), predArr: toInstant('08:31'), schedDep: null, predDep: null },
    ]);
  });

  it('has no prediction before the first updated stop', () => {
    const state = createStateAt('08:10', createDelayFeeds(5, { fromStopId: 'CL' }));

    expect(getTripRun(state).stops).toMatchObject([
      { predDep: null },
      { predDep: toInstant('08:27') },
      { predArr: toInstant('08:35') },
    ]);
  });

  it('sets hasArrived for an observed arrival', () => {
    const state = createStateAt('08:33', createDelayFeeds(3));

    expect(getTripRun(state).stops[2].hasArrived).toBe(true);
  });

  it('does not set hasArrived at a cancelled stop for which trip updates give a time', () => {
    const cancellations = [{ tripNumber: '1000', isCancelled: false, skippedStopIds: ['OA'] }];

    const state = createStateAt('08:33', { ...createDelayFeeds(3), cancellations });

    expect(getTripRun(state).stops[2].hasArrived).toBe(false);
  });

  it('marks only the cancelled stop of a station at which the run calls twice', async () => {
    const stops = '00137 08:00, CL 08:05, OA 08:10, BO 08:20';
    const loopSchedule = await createSchedule({ trips: [{ ...TRIP, lineId: '18', stops }] });
    const run = loopSchedule.findServiceDay(MONDAY).findRun('1000');
    const cancellations = [{ tripNumber: '1000', isCancelled: false, skippedStopIds: ['00137'] }];

    const tripRun = buildTripRun(
      run,
      createState(loopSchedule, toInstant('07:50'), { cancellations }),
    );

    expect(tripRun.stops.map((stop) => stop.skipped)).toEqual([true, false, false, false]);
  });

  it('does not set hasArrived when only the scheduled time has passed', () => {
    const state = createStateAt('08:33');

    expect(getTripRun(state).stops[2].hasArrived).toBe(false);
  });

  it.each([
    ['trip updates', { tripUpdates: [createSkippedStop({ tripId: '1000', stopId: 'CL' })] }],
    [
      'cancellations',
      { cancellations: [{ tripNumber: '1000', isCancelled: false, skippedStopIds: ['CL'] }] },
    ],
  ])('marks a stop that the %s skip', (_feedName, feeds) => {
    const state = createStateAt('07:50', feeds);

    expect(getTripRun(state).stops.map((stop) => stop.skipped)).toEqual([false, true, false]);
  });
});

describe('a cancelled run', () => {
  const cancellations = [{ tripNumber: '1000', isCancelled: true, skippedStopIds: ['UN'] }];

  it.each([
    ['trip updates', { tripUpdates: [createCancellation({ tripId: '1000' })] }],
    ['cancellations', { cancellations }],
  ])('is cancelled by the %s, also after its last arrival', (_feedName, feeds) => {
    const state = createStateAt('08:40', feeds);

    expect(getTripRun(state).status).toBe('cancelled');
  });

  it('has neither predictions nor skipped stops', () => {
    const state = createStateAt('07:50', { ...createDelayFeeds(8), cancellations });

    expect(getTripRun(state).stops[0]).toMatchObject({ predDep: null, skipped: false });
  });
});

describe('platforms', () => {
  it('is null until the feed assigns one', () => {
    const state = createStateAt('07:40', createHubFeeds(null));

    expect(getTripRun(state).stops[0].platform).toBeNull();
  });

  it('reports a first assignment as no change', () => {
    const unassignedState = createStateAt('07:40', createHubFeeds(null));

    const state = advanceState(unassignedState, toInstant('07:50'), createHubFeeds('5 & 6'));

    expect(getTripRun(state).stops[0]).toMatchObject({
      platform: '5 & 6',
      previousPlatform: null,
      platformChangedAt: null,
    });
  });

  it('reports the previous platform and the time of a change', () => {
    const assignedState = createStateAt('07:50', createHubFeeds('9'));
    const changedState = advanceState(assignedState, toInstant('07:52'), createHubFeeds('7'));

    const state = advanceState(changedState, toInstant('07:59'), createHubFeeds('7'));

    expect(getTripRun(state).stops[0]).toMatchObject({
      platform: '7',
      previousPlatform: '9',
      platformChangedAt: toInstant('07:52'),
    });
  });

  it('drops the previous platform at departure', () => {
    const assignedState = createStateAt('07:50', createHubFeeds('9'));
    const changedState = advanceState(assignedState, toInstant('07:52'), createHubFeeds('7'));

    const state = advanceState(changedState, toInstant('08:00'), { hubPlatforms: [] });

    expect(getTripRun(state).stops[0]).toMatchObject({ platform: '7', previousPlatform: null });
  });

  it('falls back to platform_code', () => {
    const state = createStateAt('07:50');

    expect(getTripRun(state).stops[2].platform).toBe('2');
  });

  it('prefers the feed to platform_code', () => {
    const state = createStateAt('07:50', {
      stationPlatforms: { stationId: 'OA', platforms: [{ tripNumber: '1000', platform: '3' }] },
    });

    expect(getTripRun(state).stops[2].platform).toBe('3');
  });
});

describe('a run that the hub still lists after its departure time', () => {
  it('has not left any stop', () => {
    const state = createStateAt('08:40', createHubFeeds('7'));

    expect(getTripRun(state)).toMatchObject({
      status: 'scheduled',
      stops: [{ hasDeparted: false }, { hasDeparted: false }, { hasDeparted: false }],
    });
  });

  it('has departed once the platform feed is stale', () => {
    const heldState = createStateAt('08:10', createHubFeeds('7'));

    const state = failFeed(heldState, toInstant('08:11'), 'hubPlatforms');

    expect(getTripRun(state).stops[0].hasDeparted).toBe(true);
  });

  it('loses an on-time prediction that has left the feed', () => {
    const onTimeState = createStateAt('07:59', createDelayFeeds(0));

    const state = advanceState(onTimeState, toInstant('08:01'), createHubFeeds('7'));

    expect(getTripRun(state).stops[0].predDep).toBeNull();
  });

  it.each([
    ['08:04:59', toInstant('08:00')],
    ['08:05', null],
  ])('at %s, with trip updates that still say 08:00, has predDep %s', (clockTime, predDep) => {
    const state = createStateAt(clockTime, { ...createDelayFeeds(0), ...createHubFeeds('7') });

    expect(getTripRun(state).stops[0].predDep).toBe(predDep);
  });

  it('keeps a delay that has left the feed', () => {
    const delayedState = createStateAt('08:09', createDelayFeeds(10));

    const state = advanceState(delayedState, toInstant('08:11'), createHubFeeds('7'));

    expect(getTripRun(state)).toMatchObject({ status: 'delayed', delayMin: 10 });
  });
});
