import { createSchedule } from '../../test/factories/createSchedule';
import {
  createAlert,
  createCancellation,
  createDelay,
  createSkippedStop,
  createState,
} from '../../test/factories/createSnapshot';
import {
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  THURSDAY,
  toInstant,
  TUESDAY,
  WEDNESDAY,
} from '../../test/support/torontoTime';
import { buildBoardResponse } from './buildBoardResponse';

const TRAIN = { id: 'train', lineId: 'LW', stops: 'OA 08:00, CL 08:08, UN 08:30' };
const BUS = { id: 'bus', lineId: '18', stops: '00137 08:05, 02300 08:50' };
const DELAY_10_MIN = { tripUpdates: [createDelay({ tripId: 'train', delayMin: 10 })] };
const CANCELLATION = { tripUpdates: [createCancellation({ tripId: 'train' })] };

async function getBoard({
  trips = [TRAIN],
  now = toInstant('07:30'),
  feeds = {},
  stationId = 'OA',
  kind = 'departures',
  ...query
}) {
  const state = createState(await createSchedule({ trips }), now, feeds);
  return buildBoardResponse(stationId, kind, query, state);
}

function listTripIds({ boardRows }) {
  return boardRows.map((row) => row.tripId);
}

describe('how long a row stays', () => {
  const arrivals = { stationId: 'UN', kind: 'arrivals' };
  const skippedStop = { tripUpdates: [createSkippedStop({ tripId: 'train', stopId: 'OA' })] };

  describe.each([
    ['an 08:00 departure', {}, '08:00:59', '08:01'],
    ['a departure predicted for 08:10', { feeds: DELAY_10_MIN }, '08:10:59', '08:11'],
    ['a cancelled 08:00 departure', { feeds: CANCELLATION }, '08:04:59', '08:05'],
    ['a skipped 08:00 departure', { feeds: skippedStop }, '08:04:59', '08:05'],
    ['an 08:30 arrival', arrivals, '08:39:59', '08:40'],
    ['an arrival predicted for 08:40', { ...arrivals, feeds: DELAY_10_MIN }, '08:49:59', '08:50'],
  ])('%s', (_row, options, lastListedTime, removalTime) => {
    it(`is listed at ${lastListedTime}`, async () => {
      const board = await getBoard({ ...options, now: toInstant(lastListedTime) });

      expect(listTripIds(board)).toEqual(['train']);
    });

    it(`is removed at ${removalTime}`, async () => {
      const board = await getBoard({ ...options, now: toInstant(removalTime) });

      expect(listTripIds(board)).toEqual([]);
    });
  });

  it.each([
    ['departures', 'UN'],
    ['departures', 'CL'],
    ['arrivals', 'OA'],
  ])('keeps a train held at the hub for 3 hours in the %s of %s', async (kind, stationId) => {
    const trips = [{ id: 'held', lineId: 'LW', stops: 'UN 08:00, CL 08:20, OA 08:30' }];
    const feeds = { hubPlatforms: [{ tripNumber: 'held', platform: null }] };

    const board = await getBoard({ trips, feeds, kind, stationId, now: toInstant('11:00') });

    expect(board.boardRows).toMatchObject([{ tripId: 'held', status: 'scheduled' }]);
  });
});

