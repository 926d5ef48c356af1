import { createSchedule } from '../../test/factories/createSchedule';
import {
  advanceState,
  createCancellation,
  createDelay,
  createFeedUpdate,
  createSkippedStop,
  createState,
  createTripUpdate,
} from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';
import { applyFeedUpdate } from './applyFeedUpdate';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: '1000', lineId: 'LW', stops: 'OA 08:00, CL 08:08-08:18, UN 08:30' },
      { id: '9140', lineId: 'LE', stops: 'UN 24:20, OS 25:20' },
    ],
  });
});

/** Applies the responses in order. Each key is the local time of a response. */
function replayPolls(tripUpdatesByTime) {
  return Object.entries(tripUpdatesByTime).reduce(
    (state, [time, tripUpdates]) => advanceState(state, toInstant(time), { tripUpdates }),
    createState(schedule, toInstant('07:00')),
  );
}

function getPrediction({ snapshot }) {
  return snapshot.predictionsByRunKey.get('2026-11-09/1000');
}

function getCallPrediction(state, stationId) {
  return getPrediction(state).calls[['OA', 'CL', 'UN'].indexOf(stationId)];
}

function createDelayFrom(fromStopId, delayMin) {
  return createDelay({ tripId: '1000', fromStopId, delayMin });
}

describe('matching', () => {
  it("applies an undated update at 00:15 to the previous date's 24:20 run only", () => {
    const departure = { timeMs: Date.parse(toInstant('00:26', '2026-11-14')) };
    const tripUpdates = [
      createTripUpdate({ tripId: '9140', stopTimeUpdates: [{ stopId: 'UN', departure }] }),
    ];

    const { snapshot } = createState(schedule, toInstant('00:15', '2026-11-14'), { tripUpdates });

    expect([...snapshot.predictionsByRunKey]).toMatchObject([
      [
        '2026-11-13/9140',
        { calls: [{ departureDelaySeconds: 360 }, { arrivalDelaySeconds: 360 }] },
      ],
    ]);
  });

  it('applies a dated update to that date, even when another run is nearer', () => {
    const state = replayPolls({
      '07:50': [createCancellation({ tripId: '1000', serviceDate: '2026-11-10' })],
    });

    expect([...state.snapshot.predictionsByRunKey.keys()]).toEqual(['2026-11-10/1000']);
  });

  it('counts an unknown trip as dropped and uses the rest', () => {
    const state = replayPolls({
      '07:50': [createDelay({ tripId: 'unknown', delayMin: 1 }), createDelayFrom('OA', 1)],
    });

    expect(state.snapshot.feedStates.tripUpdates.droppedCount).toBe(1);
    expect(getCallPrediction(state, 'OA').departureDelaySeconds).toBe(60);
  });

  it('drops an update with a delay of over 12 hours', () => {
    const state = replayPolls({ '07:50': [createDelayFrom('OA', 12 * 60 + 1)] });

    expect(getPrediction(state)).toBeUndefined();
  });

  it('keeps the identity of a prediction that has not changed', () => {
    const tripUpdates = [createDelayFrom('OA', 8)];
    const previousState = replayPolls({ '07:50': tripUpdates });

    const state = advanceState(previousState, toInstant('07:51'), { tripUpdates });

    expect(getPrediction(state)).toBe(getPrediction(previousState));
  });
});

