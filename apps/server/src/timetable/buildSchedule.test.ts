import { createSchedule, createTimetable } from '../../test/factories/createSchedule';
import { buildSchedule } from './buildSchedule';

function createTrip(id, overrides = {}) {
  return { id, lineId: 'LW', stops: 'OA 08:00, UN 08:30', ...overrides };
}

function listTripIds(schedule, serviceDate) {
  return schedule.findServiceDay(serviceDate).runs.map((run) => run.trip.id);
}

function listServiceDates(schedule, from, to = from) {
  return schedule.listServiceDays(Date.parse(from), Date.parse(to)).map((day) => day.serviceDate);
}

describe('calendars', () => {
  const trips = [
    createTrip('commuter', { serviceId: 'weekday' }),
    createTrip('leisure', { serviceId: 'weekend' }),
  ];

  it.each([
    ['Friday', '2026-11-13', 'commuter'],
    ['Saturday', '2026-11-14', 'leisure'],
    ['Sunday', '2026-11-15', 'leisure'],
    ['Monday', '2026-11-16', 'commuter'],
  ])('on %s %s runs only the %s trip', async (_, serviceDate, expectedTripId) => {
    const schedule = await createSchedule({ trips });

    expect(listTripIds(schedule, serviceDate)).toEqual([expectedTripId]);
  });

  it('runs only weekend trips on a holiday that swaps the two services', async () => {
    const schedule = await createSchedule({
      trips,
      calendarDates: [
        { serviceId: 'weekday', date: '2026-10-12', isAdded: false },
        { serviceId: 'weekend', date: '2026-10-12', isAdded: true },
      ],
    });

    expect(listTripIds(schedule, '2026-10-12')).toEqual(['leisure']);
  });

  it('runs a service that only calendar_dates.txt defines', async () => {
    const schedule = await createSchedule({
      trips: [...trips, createTrip('special', { serviceId: 'event' })],
      endDate: '2026-11-30',
      calendarDates: [{ serviceId: 'event', date: '2026-12-05', isAdded: true }],
    });

    expect(listTripIds(schedule, '2026-12-05')).toEqual(['special']);
  });

  it('includes end_date', async () => {
    const schedule = await createSchedule({ trips, endDate: '2026-11-27' });

    expect(listTripIds(schedule, '2026-11-27')).toEqual(['commuter']);
  });

  it.each(['2026-10-31', '2026-11-28'])(
    'has no service day on %s, outside the period',
    async (date) => {
      const schedule = await createSchedule({
        trips,
        startDate: '2026-11-01',
        endDate: '2026-11-27',
      });

      expect(schedule.findServiceDay(date)).toBeUndefined();
    },
  );

  it('does not extend lastServiceDate for a service without trips', async () => {
    const schedule = await createSchedule({
      trips,
      endDate: '2026-11-27',
      calendar: [{ id: 'unused', daysOfWeek: [1], endDate: '2030-01-01' }],
    });

    expect(schedule.lastServiceDate).toBe('2026-11-27');
  });

  it('accepts a period that ends in the year 9999', async () => {
    const schedule = await createSchedule({ trips: [createTrip('A')], endDate: '9999-12-31' });

    expect(listTripIds(schedule, '9999-12-31')).toEqual(['A']);
  });
});

