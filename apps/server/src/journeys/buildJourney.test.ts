import { createSchedule } from '../../test/factories/createSchedule';
import { createCancellation, createDelay, createState } from '../../test/factories/createSnapshot';
import { MONDAY, toInstant } from '../../test/support/torontoTime';
import { buildJourney } from './buildJourney';
import { getReferencedJourney } from './getReferencedJourney';
import { resolveLiveJourney } from './resolveLiveJourney';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: 'west', lineId: 'LW', blockId: 'A', stops: 'BO 07:50, OA 08:00, CL 08:08, UN 08:30' },
      { id: 'sameVehicle', lineId: 'LE', blockId: 'A', stops: 'UN 08:35, SC 08:55' },
      { id: 'connection', lineId: 'LE', stops: 'UN 08:35, PIN 09:15' },
      { id: 'next', lineId: 'LE', stops: 'UN 08:42, PIN 09:22' },
      { id: 'last', lineId: 'LE', stops: 'UN 09:05, PIN 09:45' },
    ],
  });
});

/** Builds the journey of a rider who boards at Oakville. */
function getJourney(reference, clockTime, feeds) {
  const state = createState(schedule, toInstant(clockTime), feeds);
  const journey = getReferencedJourney(schedule, {
    tripId: 'west',
    serviceDate: MONDAY,
    originId: 'OA',
    ...reference,
  });
  return buildJourney(resolveLiveJourney(journey, state), state);
}

function createFirstLegDelay(delayMin, fromStopId) {
  return { tripUpdates: [createDelay({ tripId: 'west', delayMin, fromStopId })] };
}

describe('a direct journey from 08:00 to 08:08', () => {
  const reference = { destId: 'CL' };

  it('holds its boarding and alighting stops only', () => {
    expect(getJourney(reference, '07:00')).toMatchObject({
      legs: [{ stops: [{ stationId: 'OA' }, { stationId: 'CL' }] }],
      transferStationId: null,
      isSameVehicle: false,
      connectionStatus: null,
    });
  });

  it.each([
    ['scheduled', '07:59'],
    ['running', '08:00'],
    ['completed', '08:08'],
  ])('is %s at %s, although its run is under way', (status, clockTime) => {
    expect(getJourney(reference, clockTime).status).toBe(status);
  });

  it.each([
    ['boarding', '07:59', 0],
    ['alighting', '08:00', 9],
  ])('has the delay of its %s stop at %s', (_stop, clockTime, delayMin) => {
    const journey = getJourney(reference, clockTime, createFirstLegDelay(9, 'CL'));

    expect(journey.delayMin).toBe(delayMin);
  });

  it('has predicted times in departAt and arriveAt', () => {
    expect(getJourney(reference, '07:55', createFirstLegDelay(3))).toMatchObject({
      departAt: toInstant('08:03'),
      arriveAt: toInstant('08:11'),
    });
  });
});

describe('the same vehicle, 5 minutes at the hub, with its first leg 20 minutes late', () => {
  const reference = { onwardTripId: 'sameVehicle' };
  const feeds = createFirstLegDelay(20);

  it('is estimated to arrive 15 minutes late', () => {
    expect(getJourney(reference, '07:55', feeds).legs[1].stops[1]).toMatchObject({
      predArr: toInstant('09:10'),
      isEstimate: true,
    });
  });

  it.each([
    [20, '07:55'],
    [20, '08:49'],
    [15, '08:50'],
    [15, '09:09'],
  ])('is delayed by %i minutes at %s', (delayMin, clockTime) => {
    expect(getJourney(reference, clockTime, feeds)).toMatchObject({ status: 'delayed', delayMin });
  });
});

describe('a change of vehicle with 5 minutes at the hub', () => {
  const reference = { onwardTripId: 'connection' };

  it('has the hub as its transfer station', () => {
    expect(getJourney(reference, '07:00').transferStationId).toBe('UN');
  });

  it.each([
    ['ok', 0],
    ['atRisk', 1],
    ['atRisk', 299],
    ['missed', 300],
  ])('is %s when the first leg is %i seconds late', (connectionStatus, delaySeconds) => {
    const journey = getJourney(reference, '07:55', createFirstLegDelay(delaySeconds / 60));

    expect(journey.connectionStatus).toBe(connectionStatus);
  });

  it('is ok when the second leg is equally late', () => {
    const tripUpdates = ['west', 'connection'].map((tripId) =>
      createDelay({ tripId, delayMin: 8 }),
    );

    expect(getJourney(reference, '07:55', { tripUpdates }).connectionStatus).toBe('ok');
  });

  it('is ok while the second leg is held at the hub', () => {
    const hubPlatforms = [{ tripNumber: 'connection', platform: '7' }];

    const journey = getJourney(reference, '08:45', { ...createFirstLegDelay(8), hubPlatforms });

    expect(journey.connectionStatus).toBe('ok');
  });

  it.each([
    [4, null],
    [7, toInstant('09:22')],
    [8, toInstant('09:45')],
    [31, null],
  ])('with the first leg %i minutes late has onwardArriveAt %s', (delayMin, onwardArriveAt) => {
    const journey = getJourney(reference, '07:55', createFirstLegDelay(delayMin));

    expect(journey.onwardArriveAt).toBe(onwardArriveAt);
  });

  it('keeps onwardArriveAt after the onward run has left', () => {
    const journey = getJourney(reference, '08:50', createFirstLegDelay(7));

    expect(journey.onwardArriveAt).toBe(toInstant('09:22'));
  });

  it('is cancelled, and not missed, when its second leg is cancelled', () => {
    const tripUpdates = [
      createDelay({ tripId: 'west', delayMin: 8 }),
      createCancellation({ tripId: 'connection' }),
    ];

    expect(getJourney(reference, '07:55', { tripUpdates })).toMatchObject({
      status: 'cancelled',
      connectionStatus: 'ok',
    });
  });
});
