import { createSchedule } from '../../test/factories/createSchedule';
import {
  createCancellation,
  createDelay,
  createSkippedStop,
  createState,
} from '../../test/factories/createSnapshot';
import { MONDAY, toInstant, TUESDAY } from '../../test/support/torontoTime';
import { formatTripNumbers } from '../../test/transit/formatTripNumbers';
import { buildJourneysResponse } from './buildJourneysResponse';

const WEST = { id: 'west', lineId: 'LW', stops: 'OA 08:00, CL 08:08, UN 08:30' };
const EAST = { id: 'east', lineId: 'LE', stops: 'UN 08:45, PIN 09:25' };

/** Searches a timetable that covers Monday only, unless `endDate` extends it. */
async function searchJourneys({
  trips,
  endDate = MONDAY,
  now = toInstant('07:00'),
  feeds = {},
  ...query
}) {
  const schedule = await createSchedule({ trips, startDate: MONDAY, endDate });
  const state = createState(schedule, now, feeds);
  return buildJourneysResponse({ originId: 'OA', destId: 'PIN', ...query }, state);
}

async function listTripNumbers(options) {
  const { journeys } = await searchJourneys(options);
  return journeys.map(formatTripNumbers);
}

describe('direct journeys', () => {
  it.each([
    ['runs the other way', 'UN 08:00, OA 08:30'],
    ['has no pickup at the origin', 'BO 07:50, OA 08:00 noPickup, UN 08:30'],
    ['has no drop-off at the destination', 'OA 08:00, UN 08:30 noDropOff, DA 08:40'],
  ])('omits a trip that %s', async (_description, stops) => {
    expect(await listTripNumbers({ trips: [{ ...WEST, stops }], destId: 'UN' })).toEqual([]);
  });

  it('boards a loop at its last call before the destination', async () => {
    const trips = [{ ...WEST, stops: 'OA 08:00, BO 08:10, OA 08:20, UN 08:50' }];

    const { journeys } = await searchJourneys({ trips, destId: 'UN' });

    expect(journeys).toMatchObject([{ departAt: toInstant('08:20') }]);
  });

  it('keeps a trip that an express overtakes', async () => {
    const trips = [WEST, { id: 'express', lineId: 'LW', stops: 'OA 08:05, UN 08:25' }];

    expect(await listTripNumbers({ trips, destId: 'UN' })).toEqual(['west', 'express']);
  });

  it('lists a cancelled trip as cancelled', async () => {
    const feeds = { tripUpdates: [createCancellation({ tripId: 'west' })] };

    const { journeys } = await searchJourneys({ trips: [WEST], feeds, destId: 'UN' });

    expect(journeys).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('through-hub journeys', () => {
  it.each([
    ['08:34', []],
    ['08:35', ['west+east']],
    ['09:10', ['west+east']],
    ['09:11', []],
  ])('pairs an 08:30 arrival and a %s departure as %j', async (departureTime, tripNumbers) => {
    const trips = [WEST, { ...EAST, stops: `UN ${departureTime}, PIN 10:00` }];

    expect(await listTripNumbers({ trips })).toEqual(tripNumbers);
  });

  it('needs no minimum transfer time when the same vehicle continues', async () => {
    const trips = [
      { ...WEST, blockId: 'block' },
      { ...EAST, blockId: 'block', stops: 'UN 08:32, PIN 09:12' },
    ];

    const { journeys } = await searchJourneys({ trips });

    expect(journeys).toMatchObject([{ isSameVehicle: true, connectionStatus: null }]);
  });

  it.each([
    ['outside the corridor', 'MI'],
    ['of the first leg', 'LW'],
  ])('omits a second leg on a line %s', async (_description, lineId) => {
    expect(await listTripNumbers({ trips: [WEST, { ...EAST, lineId }] })).toEqual([]);
  });

  it('pairs runs of two service dates', async () => {
    const trips = [
      { ...WEST, stops: 'OA 23:25, UN 23:55' },
      { ...EAST, stops: 'UN 00:10, PIN 00:50' },
    ];

    const { journeys } = await searchJourneys({ trips, endDate: TUESDAY });

    expect(journeys).toMatchObject([{ legs: [{ serviceDate: MONDAY }, { serviceDate: TUESDAY }] }]);
  });
});

describe('a dominated two-leg journey', () => {
  const laterWest = { id: 'laterWest', lineId: 'LW', stops: 'OA 08:10, UN 08:40' };

  it('is dropped for one that leaves later', async () => {
    expect(await listTripNumbers({ trips: [WEST, laterWest, EAST] })).toEqual(['laterWest+east']);
  });

  it('is dropped for one that arrives earlier', async () => {
    const laterEast = { id: 'laterEast', lineId: 'LE', stops: 'UN 09:00, PIN 09:40' };

    expect(await listTripNumbers({ trips: [WEST, EAST, laterEast] })).toEqual(['west+east']);
  });

  it('is dropped for a direct trip with equal times', async () => {
    const trips = [
      { ...WEST, blockId: 'block' },
      { ...EAST, blockId: 'block' },
      { id: 'xBus', lineId: '18', stops: 'OA 08:00, PIN 09:25' },
    ];

    expect(await listTripNumbers({ trips })).toEqual(['xBus']);
  });

  it('is kept once among equals', async () => {
    const trips = [WEST, { ...WEST, id: 'west2' }, EAST];

    expect(await listTripNumbers({ trips })).toHaveLength(1);
  });

  it('is kept when it has fewer connections', async () => {
    const trips = [{ ...WEST, blockId: 'block' }, laterWest, { ...EAST, blockId: 'block' }];

    expect(await listTripNumbers({ trips })).toEqual(['west+east', 'laterWest+east']);
  });

  it.each([
    ['is cancelled', createCancellation({ tripId: 'laterWest' })],
    ['skips the origin', createSkippedStop({ tripId: 'laterWest', stopId: 'OA' })],
    ['misses its connection', createDelay({ tripId: 'laterWest', delayMin: 8 })],
  ])('is kept when the better one %s', async (_description, tripUpdate) => {
    const trips = [WEST, laterWest, EAST];

    const tripNumbers = await listTripNumbers({ trips, feeds: { tripUpdates: [tripUpdate] } });

    expect(tripNumbers).toEqual(['west+east', 'laterWest+east']);
  });
});

describe('the searched time, for a trip from 08:00 to 08:30', () => {
  const search = { trips: [WEST], destId: 'UN' };

  it.each([
    [{ time: '08:00' }, ['west']],
    [{ time: '08:01' }, []],
    [{ time: '08:30', arriveBy: true }, ['west']],
    [{ time: '08:29', arriveBy: true }, []],
  ])('with %j lists %j', async (query, tripNumbers) => {
    expect(await listTripNumbers({ ...search, ...query })).toEqual(tripNumbers);
  });

  it('defaults to now', async () => {
    expect(await listTripNumbers({ ...search, now: toInstant('08:03') })).toEqual([]);
  });

  it('includes a late run that has yet to leave', async () => {
    const feeds = { tripUpdates: [createDelay({ tripId: 'west', delayMin: 10 })] };

    expect(await listTripNumbers({ ...search, feeds, now: toInstant('08:03') })).toEqual(['west']);
  });

  it('includes a run that is held at the hub', async () => {
    const feeds = { hubPlatforms: [{ tripNumber: 'east', platform: '7' }] };
    const now = toInstant('09:00');

    expect(await listTripNumbers({ trips: [EAST], originId: 'UN', feeds, now })).toEqual(['east']);
  });

  it('defaults to the current clock time on another date', async () => {
    const trips = [WEST, { id: 'early', lineId: 'LW', stops: 'OA 06:59, UN 07:30' }];

    const tripNumbers = await listTripNumbers({
      ...search,
      trips,
      endDate: TUESDAY,
      date: TUESDAY,
    });

    expect(tripNumbers).toEqual(['west']);
  });

  it('can be 30 days ahead', async () => {
    const options = { ...search, endDate: '2026-12-31', date: '2026-12-09' };

    const { journeys } = await searchJourneys(options);

    expect(journeys).toMatchObject([
      { status: 'scheduled', departAt: toInstant('08:00', '2026-12-09') },
    ]);
  });

  it('reports an unpublished timetable after lastServiceDate', async () => {
    const response = await searchJourneys({ ...search, date: TUESDAY, arriveBy: true });

    expect(response).toMatchObject({
      isTimetablePublished: false,
      journeys: [],
      earlierCursor: null,
      laterCursor: null,
    });
  });
});
