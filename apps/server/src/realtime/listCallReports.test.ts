import { createSchedule } from '../../test/factories/createSchedule';
import { createTripUpdate } from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';
import { listCallReports } from './listCallReports';

const THREE_STOPS = 'OA 08:00 #1, CL 08:10 #8, UN 08:30 #14';
const LOOP = 'OA 08:00, CL 08:10, OA 08:20';

/** Returns the arrival delay of each call, or the kind of a report that has none. */
async function listArrivalDelays(stops, stopTimeUpdates, delaySeconds?) {
  const schedule = await createSchedule({ trips: [{ id: '1000', lineId: '18', stops }] });
  const run = schedule.findServiceDay('2026-11-09').findRun('1000');
  const reports = listCallReports(run, createTripUpdate({ stopTimeUpdates, delaySeconds }));
  return reports.map((report) => report.arrivalDelaySeconds ?? report.kind);
}

describe('listCallReports', () => {
  it('carries a delay to later stops and not to earlier ones', async () => {
    const updates = [{ stopSequence: 8, arrival: { delaySeconds: 300 } }];

    expect(await listArrivalDelays(THREE_STOPS, updates)).toEqual(['absent', 300, 300]);
  });

  it('carries the departure delay when it differs from the arrival delay', async () => {
    const updates = [
      { stopId: 'CL', arrival: { delaySeconds: 60 }, departure: { delaySeconds: 240 } },
    ];

    expect(await listArrivalDelays(THREE_STOPS, updates)).toEqual(['absent', 60, 240]);
  });

  it('stops carrying a delay at NO_DATA', async () => {
    const updates = [
      { stopId: 'OA', departure: { delaySeconds: 300 } },
      { stopId: 'CL', scheduleRelationship: 'NO_DATA' },
    ];

    expect(await listArrivalDelays(THREE_STOPS, updates)).toEqual([300, 'noData', 'noData']);
  });

  it('carries a delay through a skipped stop, whatever time that stop has', async () => {
    const updates = [
      { stopId: 'OA', departure: { delaySeconds: 300 } },
      { stopId: 'CL', scheduleRelationship: 'SKIPPED', departure: { delaySeconds: 0 } },
    ];

    expect(await listArrivalDelays(THREE_STOPS, updates)).toEqual([300, 'skipped', 300]);
  });

  it('derives the arrival at the last stop from its departure', async () => {
    const updates = [{ stopId: 'UN', departure: { delaySeconds: 480 } }];

    expect(await listArrivalDelays(THREE_STOPS, updates)).toEqual(['absent', 'absent', 480]);
  });

  it('prefers timeMs to delaySeconds', async () => {
    const departure = { timeMs: Date.parse(toInstant('08:08')), delaySeconds: 0 };

    expect(await listArrivalDelays(THREE_STOPS, [{ stopId: 'OA', departure }])).toEqual([
      480, 480, 480,
    ]);
  });

  it('applies the delay of the trip until the first stop time update', async () => {
    const updates = [{ stopId: 'UN', arrival: { delaySeconds: 60 } }];

    expect(await listArrivalDelays(THREE_STOPS, updates, 180)).toEqual([180, 180, 60]);
  });

  it('ignores a stop id that a loop visits twice', async () => {
    const updates = [{ stopId: 'OA', departure: { delaySeconds: 300 } }];

    expect(await listArrivalDelays(LOOP, updates)).toEqual(['absent', 'absent', 'absent']);
  });

  it('selects one visit of a loop by stopSequence', async () => {
    const updates = [{ stopId: 'OA', stopSequence: 3, arrival: { delaySeconds: 300 } }];

    expect(await listArrivalDelays(LOOP, updates)).toEqual(['absent', 'absent', 300]);
  });

  it('reports once for two consecutive stops in one station', async () => {
    const stops = 'BO 07:50, 00137 07:58, OA 08:00, UN 08:30';
    const updates = [{ stopId: '00137', departure: { delaySeconds: 120 } }];

    expect(await listArrivalDelays(stops, updates)).toEqual(['absent', 120, 120]);
  });
});
