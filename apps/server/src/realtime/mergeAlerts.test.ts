import { createSchedule } from '../../test/factories/createSchedule';
import { advanceState, createAlert, createState } from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';

/** Applies each list of alerts as one response, and returns the resulting alerts. */
async function replayResponses(...responses) {
  const schedule = await createSchedule({
    trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
  });
  const now = toInstant('08:00');
  const { snapshot } = responses.reduce(
    (state, alerts) => advanceState(state, now, { alerts: alerts.map(createAlert) }),
    createState(schedule, now),
  );
  return snapshot.alerts;
}

describe('mergeAlerts', () => {
  it('gives an update the id of its root after its parents have left the feed', async () => {
    const alerts = await replayResponses(
      [{ id: 'M1' }],
      [{ id: 'M2', parentId: 'M1' }],
      [],
      [{ id: 'M3', parentId: 'M2' }],
    );

    expect(alerts).toMatchObject([{ id: 'M1' }]);
  });

  it('takes an unknown parent as the root', async () => {
    const alerts = await replayResponses([{ id: 'M3', parentId: 'M2' }]);

    expect(alerts).toMatchObject([{ id: 'M2' }]);
  });

  it('keeps only the update when one response also lists its parent', async () => {
    const alerts = await replayResponses([
      { id: 'M1' },
      { id: 'M2', parentId: 'M1', header: 'Moving again' },
    ]);

    expect(alerts).toMatchObject([{ id: 'M1', header: 'Moving again' }]);
  });

  it('ends an alert that leaves the feed', async () => {
    const alerts = await replayResponses([{ id: 'M1' }], []);

    expect(alerts).toEqual([]);
  });
});
