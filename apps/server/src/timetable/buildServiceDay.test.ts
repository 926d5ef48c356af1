import { createSchedule } from '../../test/factories/createSchedule';

async function createServiceDay(trips, serviceDate = '2026-11-09') {
  const schedule = await createSchedule({
    trips: trips.map((trip) => ({ lineId: 'LW', ...trip })),
  });
  return schedule.findServiceDay(serviceDate);
}

function listTripIds(scheduledCalls) {
  return scheduledCalls.map(({ run }) => run.trip.id);
}

describe('times', () => {
  it.each([
    ['08:00', '2026-11-01', '2026-11-01T13:00:00Z'],
    ['08:00', '2027-03-14', '2027-03-14T12:00:00Z'],
    ['26:30', '2026-10-31', '2026-11-01T06:30:00Z'],
  ])('converts %s on %s, around a clock change, to %s', async (time, date, expectedInstant) => {
    const serviceDay = await createServiceDay([{ id: 'A', stops: `OA ${time}, UN 27:00` }], date);

    expect(serviceDay.findRun('A').startMs).toBe(Date.parse(expectedInstant));
  });

  it('ends at the last arrival, which need not belong to the last run', async () => {
    const serviceDay = await createServiceDay([
      { id: 'local', stops: 'OA 23:00, UN 25:10' },
      { id: 'express', stops: 'OA 23:30, UN 24:00' },
    ]);

    expect(serviceDay.endMs).toBe(Date.parse('2026-11-10T01:10:00-05:00'));
  });
});

describe('calls', () => {
  const trips = [
    { id: 'B', stops: 'OA 07:50, CL 08:05-08:10, UN 08:30' },
    { id: 'A', stops: 'OA 07:55, CL 08:06-08:10, UN 08:30' },
    { id: 'C', stops: 'OA 08:00, CL 08:08-08:09, UN 08:30' },
  ];

  it('orders departures by departure time and then by run key', async () => {
    const serviceDay = await createServiceDay(trips);

    expect(listTripIds(serviceDay.listDepartures('CL'))).toEqual(['C', 'A', 'B']);
  });

  it('orders arrivals by arrival time', async () => {
    const serviceDay = await createServiceDay(trips);

    expect(listTripIds(serviceDay.listArrivals('CL'))).toEqual(['B', 'A', 'C']);
  });

  it('lists no departure at the last stop', async () => {
    const serviceDay = await createServiceDay(trips);

    expect(serviceDay.listDepartures('UN')).toEqual([]);
  });

  it('lists no arrival at the first stop', async () => {
    const serviceDay = await createServiceDay(trips);

    expect(serviceDay.listArrivals('OA')).toEqual([]);
  });

  it('lists each call of a run that passes a station twice', async () => {
    const serviceDay = await createServiceDay([
      { id: 'loop', stops: 'OA 08:00, CL 08:10, OA 08:20, UN 08:50' },
    ]);

    expect(serviceDay.listDepartures('OA').map((call) => call.callIndex)).toEqual([0, 2]);
  });
});

describe('runs', () => {
  it('finds only the runs of its own date by trip number', async () => {
    const monday = await createServiceDay([
      { id: 'A', number: '1000', serviceId: 'weekday', stops: 'OA 08:00, UN 08:30' },
      { id: 'B', number: '1000', serviceId: 'weekend', stops: 'OA 09:00, UN 09:30' },
    ]);

    expect(monday.listRunsByTripNumber('1000').map((run) => run.key)).toEqual(['2026-11-09/A']);
  });

  it('links a run to the previous run of its block on that date', async () => {
    const monday = await createServiceDay([
      { id: 'outbound', blockId: '7', stops: 'UN 09:05, OA 09:35' },
      { id: 'inbound', blockId: '7', stops: 'OA 08:00, UN 08:30' },
      { id: 'weekend', blockId: '7', serviceId: 'weekend', stops: 'OA 08:30, UN 09:00' },
      { id: 'other', blockId: '8', stops: 'OA 08:30, UN 09:00' },
    ]);

    expect(monday.findRun('outbound').previousRun).toBe(monday.findRun('inbound'));
  });

  it('does not link runs that have no block_id', async () => {
    const serviceDay = await createServiceDay([
      { id: 'inbound', stops: 'OA 08:00, UN 08:30' },
      { id: 'outbound', stops: 'UN 08:35, OA 09:05' },
    ]);

    expect(serviceDay.findRun('outbound').previousRun).toBeNull();
  });
});
