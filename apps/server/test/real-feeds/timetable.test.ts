import { regionConfigSchema } from '../../src/region/RegionConfig';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { TEST_REGION } from '../factories/createSchedule';
import { readFeedFile } from './readFeedFile';

function listTripTemplates(timetable) {
  return timetable.services.flatMap((service) => [...service.templatesByTripId.values()]);
}

describe("GO's timetables", () => {
  let september;
  let november;
  let schedule;

  beforeAll(async () => {
    september = await parseTimetable(readFeedFile('gtfs/GO-GTFS-20260910.zip'), TEST_REGION);
    november = await parseTimetable(readFeedFile('gtfs/GO-GTFS-20261104.zip'), TEST_REGION);
    schedule = buildSchedule([november]);
  }, 300_000);

  it("keeps all 130,694 of September's trips", () => {
    expect(listTripTemplates(september)).toHaveLength(130_694);
  });

  it("keeps all 2,185,654 of September's stop times", () => {
    const stopCounts = listTripTemplates(september).map((trip) => trip.pattern.patternStops.length);

    expect(stopCounts.reduce((total, stopCount) => total + stopCount)).toBe(2_185_654);
  });

  it.each([
    ['02300', 'UN'],
    ['00137', 'OA'],
    ['00194', 'ML'],
  ])('joins bus stop %s to station %s', (stopId, stationId) => {
    expect(schedule.findStation(stopId)).toMatchObject({ id: stationId, modes: ['train', 'bus'] });
  });

  it('keeps apart two stops with one name that are 11 km apart', () => {
    const stations = schedule.stations.filter(({ name }) => name === 'Yonge St. @ Elmwood Ave.');

    expect(stations.map((station) => station.id)).toEqual(['01653', '02019']);
  });

  it('removes the line prefix from every headsign', () => {
    const headsigns = [september, november].flatMap(listTripTemplates).map((trip) => trip.headsign);

    expect([...new Set(headsigns)].filter((headsign) => headsign.includes(' - '))).toEqual([]);
  });

  it('resolves the route GT to the line KI', () => {
    expect(schedule.linesByRouteId.get('09261126-GT').id).toBe('KI');
  });

  it('links the two trips of a through train', () => {
    const run = schedule.findServiceDay('2026-11-09').findRun('20261109-LE-9010');

    expect(run.previousRun.trip.tripNumber).toBe('1110');
  });

  it('has not published 2026-11-30', () => {
    expect(schedule.findServiceDay('2026-11-30')).toBeUndefined();
  });

  it("takes the day before November's first date from September's timetable", () => {
    const serviceDay = buildSchedule([september, november]).findServiceDay('2026-11-03');

    expect(serviceDay.listRunsByTripNumber('1110')).toMatchObject([
      { key: '2026-11-03/20261103-LW-1110' },
    ]);
  });
});

describe("Caltrain's timetable, with a region of only name and hubStopId", () => {
  let schedule;

  beforeAll(async () => {
    const region = regionConfigSchema.parse({ name: 'Caltrain', hubStopId: 'san_francisco' });
    schedule = buildSchedule([await parseTimetable(readFeedFile('caltrain/ct.zip'), region)]);
  });

  it.each(['70011', '70012'])('groups platform %s under its parent_station', (stopId) => {
    expect(schedule.findStation(stopId)).toMatchObject({ id: 'san_francisco', isHub: true });
  });

  it('starts train 501 at 05:00 Pacific time', () => {
    const run = schedule.findServiceDay('2023-11-06').findRun('501');

    expect(run.startMs).toBe(Date.parse('2023-11-06T05:00:00-08:00'));
  });

  it('does not run weekday train 501 on Christmas Day', () => {
    expect(schedule.findServiceDay('2023-12-25').findRun('501')).toBeUndefined();
  });
});
