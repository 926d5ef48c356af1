import { createSchedule } from '../../test/factories/createSchedule';
import { createCancellation, createDelay, createState } from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';
import { alignSnapshot } from './alignSnapshot';

const TRIP = { id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' };
const DELAY = createDelay({ tripId: '1000', delayMin: 8 });

/** Applies the trip update, then replaces the timetable with one in which the trip has changed. */
async function findAlignedPrediction(tripUpdate, tripChanges) {
  const oldSchedule = await createSchedule({ trips: [TRIP] });
  const newSchedule = await createSchedule({ trips: [{ ...TRIP, ...tripChanges }] });
  const { snapshot } = createState(oldSchedule, toInstant('07:50'), { tripUpdates: [tripUpdate] });
  return alignSnapshot(snapshot, newSchedule).predictionsByRunKey.get('2026-11-09/1000');
}

describe('alignSnapshot', () => {
  it('keeps the delays of a run whose calls are unchanged', async () => {
    const { calls } = await findAlignedPrediction(DELAY, { headsign: 'Toronto' });

    expect(calls.map((call) => call.arrivalDelaySeconds)).toEqual([480, 480]);
  });

  it('gives a run with an added stop one empty prediction per call', async () => {
    const { calls } = await findAlignedPrediction(DELAY, { stops: 'OA 08:00, CL 08:10, UN 08:30' });

    expect(calls.map((call) => call.arrivalDelaySeconds)).toEqual([null, null, null]);
  });

  it('clears the delays of a run whose times have changed', async () => {
    const { calls } = await findAlignedPrediction(DELAY, { stops: 'OA 08:05, UN 08:35' });

    expect(calls.map((call) => call.arrivalDelaySeconds)).toEqual([null, null]);
  });

  it('keeps the cancellation of a run whose times have changed', async () => {
    const cancellation = createCancellation({ tripId: '1000' });

    const prediction = await findAlignedPrediction(cancellation, { stops: 'OA 08:05, UN 08:35' });

    expect(prediction.isCancelled).toBe(true);
  });

  it('removes a run that has left the timetable', async () => {
    expect(await findAlignedPrediction(DELAY, { id: '1002' })).toBeUndefined();
  });
});
