import { createSchedule } from '../../test/factories/createSchedule';
import { createDelay, createState, createTripUpdate } from '../../test/factories/createSnapshot';
import { MONDAY, toInstant } from '../../test/support/torontoTime';
import { estimateDelaySeconds } from './estimateDelaySeconds';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: 'first', stops: 'OA 08:00, UN 08:30' },
      { id: 'second', stops: 'UN 08:40, OA 09:10' },
      { id: 'third', stops: 'OA 09:15, UN 09:45' },
      { id: 'fourth', stops: 'EX 09:50, OA 10:10' },
      { id: 'overlapping', stops: 'OA 10:00, UN 10:30' },
    ].map((trip) => ({ ...trip, lineId: 'LW', blockId: 'block' })),
  });
});

function getEstimate(tripId, feeds) {
  const { snapshot } = createState(schedule, toInstant('08:10'), feeds);
  return estimateDelaySeconds(schedule.findServiceDay(MONDAY).findRun(tripId), snapshot);
}

it('subtracts the 10-minute layover from the inbound delay', () => {
  const tripUpdates = [createDelay({ tripId: 'first', delayMin: 11 })];

  expect(getEstimate('second', { tripUpdates })).toBe(60);
});

it('returns null when the vehicle arrives exactly at the departure time', () => {
  const tripUpdates = [createDelay({ tripId: 'first', delayMin: 10 })];

  expect(getEstimate('second', { tripUpdates })).toBeNull();
});

it('returns null when the run has its own prediction', () => {
  const tripUpdates = [
    createDelay({ tripId: 'first', delayMin: 30 }),
    createDelay({ tripId: 'second', delayMin: 0 }),
  ];

  expect(getEstimate('second', { tripUpdates })).toBeNull();
});

it('estimates a run whose update predicts no time', () => {
  const tripUpdates = [
    createDelay({ tripId: 'first', delayMin: 30 }),
    createTripUpdate({ tripId: 'second', vehicleId: 'V1' }),
  ];

  expect(getEstimate('second', { tripUpdates })).toBe(20 * 60);
});

it('carries an estimate through a further 5-minute layover', () => {
  const tripUpdates = [createDelay({ tripId: 'first', delayMin: 30 })];

  expect(getEstimate('third', { tripUpdates })).toBe(15 * 60);
});

it('returns null when the previous run ends at another station', () => {
  const tripUpdates = [createDelay({ tripId: 'third', delayMin: 30 })];

  expect(getEstimate('fourth', { tripUpdates })).toBeNull();
});

it('returns null when the previous run is cancelled', () => {
  const tripUpdates = [createDelay({ tripId: 'first', delayMin: 30 })];
  const cancellations = [{ tripNumber: 'first', isCancelled: true, skippedStopIds: [] }];

  expect(getEstimate('second', { tripUpdates, cancellations })).toBeNull();
});

it('returns null for a run that is scheduled to leave before the previous run ends', () => {
  const tripUpdates = [createDelay({ tripId: 'fourth', delayMin: 0 })];

  expect(getEstimate('overlapping', { tripUpdates })).toBeNull();
});