describe('listServiceDays', () => {
  const trips = [createTrip('late', { stops: 'OA 24:20, UN 24:50' })];

  it("includes Wednesday on Thursday at 00:05, before Wednesday's 24:20 trip", async () => {
    const schedule = await createSchedule({ trips });

    const serviceDates = listServiceDates(schedule, '2026-11-12T00:05:00-05:00');

    expect(serviceDates).toEqual(['2026-11-11', '2026-11-12']);
  });

  it('omits a day after its last arrival', async () => {
    const schedule = await createSchedule({ trips });

    expect(listServiceDates(schedule, '2026-11-12T00:51:00-05:00')).toEqual(['2026-11-12']);
  });

  it('includes a day from its start in a time zone 14 hours ahead of UTC', async () => {
    const schedule = await createSchedule({
      trips: [createTrip('A')],
      timeZone: 'Pacific/Kiritimati',
    });

    expect(listServiceDates(schedule, '2026-11-12T00:00:00+14:00')).toEqual(['2026-11-12']);
  });

  it('includes a day until 47:59 in a time zone 11 hours behind UTC', async () => {
    const schedule = await createSchedule({
      trips: [createTrip('A', { stops: 'OA 23:00, UN 47:59' })],
      timeZone: 'Pacific/Pago_Pago',
    });

    expect(listServiceDates(schedule, '2026-11-12T23:59:00-11:00')).toContain('2026-11-11');
  });

  it('limits an unbounded range to the timetable', async () => {
    const schedule = await createSchedule({
      trips,
      startDate: '2026-11-01',
      endDate: '2026-11-03',
    });

    expect(schedule.listServiceDays(-Infinity, Infinity)).toHaveLength(3);
  });
});

describe('several timetables', () => {
  async function createReplacedSchedule(olderOptions = {}) {
    return buildSchedule([
      await createTimetable({ trips: [createTrip('old')], ...olderOptions }),
      await createTimetable({ trips: [createTrip('new')], startDate: '2026-11-09' }),
    ]);
  }

  it('uses the newest timetable that covers a date', async () => {
    expect(listTripIds(await createReplacedSchedule(), '2026-11-09')).toEqual(['new']);
  });

  it('uses an older timetable before the newest begins', async () => {
    expect(listTripIds(await createReplacedSchedule(), '2026-11-08')).toEqual(['old']);
  });

  it('has no service day in a gap between timetables', async () => {
    const schedule = await createReplacedSchedule({ endDate: '2026-11-07' });

    expect(schedule.findServiceDay('2026-11-08')).toBeUndefined();
  });

  it('keeps a station at which only older runs call', async () => {
    const schedule = await createReplacedSchedule({
      stops: [{ id: 'OLD', name: 'Old Halt', lat: 44, lon: -79 }],
      trips: [createTrip('old', { stops: 'OLD 08:00, UN 08:30' })],
    });

    expect(schedule.stations).toContainEqual(expect.objectContaining({ id: 'OLD' }));
  });

  it("combines a station's corridors from every timetable", async () => {
    const schedule = await createReplacedSchedule({
      trips: [createTrip('old', { lineId: 'MI', stops: 'ML 08:00, UN 09:00' })],
    });

    expect([...schedule.getCorridors('UN')]).toEqual(expect.arrayContaining(['MI', 'Lakeshore']));
  });

  it('takes the name of a line from the newest timetable', async () => {
    const schedule = await createReplacedSchedule({ routes: [{ id: 'LW', name: 'Old', type: 2 }] });

    expect(schedule.findLine('LW').name).toBe('Lakeshore West');
  });
});

describe('cache', () => {
  it('keeps a day while 90 other days are scanned', async () => {
    const schedule = await createSchedule({ trips: [createTrip('A')] });
    const serviceDay = schedule.findServiceDay('2026-10-01');

    listServiceDates(schedule, '2026-11-01', '2027-01-30');

    expect(schedule.findServiceDay('2026-10-01')).toBe(serviceDay);
  });

  it('lists the new runs of a day that was evicted and built again', async () => {
    const schedule = await createSchedule({ trips: [createTrip('A')] });
    const [evictedCall] = schedule.findServiceDay('2026-10-01').listDepartures('OA');

    listServiceDates(schedule, '2026-11-01', '2027-03-31');
    const serviceDay = schedule.findServiceDay('2026-10-01');

    expect(serviceDay.findRun('A')).not.toBe(evictedCall.run);
    expect(serviceDay.findRun('A')).toBe(serviceDay.listDepartures('OA')[0].run);
  });
});
