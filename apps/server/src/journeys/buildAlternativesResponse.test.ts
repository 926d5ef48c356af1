import { createSchedule } from '../../test/factories/createSchedule';
import {
  createCancellation,
  createDelay,
  createSkippedStop,
  createState,
} from '../../test/factories/createSnapshot';
import { MONDAY, toInstant, TUESDAY } from '../../test/support/torontoTime';
import { formatTripNumbers } from '../../test/transit/formatTripNumbers';
import { buildAlternativesResponse } from './buildAlternativesResponse';

const TRAIN = { id: 'train', lineId: 'LW', stops: 'OA 08:00, CL 08:08, UN 08:30' };
const BUS = { id: 'bus', lineId: '18', stops: '00137 07:50, 02300 08:40' };

async function listTripNumbers({ trips = [TRAIN], now = '07:00', tripUpdates = [], ...query }) {
  const state = createState(await createSchedule({ trips }), toInstant(now), { tripUpdates });
  const { journeys } = buildAlternativesResponse({ originId: 'OA', destId: 'UN', ...query }, state);
  return journeys.map(formatTripNumbers);
}

it('lists trains and buses together, by arrival', async () => {
  expect(await listTripNumbers({ trips: [BUS, TRAIN] })).toEqual(['train', 'bus']);
});

it('orders by predicted arrival', async () => {
  const tripUpdates = [createDelay({ tripId: 'train', delayMin: 11 })];

  expect(await listTripNumbers({ trips: [BUS, TRAIN], tripUpdates })).toEqual(['bus', 'train']);
});

it('lists the next 5 departures of each mode', async () => {
  const trips = [0, 1, 2, 3, 4, 5].flatMap((index) => [
    { ...TRAIN, id: `T${index}`, stops: `OA 08:0${index}, UN 08:3${index}` },
    { ...BUS, id: `B${index}`, stops: `00137 08:1${index}, 02300 09:0${index}` },
  ]);

  const tripNumbers = await listTripNumbers({ trips });

  expect(tripNumbers.join(' ')).toBe('T0 T1 T2 T3 T4 B0 B1 B2 B3 B4');
});

it.each([
  [{ now: '07:59:59' }, ['train']],
  [{ now: '08:00' }, []],
  [{ now: '05:30' }, ['train']],
  [{ now: '05:29' }, []],
  [{ now: '04:00', time: '05:30' }, ['train']],
  [{ now: '05:30', time: '04:00' }, ['train']],
  [{ now: '08:01', time: '07:00' }, []],
])('for a train from 08:00 to 08:30, with %j lists %j', async (options, tripNumbers) => {
  expect(await listTripNumbers(options)).toEqual(tripNumbers);
});

it('lists a late run after its scheduled departure', async () => {
  const tripUpdates = [createDelay({ tripId: 'train', delayMin: 10 })];

  expect(await listTripNumbers({ now: '08:05', tripUpdates })).toEqual(['train']);
});

it('omits a cancelled run', async () => {
  const tripUpdates = [createCancellation({ tripId: 'train' })];

  expect(await listTripNumbers({ tripUpdates })).toEqual([]);
});

it.each([
  ['OA', 'CL', []],
  ['CL', 'UN', []],
  ['OA', 'UN', ['train']],
])('with CL skipped, from %s to %s lists %j', async (originId, destId, tripNumbers) => {
  const tripUpdates = [createSkippedStop({ tripId: 'train', stopId: 'CL' })];

  expect(await listTripNumbers({ originId, destId, tripUpdates })).toEqual(tripNumbers);
});

describe('through the hub', () => {
  const trips = [
    TRAIN,
    { id: 'first', lineId: 'LE', stops: 'UN 08:35, PIN 09:15' },
    { id: 'second', lineId: 'LE', stops: 'UN 09:05, PIN 09:45' },
  ];

  it('omits a dominated journey', async () => {
    expect(await listTripNumbers({ trips, destId: 'PIN' })).toEqual(['train+first']);
  });

  it('replaces a missed connection with the next one', async () => {
    const tripUpdates = [createDelay({ tripId: 'train', delayMin: 8 })];

    expect(await listTripNumbers({ trips, destId: 'PIN', tripUpdates })).toEqual(['train+second']);
  });
});

it('reports an unpublished timetable after lastServiceDate', async () => {
  const schedule = await createSchedule({ trips: [TRAIN], endDate: MONDAY });
  const query = { originId: 'OA', destId: 'UN', date: TUESDAY };

  const response = buildAlternativesResponse(query, createState(schedule, toInstant('07:00')));

  expect(response).toMatchObject({ isTimetablePublished: false, journeys: [] });
});
