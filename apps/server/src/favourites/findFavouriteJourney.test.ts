import { createFavourite } from '../../test/factories/createFavourite';
import { createSchedule } from '../../test/factories/createSchedule';
import { MONDAY } from '../../test/support/torontoTime';
import { findFavouriteJourney } from './findFavouriteJourney';

function createTrip(id, departureTime, lineId = 'LW') {
  return { id, lineId, stops: `OA ${departureTime}, UN 09:00` };
}

/** Matches a favourite that defaults to train 1000, the 08:00 from Oakville to Union. */
async function findTripIds(trips, favouriteFields) {
  const schedule = await createSchedule({ trips });
  const journey = findFavouriteJourney(schedule, createFavourite(favouriteFields), MONDAY);
  return journey?.legs.map(({ run }) => run.trip.id);
}

describe('a favourite of train 1000 at 08:00', () => {
  it('prefers the exact time to the trip number', async () => {
    const trips = [createTrip('1000', '08:02'), createTrip('2000', '08:00')];

    expect(await findTripIds(trips)).toEqual(['2000']);
  });

  it('breaks a tie at the exact time by trip number', async () => {
    const trips = [createTrip('0999', '08:00'), createTrip('1000', '08:00')];

    expect(await findTripIds(trips)).toEqual(['1000']);
  });

  it('reads 08:00:45 as the exact time', async () => {
    expect(await findTripIds([createTrip('2000', '08:00:45')])).toEqual(['2000']);
  });

  it.each(['07:30', '08:30'])('matches its number at %s', async (departureTime) => {
    expect(await findTripIds([createTrip('1000', departureTime)])).toEqual(['1000']);
  });

  it.each([
    ['its number at 07:29', createTrip('1000', '07:29')],
    ['its number at 08:31', createTrip('1000', '08:31')],
    ['another train at 08:01', createTrip('2000', '08:01')],
    ['another line', createTrip('1000', '08:00', 'MI')],
    ['the opposite direction', { id: '1000', lineId: 'LW', stops: 'UN 07:30, OA 08:00, BO 08:10' }],
    [
      "the previous service date's 32:00",
      { id: '1000', lineId: 'LW', stops: 'OA 32:00, UN 33:00' },
    ],
  ])('does not match %s', async (_description, trip) => {
    expect(await findTripIds([trip])).toBeUndefined();
  });

  it('resolves a saved stop id to its station', async () => {
    expect(await findTripIds([createTrip('1000', '08:00')], { originId: '00137' })).toEqual([
      '1000',
    ]);
  });
});

describe('a favourite of bus 1800 at 08:00', () => {
  const legs = [{ lineId: '18', tripNumber: '1800' }];

  it('prefers its number to a nearer bus', async () => {
    const trips = [createTrip('1800', '08:20', '18'), createTrip('1801', '08:01', '18')];

    expect(await findTripIds(trips, { legs })).toEqual(['1800']);
  });

  it('otherwise matches the nearest bus', async () => {
    const trips = [createTrip('1801', '07:56', '18'), createTrip('1802', '08:03', '18')];

    expect(await findTripIds(trips, { legs })).toEqual(['1802']);
  });

  it.each([
    ['08:05', ['1801']],
    ['08:06', undefined],
  ])('with another bus at %s matches %j', async (departureTime, tripIds) => {
    expect(await findTripIds([createTrip('1801', departureTime, '18')], { legs })).toEqual(tripIds);
  });
});

describe('the second leg of a favourite that reaches the hub at 09:00', () => {
  const trips = [
    createTrip('1000', '08:00'),
    { id: '9004', lineId: 'LE', stops: 'UN 09:04, PIN 09:44' },
    { id: '9010', lineId: 'LE', stops: 'UN 09:10, PIN 09:50' },
    { id: '9030', lineId: 'LE', stops: 'UN 09:30, PIN 10:10' },
  ];

  it.each([
    ['has the saved number, although that is dominated', '9030', '9030'],
    ['is the earliest when the saved number does not run', '9999', '9010'],
    ['is the earliest valid one when the saved number leaves too soon', '9004', '9010'],
  ])('%s', async (_description, tripNumber, expectedTripId) => {
    const legs = [
      { lineId: 'LW', tripNumber: '1000' },
      { lineId: 'LE', tripNumber },
    ];

    expect(await findTripIds(trips, { legs, destId: 'PIN' })).toEqual(['1000', expectedTripId]);
  });
});