describe('which rows are listed', () => {
  it('keeps scheduled order when a late train leaves after a later bus', async () => {
    const board = await getBoard({ trips: [BUS, TRAIN], feeds: DELAY_10_MIN });

    expect(listTripIds(board)).toEqual(['train', 'bus']);
  });

  it.each([
    [30, ['train']],
    [29, []],
  ])('with windowMin %i at 07:30, lists %j', async (windowMin, tripIds) => {
    const board = await getBoard({ windowMin });

    expect(listTripIds(board)).toEqual(tripIds);
  });

  it('defaults to a window of 120 minutes', async () => {
    const board = await getBoard({ trips: [TRAIN, BUS], now: toInstant('06:00') });

    expect(listTripIds(board)).toEqual(['train']);
  });

  it('continues into later days until limit is reached', async () => {
    const board = await getBoard({ limit: 3 });

    expect(board.boardRows.map((row) => row.serviceDate)).toEqual([MONDAY, TUESDAY, WEDNESDAY]);
  });

  it('looks no more than 7 days ahead', async () => {
    const board = await getBoard({ limit: 100 });

    expect(board.boardRows).toHaveLength(7);
  });

  it("lists Wednesday's 24:20 on Thursday at 00:05", async () => {
    const trips = [{ ...TRAIN, stops: 'OA 24:20, UN 24:50' }];

    const board = await getBoard({ trips, now: toInstant('00:05', THURSDAY) });

    expect(board.boardRows).toMatchObject([
      { serviceDate: WEDNESDAY, stopTime: { schedDep: toInstant('00:20', THURSDAY) } },
    ]);
  });

  it.each([
    ['the last stop', 'departures', 'UN'],
    ['a stop without pickup', 'departures', 'CL'],
    ['the first stop', 'arrivals', 'OA'],
    ['a stop without drop-off', 'arrivals', 'PO'],
  ])('omits %s from the %s', async (_stop, kind, stationId) => {
    const stops = 'OA 08:00, CL 08:08 noPickup, PO 08:14 noDropOff, UN 08:30';

    const board = await getBoard({ trips: [{ ...TRAIN, stops }], kind, stationId });

    expect(board).toMatchObject({ boardRows: [], nextBoardRow: null });
  });

  it.each([
    [1, '08:00'],
    [2, '08:01'],
  ])('has %i rows for a loop that calls at 08:00 and again at %s', async (rowCount, clockTime) => {
    const stops = `OA 08:00, CL 08:00, OA ${clockTime}, UN 08:30`;

    const board = await getBoard({ trips: [{ ...BUS, stops }] });

    expect(board.boardRows).toHaveLength(rowCount);
  });

  it('filters by mode', async () => {
    const board = await getBoard({ trips: [TRAIN, BUS], mode: 'bus' });

    expect(listTripIds(board)).toEqual(['bus']);
  });

  it.each([
    ['departures', 'westbound'],
    ['arrivals', 'train'],
  ])('applies callsAt to %s in their direction of travel', async (kind, tripId) => {
    const trips = [TRAIN, { id: 'westbound', lineId: 'LW', stops: 'UN 08:00, CL 08:20, OA 08:30' }];

    const board = await getBoard({ trips, kind, stationId: 'CL', callsAt: 'OA' });

    expect(listTripIds(board)).toEqual([tripId]);
  });

  it('omits a run that skips the callsAt station today', async () => {
    const feeds = { tripUpdates: [createSkippedStop({ tripId: 'train', stopId: 'CL' })] };

    const board = await getBoard({ feeds, callsAt: 'CL' });

    expect(listTripIds(board)).toEqual([]);
  });
});

describe('nextBoardRow', () => {
  it('is the first row beyond an empty window that passes the filters', async () => {
    const trips = [{ ...TRAIN, serviceId: 'weekday' }, BUS];

    const board = await getBoard({ trips, now: toInstant('07:30', SATURDAY), mode: 'train' });

    expect(board.nextBoardRow).toMatchObject({ tripId: 'train', serviceDate: NEXT_MONDAY });
  });

  it('is null when the window has a row', async () => {
    const board = await getBoard({ windowMin: 60 });

    expect(board.nextBoardRow).toBeNull();
  });
});

