import { createSchedule, createTimetable } from '../factories/createSchedule';

const TRIP = { id: 'A', lineId: 'LW', stops: 'OA 08:00, UN 08:30' };
/** 200 m from Oakville GO, whose own bus stop 00137 is 61 m from it. */
const CROSS_AVENUE = { id: '00900', name: 'Cross Ave.', lat: 43.4538, lon: -79.682242 };

async function listTrips(gtfsOptions) {
  const schedule = await createSchedule(gtfsOptions);
  return schedule.findServiceDay('2026-11-09').runs.map((run) => run.trip);
}

async function parseBusPattern(stops) {
  const [trip] = await listTrips({
    stops: [CROSS_AVENUE],
    trips: [{ id: 'A', lineId: '18', stops }],
  });
  return trip.pattern;
}

describe('stations', () => {
  it('resolves a bus stop to the rail station that it joins', async () => {
    const schedule = await createSchedule({ trips: [TRIP] });

    expect(schedule.findStation('02300')).toEqual({
      id: 'UN',
      name: 'Union Station GO',
      shortName: 'Union Station',
      code: 'UN',
      lat: 43.645195,
      lon: -79.3806,
      modes: ['train', 'bus'],
      isHub: true,
    });
  });

  it('makes the parent of hubStopId the hub', async () => {
    const position = { name: 'Union', lat: 43.645, lon: -79.38 };
    const stops = [
      { id: 'UN', parentId: 'union', ...position },
      { id: 'union', locationType: 1, ...position },
    ];

    const schedule = await createSchedule({ trips: [TRIP], stops });

    expect(schedule.hubStationId).toBe('union');
  });

  it('omits a stop at which no trip calls', async () => {
    const stops = [{ id: 'closed', name: 'Closed Halt', lat: 44, lon: -79 }];

    const schedule = await createSchedule({ trips: [TRIP], stops });

    expect(schedule.findStation('closed')).toBeUndefined();
  });

  it('skips a pathway node, which needs no name or position', async () => {
    const schedule = await createSchedule({ trips: [TRIP], stops: [{ id: 'N', locationType: 3 }] });

    expect(schedule.findStation('N')).toBeUndefined();
  });
});

describe('lines', () => {
  const kitchenerRoute = { name: 'Kitchener', shortName: 'KI', type: 2, colour: '00853e' };

  it('makes one line of the routes that share a route_short_name', async () => {
    const routes = ['0926-GT', '1126-GT'].map((id) => ({ id, ...kitchenerRoute }));

    const schedule = await createSchedule({ trips: [TRIP], routes });

    expect(schedule.lines.filter((line) => line.name === 'Kitchener')).toEqual([
      { id: 'KI', name: 'Kitchener', corridor: 'KI', mode: 'train', colour: '#00853E' },
    ]);
  });

  it('uses route_id where route_short_name is blank', async () => {
    const routes = [{ ...kitchenerRoute, id: '0926-GT', shortName: '' }];

    const schedule = await createSchedule({ trips: [TRIP], routes });

    expect(schedule.linesByRouteId.get('0926-GT').id).toBe('0926-GT');
  });

  it('takes the corridor from the region', async () => {
    const schedule = await createSchedule({ trips: [TRIP] });

    expect(schedule.findLine('LE').corridor).toBe('Lakeshore');
  });
});

