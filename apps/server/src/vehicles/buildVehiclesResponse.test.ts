import { createSchedule } from '../../test/factories/createSchedule';
import {
  advanceState,
  createDelay,
  createState,
  failFeed,
} from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';
import { buildVehiclesResponse } from './buildVehiclesResponse';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: 'west', lineId: 'LW', blockId: 'A', headsign: 'Union', stops: 'OA 08:00, UN 08:30' },
      { id: 'east', lineId: 'LE', blockId: 'A', stops: 'UN 08:35, PIN 09:15' },
    ],
  });
});

function createVehicleState(clockTime, vehicles, tripUpdates = []) {
  const position = { lat: 43.5, lon: -79.6, updatedAtMs: Date.parse(toInstant(clockTime)) };
  const vehiclePositions = vehicles.map((vehicle) => ({ ...position, ...vehicle }));
  return createState(schedule, toInstant(clockTime), { tripUpdates, vehiclePositions });
}

it("gives each position its run's line, headsign, delay and vehicle", () => {
  const tripUpdates = [createDelay({ tripId: 'west', delayMin: 8, vehicleId: 'V412' })];
  const state = createVehicleState('08:15', [{ tripId: 'west', bearing: 45 }], tripUpdates);

  expect(buildVehiclesResponse(state).vehiclePositions).toMatchObject([
    {
      vehicleId: 'V412',
      lineId: 'LW',
      headsign: 'Union',
      status: 'delayed',
      delayMin: 8,
      hasPrediction: true,
      lat: 43.5,
      lon: -79.6,
      bearing: 45,
      updatedAt: toInstant('08:15'),
    },
  ]);
});

it('has defaults for a position without a vehicle id, bearing or prediction', () => {
  const state = createVehicleState('08:15', [{ tripId: 'west' }]);

  expect(buildVehiclesResponse(state).vehiclePositions).toMatchObject([
    { vehicleId: 'west', bearing: null, hasPrediction: false },
  ]);
});

it('does not count an estimate as a prediction', () => {
  const tripUpdates = [createDelay({ tripId: 'west', delayMin: 20 })];
  const state = createVehicleState('08:25', [{ tripId: 'east' }], tripUpdates);

  expect(buildVehiclesResponse(state).vehiclePositions).toMatchObject([
    { delayMin: 15, hasPrediction: false },
  ]);
});

it('drops a position when it becomes older than 5 minutes', () => {
  const state = createVehicleState('08:15', [{ tripId: 'west' }]);

  const positionCounts = ['08:20:00', '08:20:01']
    .map((clockTime) => ({ ...state, nowMs: Date.parse(toInstant(clockTime)) }))
    .map((laterState) => buildVehiclesResponse(laterState).vehiclePositions.length);

  expect(positionCounts).toEqual([1, 0]);
});

it('shows a new snapshot within the same second', () => {
  const earlierState = createVehicleState('08:15', [{ tripId: 'west' }]);
  buildVehiclesResponse(earlierState);

  const state = advanceState(earlierState, toInstant('08:15:00.5'), { vehiclePositions: [] });

  expect(buildVehiclesResponse(state).vehiclePositions).toEqual([]);
});

it.each([
  ['08:29', 'west'],
  ['08:31', 'east'],
])('at %s shows a vehicle that is listed on two runs on %s only', (clockTime, tripId) => {
  const state = createVehicleState(clockTime, [
    { tripId: 'east', vehicleId: 'V412' },
    { tripId: 'west', vehicleId: 'V412' },
  ]);

  expect(buildVehiclesResponse(state).vehiclePositions).toMatchObject([{ tripId }]);
});

it.each(['vehiclePositions', 'tripUpdates'])('sets staleSince when %s fails', (feedName) => {
  const state = failFeed(createVehicleState('08:15', []), toInstant('08:16'), feedName);

  expect(buildVehiclesResponse(state).staleSince).toBe(toInstant('08:15'));
});