describe('stops and runs that leave the feed', () => {
  it('retains the last delay of a passed stop', () => {
    const state = replayPolls({
      '08:02': [createDelayFrom('OA', 3)],
      '08:04': [createDelayFrom('CL', 9)],
    });

    expect(getCallPrediction(state, 'OA').departureDelaySeconds).toBe(180);
  });

  it('retains the last delay of a finished run for the rest of the day', () => {
    const state = replayPolls({ '08:45': [createDelayFrom('UN', 16)], '08:46': [], '23:59': [] });

    expect(getCallPrediction(state, 'UN').arrivalDelaySeconds).toBe(960);
  });

  it.each([
    ['withdraws a delay of 4 minutes', '08:21', 4, null],
    ['retains a delay of 5 minutes', '08:21', 5, 300],
    ['withdraws a delay of 5 minutes', '07:59', 5, null],
  ])(
    '%s at a future stop when the 08:00 run disappears at %s',
    (_result, dropTime, delayMin, expectedDelaySeconds) => {
      const state = replayPolls({ '07:58': [createDelayFrom('UN', delayMin)], [dropTime]: [] });

      expect(getCallPrediction(state, 'UN').arrivalDelaySeconds).toBe(expectedDelaySeconds);
    },
  );

  it('withdraws only the departure when the run disappears during a long dwell time', () => {
    const state = replayPolls({ '08:09': [createDelayFrom('CL', 0)], '08:10': [] });

    expect(getCallPrediction(state, 'CL')).toMatchObject({
      arrivalDelaySeconds: 0,
      departureDelaySeconds: null,
    });
  });

  it('reverses a cancellation that disappears before the run starts', () => {
    const state = replayPolls({ '07:30': [createCancellation({ tripId: '1000' })], '07:59': [] });

    expect(getPrediction(state).isCancelled).toBe(false);
  });

  it('keeps a cancellation that disappears after the run should have started', () => {
    const state = replayPolls({ '07:30': [createCancellation({ tripId: '1000' })], '08:01': [] });

    expect(getPrediction(state).isCancelled).toBe(true);
  });

  it('reverses a cancellation when the run is listed as running', () => {
    const state = replayPolls({
      '07:30': [createCancellation({ tripId: '1000' })],
      '08:01': [createDelayFrom('CL', 0)],
    });

    expect(getPrediction(state).isCancelled).toBe(false);
  });

  it('reverses a skipped stop that disappears before its time', () => {
    const state = replayPolls({
      '07:30': [createSkippedStop({ tripId: '1000', stopId: 'CL' })],
      '07:31': [],
    });

    expect(getCallPrediction(state, 'CL').isSkipped).toBe(false);
  });

  it('keeps a skipped stop that disappears at its time, with no arrival', () => {
    const state = replayPolls({
      '08:07': [createSkippedStop({ tripId: '1000', stopId: 'CL' })],
      '08:08': [],
    });

    expect(getCallPrediction(state, 'CL')).toMatchObject({
      isSkipped: true,
      isArrivalObserved: false,
    });
  });
});

describe('an arrival that is predicted for 08:46', () => {
  const tripUpdates = [createDelayFrom('UN', 16)];

  it.each([
    ['08:44:00', '08:44:15', true],
    ['08:43:59', '08:44:15', false],
    ['08:45:00', '08:47:00', true],
    ['08:45:00', '08:47:01', false],
  ])(
    'last seen at %s and dropped at %s has isArrivalObserved %s',
    (seenTime, dropTime, expected) => {
      const state = replayPolls({ [seenTime]: tripUpdates, [dropTime]: [] });

      expect(getCallPrediction(state, 'UN').isArrivalObserved).toBe(expected);
    },
  );

  it.each([
    ['08:45:59', false],
    ['08:46:00', true],
  ])('still listed at %s has isArrivalObserved %s', (time, expected) => {
    const state = replayPolls({ [time]: tripUpdates });

    expect(getCallPrediction(state, 'UN').isArrivalObserved).toBe(expected);
  });

  it('is not observed when the feed returns without the run after 30 minutes', () => {
    const state = replayPolls({ '08:45': tripUpdates, '09:15': [], '09:16': [] });

    expect(getCallPrediction(state, 'UN')).toMatchObject({
      arrivalDelaySeconds: 960,
      isArrivalObserved: false,
    });
  });

  it('is not observed at 08:50 from a feed that is frozen at 08:45', () => {
    const state = replayPolls({ '08:45': tripUpdates });
    const frozenUpdate = createFeedUpdate('tripUpdates', { tripUpdates }, state.nowMs);

    const snapshot = applyFeedUpdate(
      { ...state, nowMs: Date.parse(toInstant('08:50')) },
      frozenUpdate,
    );

    expect(getCallPrediction({ snapshot }, 'UN').isArrivalObserved).toBe(false);
  });

  it('is not observed when the run is cancelled just before it', () => {
    const state = replayPolls({
      '08:45': tripUpdates,
      '08:46': [createCancellation({ tripId: '1000' })],
    });

    expect(getCallPrediction(state, 'UN').isArrivalObserved).toBe(false);
  });

  it('is replaced by a later prediction after it was observed', () => {
    const state = replayPolls({ '08:46': tripUpdates, '08:47': [createDelayFrom('UN', 20)] });

    expect(getCallPrediction(state, 'UN')).toMatchObject({
      arrivalDelaySeconds: 1200,
      isArrivalObserved: false,
    });
  });
});

describe('an observed arrival at an earlier stop', () => {
  it.each([
    ['a delay of the whole trip', createDelay({ tripId: '1000', delayMin: 16 })],
    ['a cancellation', createCancellation({ tripId: '1000' })],
  ])('is not changed by %s', (_description, tripUpdate) => {
    const state = replayPolls({ '08:08': [createDelayFrom('CL', 0)], '08:40': [tripUpdate] });

    expect(getCallPrediction(state, 'CL')).toMatchObject({
      arrivalDelaySeconds: 0,
      isArrivalObserved: true,
    });
  });
});
