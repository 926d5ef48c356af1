import { formatClockTime } from '@departure-tracker/domain';

import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { TEST_REGION } from '../../test/factories/createSchedule';
import { createSampleArchive } from './createSampleArchive';

describe('the sample network on 2026-11-09', () => {
  let timetable;
  let today;

  beforeAll(async () => {
    const archive = createSampleArchive(Date.parse('2026-11-09T23:00:00-05:00'));
    timetable = await parseTimetable(archive, TEST_REGION);
    today = buildSchedule([timetable]).findServiceDay('2026-11-09');
  });

  it('runs from a month before until 45 days after', () => {
    expect(timetable).toMatchObject({
      firstServiceDate: '2026-10-09',
      lastServiceDate: '2026-12-24',
    });
  });

  it('has at least 30 stations', () => {
    expect(timetable.stations.length).toBeGreaterThanOrEqual(30);
  });

  it('has a hub departure in each hour of the day', () => {
    const hours = today
      .listDepartures('UN')
      .map(({ timeMs }) => formatClockTime(timeMs, timetable.timeZone).slice(0, 2));

    expect(new Set(hours).size).toBe(24);
  });

  it('continues a Lakeshore West train as a Lakeshore East train', () => {
    expect(today.findRun('LE-9000').previousRun.trip.id).toBe('LW-1000');
  });

  it('serves Milton by train and by bus', () => {
    const modes = today.listArrivals('ML').map(({ run }) => run.trip.line.mode);

    expect(new Set(modes)).toEqual(new Set(['train', 'bus']));
  });

  it('has a bus branch', () => {
    expect(today.findRun('21-21301').trip).toMatchObject({ branch: '21C', headsign: 'Square One' });
  });
});
