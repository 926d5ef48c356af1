import { createFavourite } from '../../test/factories/createFavourite';
import { createSchedule } from '../../test/factories/createSchedule';
import {
  advanceState,
  createCancellation,
  createDelay,
  createSkippedStop,
  createState,
} from '../../test/factories/createSnapshot';
import {
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  toInstant,
  TUESDAY,
} from '../../test/support/torontoTime';
import { formatTripNumbers } from '../../test/transit/formatTripNumbers';
import { buildNextRun } from './buildNextRun';

const TRIP = { id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' };
const CANCELLATION = createCancellation({ tripId: '1000' });

function createFavouriteDelay(delayMin) {
  return createDelay({ tripId: '1000', delayMin });
}

/** The favourite defaults to TRIP, Monday to Friday, with an accessTimeMin of 15. */
async function getNextRun({
  trips = [TRIP],
  now = toInstant('07:00'),
  tripUpdates = [],
  ...fields
}) {
  const state = createState(await createSchedule({ trips }), now, { tripUpdates });
  return buildNextRun(createFavourite(fields), state);
}

describe('journey', () => {
  it.each([
    ['an on-time', '08:29:59', MONDAY, []],
    ['an on-time', '08:30', TUESDAY, []],
    ['a late', '08:39:59', MONDAY, [createFavouriteDelay(10)]],
    ['a late', '08:40', TUESDAY, [createFavouriteDelay(10)]],
    ['a cancelled', '08:29:59', MONDAY, [CANCELLATION]],
    ['a cancelled', '08:30', TUESDAY, [CANCELLATION]],
  ])('with %s run, at %s is that of %s', async (_run, clockTime, serviceDate, tripUpdates) => {
    const nextRun = await getNextRun({ now: toInstant(clockTime), tripUpdates });

    expect(nextRun).toMatchObject({ isRunningToday: true, journey: { legs: [{ serviceDate }] } });
  });

  it('skips dates outside daysOfWeek', async () => {
    const nextRun = await getNextRun({ daysOfWeek: [5] });

    expect(nextRun).toMatchObject({
      isRunningToday: false,
      journey: { departAt: toInstant('08:00', FRIDAY) },
    });
  });

  it('skips dates in daysOfWeek on which the trip does not run', async () => {
    const nextRun = await getNextRun({
      trips: [{ ...TRIP, serviceId: 'weekday' }],
      daysOfWeek: [1, 6],
      now: toInstant('07:00', SATURDAY),
    });

    expect(nextRun).toMatchObject({
      isRunningToday: false,
      journey: { departAt: toInstant('08:00', NEXT_MONDAY) },
    });
  });

  it.each([
    ['00:05', FRIDAY, toInstant('00:20', SATURDAY), true],
    ['00:50', NEXT_MONDAY, toInstant('2026-11-17 00:20'), false],
  ])(
    'for a weekday 24:20, on Saturday at %s is that of %s',
    async (clockTime, serviceDate, departAt, isRunningToday) => {
      const nextRun = await getNextRun({
        trips: [{ ...TRIP, stops: 'OA 24:20, UN 24:50' }],
        schedDepTime: '24:20',
        now: toInstant(clockTime, SATURDAY),
      });

      expect(nextRun).toMatchObject({
        isRunningToday,
        journey: { departAt, legs: [{ serviceDate }] },
      });
    },
  );

  it('reports a timetable change as shiftMin', async () => {
    const nextRun = await getNextRun({ schedDepTime: '08:02' });

    expect(nextRun.shiftMin).toBe(-2);
  });

  it('is null, with the closest journey, when the trip has left the timetable', async () => {
    const trips = [
      { id: 'earlier', lineId: 'LW', stops: 'OA 07:40, UN 08:10' },
      { id: 'closest', lineId: 'LW', stops: 'OA 08:10, UN 08:40' },
    ];

    expect(await getNextRun({ trips })).toMatchObject({
      journey: null,
      isRunningToday: false,
      closestJourney: { legs: [{ tripId: 'closest' }] },
    });
  });

  it.each([{ originId: 'closed' }, { destId: 'closed' }, { destId: '00137' }])(
    'is null, without a closest journey, for %j',
    async (fields) => {
      expect(await getNextRun(fields)).toMatchObject({
        journey: null,
        leaveAt: null,
        closestJourney: null,
      });
    },
  );
});

describe('leave times for an 08:00 train and an accessTimeMin of 15', () => {
  it.each([
    ['on time', 0, toInstant('07:44'), null],
    ['30 seconds late', 0.5, toInstant('07:44'), null],
    ['10 minutes late', 10, toInstant('07:44'), toInstant('07:54')],
    ['2 minutes early', -2, toInstant('07:42'), null],
  ])('when it is %s', async (_description, delayMin, leaveAt, delayedLeaveAt) => {
    const nextRun = await getNextRun({ tripUpdates: [createFavouriteDelay(delayMin)] });

    expect(nextRun).toMatchObject({ leaveAt, delayedLeaveAt });
  });
});

it('keeps leaveAt at 07:44 for a train that is 10 minutes late at 07:40 and on time at 07:55', async () => {
  const schedule = await createSchedule({ trips: [TRIP] });
  const lateState = createState(schedule, toInstant('07:40'), {
    tripUpdates: [createFavouriteDelay(10)],
  });
  const onTimeState = advanceState(lateState, toInstant('07:55'), {
    tripUpdates: [createFavouriteDelay(0)],
  });

  const nextRuns = [lateState, onTimeState].map((state) => buildNextRun(createFavourite(), state));

  expect(nextRuns.map(({ leaveAt }) => leaveAt)).toEqual([toInstant('07:44'), toInstant('07:44')]);
});

it('subtracts no door-closing minute for a bus', async () => {
  const nextRun = await getNextRun({
    trips: [{ ...TRIP, lineId: '18' }],
    legs: [{ lineId: '18', tripNumber: '1000' }],
  });

  expect(nextRun.leaveAt).toBe(toInstant('07:45'));
});

describe('alternativeJourney', () => {
  const trips = [
    { id: 'earlier', lineId: 'LW', stops: 'OA 07:30, UN 08:00' },
    TRIP,
    { id: 'bus', lineId: '18', stops: '00137 08:05, 02300 08:55' },
    { id: 'next', lineId: 'LW', stops: 'OA 08:10, UN 08:40' },
    { id: 'last', lineId: 'LW', stops: 'OA 08:30, UN 09:00' },
  ];

  it.each([
    ['is cancelled', CANCELLATION],
    ['skips the origin', createSkippedStop({ tripId: '1000', stopId: 'OA' })],
    ['skips the destination', createSkippedStop({ tripId: '1000', stopId: 'UN' })],
    ['is 15 minutes late', createFavouriteDelay(15)],
  ])('is the later departure that arrives first when the run %s', async (_cause, tripUpdate) => {
    const nextRun = await getNextRun({ trips, tripUpdates: [tripUpdate] });

    expect(nextRun).toMatchObject({
      alternativeJourney: { legs: [{ tripId: 'next' }] },
      alternativeLeaveAt: toInstant('07:54'),
    });
  });

  it.each([
    ['is 14 minutes late', '07:00', [createFavouriteDelay(14)]],
    ['is 30 minutes late and nothing arrives sooner', '08:00', [createFavouriteDelay(30)]],
    ['can just be caught', '07:44', []],
    ['can be caught if its delay holds', '07:50', [createFavouriteDelay(6)]],
    ['has departed', '08:00', []],
  ])('is null when the run %s', async (_description, clockTime, tripUpdates) => {
    const nextRun = await getNextRun({ trips, now: toInstant(clockTime), tripUpdates });

    expect(nextRun).toMatchObject({ alternativeJourney: null, alternativeLeaveAt: null });
  });

  it.each([
    ['07:44:01', 'next'],
    ['07:54:00', 'next'],
    ['07:54:01', 'last'],
  ])('at %s, too late for the run, is the %s train', async (clockTime, tripNumber) => {
    const nextRun = await getNextRun({ trips, now: toInstant(clockTime) });

    expect(formatTripNumbers(nextRun.alternativeJourney)).toBe(tripNumber);
  });

  it('is never a cancelled run', async () => {
    const tripUpdates = [CANCELLATION, createCancellation({ tripId: 'next' })];

    const nextRun = await getNextRun({ trips, tripUpdates });

    expect(formatTripNumbers(nextRun.alternativeJourney)).toBe('bus');
  });

  it('takes a later second leg when the connection is missed', async () => {
    const nextRun = await getNextRun({
      trips: [
        TRIP,
        { id: '9000', lineId: 'LE', stops: 'UN 08:35, PIN 09:15' },
        { id: '9002', lineId: 'LE', stops: 'UN 09:05, PIN 09:45' },
      ],
      destId: 'PIN',
      legs: [
        { lineId: 'LW', tripNumber: '1000' },
        { lineId: 'LE', tripNumber: '9000' },
      ],
      tripUpdates: [createFavouriteDelay(8)],
    });

    expect(formatTripNumbers(nextRun.alternativeJourney)).toBe('1000+9002');
  });
});

it('matches again on a new day of the same schedule', async () => {
  const schedule = await createSchedule({ trips: [TRIP] });
  buildNextRun(createFavourite(), createState(schedule, toInstant('07:00', MONDAY)));

  const nextRun = buildNextRun(
    createFavourite(),
    createState(schedule, toInstant('07:00', FRIDAY)),
  );

  expect(nextRun.journey.departAt).toBe(toInstant('08:00', FRIDAY));
});