describe('stop patterns', () => {
  it('orders rows by numeric stop_sequence', async () => {
    const { calls } = await parseBusPattern('UN 08:30 #14, OA 08:00 #2, CL 08:10 #8');

    expect(calls.map((call) => call.stationId)).toEqual(['OA', 'CL', 'UN']);
  });

  it('spaces blank times evenly between the timed stops', async () => {
    const { calls } = await parseBusPattern('OA 07:58-08:00, CL, PO, UN 08:30-08:40');

    expect(calls.map((call) => call.arrivalOffsetSeconds)).toEqual([-120, 600, 1200, 1800]);
  });

  it('reads one-digit hours and seconds', async () => {
    const { calls } = await parseBusPattern('OA 9:59:30, UN 10:00:15');

    expect(calls[1].arrivalOffsetSeconds).toBe(45);
  });

  it('uses departure_time where only arrival_time is blank', async () => {
    const { calls } = await parseBusPattern('OA 08:00, CL -08:01, UN 08:30');

    expect(calls[1].arrivalOffsetSeconds).toBe(60);
  });

  it.each([
    ['noPickup', { canBoard: false, canAlight: true }],
    ['noDropOff', { canBoard: true, canAlight: false }],
  ])('applies the restriction %s', async (restriction, expectedCall) => {
    const { calls } = await parseBusPattern(`OA 08:00, CL 08:10 ${restriction}, UN 08:30`);

    expect(calls[1]).toMatchObject(expectedCall);
  });

  it('merges consecutive stops of a station into one call at the nearest stop', async () => {
    const { calls } = await parseBusPattern('00194 08:00, 00900 08:20, 00137 08:22, 02300 09:00');

    expect(calls).toMatchObject([
      { stationId: 'ML' },
      { stationId: 'OA', stopName: 'Bus stop', patternStopIndex: 2, arrivalOffsetSeconds: 22 * 60 },
      { stationId: 'UN' },
    ]);
  });

  it('places a merged call at the stop that allows boarding', async () => {
    const { calls } = await parseBusPattern('00137 08:00 noPickup, 00900 08:02, 02300 09:00');

    expect(calls[0]).toMatchObject({ stopName: 'Cross Ave.', canBoard: true });
  });

  it("takes a call's platform from platform_code", async () => {
    const stops = [{ id: 'OA', name: 'Oakville GO', lat: 43.4556, lon: -79.6822, platform: '3' }];

    const [trip] = await listTrips({ trips: [TRIP], stops });

    expect(trip.pattern.calls[0].platform).toBe('3');
  });

  it('shares one pattern between trips with equal running times', async () => {
    const [first, second] = await listTrips({
      trips: [TRIP, { ...TRIP, id: 'B', stops: 'OA 09:00, UN 09:30' }],
    });

    expect(second.pattern).toBe(first.pattern);
  });

  it('keeps the running times of a slower trip over the same stops', async () => {
    const trips = await listTrips({
      trips: [TRIP, { ...TRIP, id: 'B', stops: 'OA 09:00, UN 09:31' }],
    });

    expect(trips.map((trip) => trip.pattern.calls[1].arrivalOffsetSeconds)).toEqual([1800, 1860]);
  });
});

describe('trips', () => {
  it('omits a trip with one stop', async () => {
    const trips = await listTrips({ trips: [TRIP, { ...TRIP, id: 'B', stops: 'OA 09:00' }] });

    expect(trips.map((trip) => trip.id)).toEqual(['A']);
  });

  it.each([
    [{ number: '2' }, { tripNumber: '2' }],
    [{ headsign: 'Express' }, { headsign: 'Express' }],
    [{ blockId: '7' }, { blockId: '7' }],
    [{ lineId: 'LE' }, { line: { id: 'LE' } }],
  ])('keeps %j where it alone distinguishes two trips', async (difference, expectedTrip) => {
    const trip = { ...TRIP, number: '1' };

    const trips = await listTrips({ trips: [trip, { ...trip, id: 'B', ...difference }] });

    expect(trips[1]).toMatchObject(expectedTrip);
  });
});

describe('a ferry route', () => {
  const gtfsOptions = {
    routes: [{ id: 'F', name: 'Island Ferry', type: 4 }],
    stops: [{ id: 'island', name: 'Island Dock', lat: 43.62, lon: -79.37 }],
    trips: [{ id: 'ferry', lineId: 'F', stops: 'UN 08:00, island 08:15' }, TRIP],
    files: { 'frequencies.txt': [{ trip_id: 'ferry', headway_secs: 600 }] },
  };

  it('has its trips omitted, even frequency-based ones, and the other trips kept', async () => {
    expect(await listTrips(gtfsOptions)).toMatchObject([{ id: 'A' }]);
  });

  it('has no station where only ferries call', async () => {
    const schedule = await createSchedule(gtfsOptions);

    expect(schedule.findStation('island')).toBeUndefined();
  });

  it('is reported in omittedRouteIds', async () => {
    const { omittedRouteIds } = await createTimetable(gtfsOptions);

    expect(omittedRouteIds).toEqual(['F']);
  });
});