describe('a row', () => {
  it('reads delayed by 10 minutes at 08:03 when its 08:00 is predicted for 08:10', async () => {
    const board = await getBoard({ now: toInstant('08:03'), feeds: DELAY_10_MIN });

    expect(board.boardRows).toMatchObject([
      { status: 'delayed', delayMin: 10, stopTime: { predDep: toInstant('08:10') } },
    ]);
  });

  it('ignores a delay that begins after its own stop', async () => {
    const tripUpdates = [createDelay({ tripId: 'train', delayMin: 10, fromStopId: 'CL' })];

    const board = await getBoard({ feeds: { tripUpdates } });

    expect(board.boardRows).toMatchObject([{ status: 'scheduled', delayMin: 0 }]);
  });

  it('shows an estimate from a late inbound vehicle', async () => {
    const trips = [
      { ...TRAIN, blockId: 'block' },
      { id: 'return', lineId: 'LW', stops: 'UN 08:34, OA 09:04', blockId: 'block' },
    ];

    const board = await getBoard({ trips, feeds: DELAY_10_MIN, stationId: 'UN' });

    expect(board.boardRows).toMatchObject([
      { delayMin: 6, stopTime: { predDep: toInstant('08:40'), isEstimate: true } },
    ]);
  });

  it('names its stop where that differs from the station', async () => {
    const board = await getBoard({ trips: [TRAIN, BUS], stationId: 'UN', kind: 'arrivals' });

    expect(board.boardRows.map((row) => row.stopTime.stopName)).toEqual([null, 'Bus terminal']);
  });

  it.each([
    ['scheduled', '07:59'],
    ['running', '08:00'],
    ['completed', '08:30'],
  ])('of arrivals has its origin and is %s at %s', async (status, clockTime) => {
    const board = await getBoard({ stationId: 'UN', kind: 'arrivals', now: toInstant(clockTime) });

    expect(board.boardRows).toMatchObject([{ originId: 'OA', status }]);
  });
});

describe("the alerts of Oakville's departures", () => {
  it.each([
    {},
    { stationIds: ['OA'] },
    { lineIds: ['LE'], stationIds: ['OA'] },
    { lineIds: ['LW'] },
    { tripIds: ['train'] },
    { start: toInstant('07:45') },
  ])('include an alert with %j', async (fields) => {
    const board = await getBoard({ feeds: { alerts: [createAlert(fields)] } });

    expect(board.alerts).toHaveLength(1);
  });

  it.each([
    { lineIds: ['LE'] },
    { lineIds: ['LW'], stationIds: ['CL'] },
    { tripIds: ['other'], stationIds: ['OA'] },
    { end: toInstant('07:00') },
    { start: toInstant('12:00') },
  ])('omit an alert with %j', async (fields) => {
    const board = await getBoard({ feeds: { alerts: [createAlert(fields)] } });

    expect(board.alerts).toEqual([]);
  });

  it('include the line of nextBoardRow when the window is empty', async () => {
    const feeds = { alerts: [createAlert({ lineIds: ['LW'] })] };

    const board = await getBoard({ feeds, now: toInstant('12:00') });

    expect(board.alerts).toHaveLength(1);
  });
});

it('sets staleSince and keeps a delay when the feed is frozen at 07:40', async () => {
  const schedule = await createSchedule({ trips: [TRAIN] });
  const tripUpdates = [createDelay({ tripId: 'train', delayMin: 12 })];
  const { snapshot } = createState(schedule, toInstant('07:40'), { tripUpdates });
  const nowMs = Date.parse(toInstant('07:50'));

  const board = buildBoardResponse('OA', 'departures', {}, { schedule, snapshot, nowMs });

  expect(board).toMatchObject({ staleSince: toInstant('07:40'), boardRows: [{ delayMin: 12 }] });
});

it('lists only weekend trips on a holiday', async () => {
  const schedule = await createSchedule({
    trips: [
      { ...TRAIN, serviceId: 'weekday' },
      { ...BUS, serviceId: 'weekend' },
    ],
    calendarDates: [
      { serviceId: 'weekday', date: MONDAY, isAdded: false },
      { serviceId: 'weekend', date: MONDAY, isAdded: true },
    ],
  });

  const board = buildBoardResponse(
    'OA',
    'departures',
    {},
    createState(schedule, toInstant('07:30')),
  );

  expect(listTripIds(board)).toEqual(['bus']);
});
