import {
  createEnvelope,
  createException,
  createFeedMessageJson,
  createGlanceTrip,
  createNextService,
  createServiceAlert,
  createTripUpdateJson,
  createUnionDeparture,
  METROLINX_PATHS,
} from '../factories/metrolinxResponses';
import { toInstant } from '../support/torontoTime';
import { useMetrolinxFeeds } from './useMetrolinxFeeds';

const metrolinx = useMetrolinxFeeds();

function setPayload(path, payload, errorCode?) {
  metrolinx.server.setResponse(
    path,
    createEnvelope(metrolinx.clock.getNowMs(), payload, errorCode),
  );
}

describe('trip updates', () => {
  it('reads snake_case names and treats null as absent', async () => {
    const departure = toInstant('08:08');
    const entity = createTripUpdateJson({
      tripId: '1000',
      serviceDate: '2026-11-09',
      departuresByStopId: { OA: departure },
    });
    metrolinx.server.setResponse(METROLINX_PATHS.tripUpdates, createFeedMessageJson(0, [entity]));

    const { entities } = await metrolinx.fetchFeed('tripUpdates');

    expect(entities).toEqual([
      {
        tripId: '1000',
        serviceDate: '2026-11-09',
        isCancelled: false,
        vehicleId: '600',
        stopTimeUpdates: [
          {
            stopId: 'OA',
            scheduleRelationship: 'SCHEDULED',
            departure: { timeMs: Date.parse(departure) },
          },
        ],
      },
    ]);
  });
});

describe('vehicle positions', () => {
  it.each(['trains', 'buses'])('reads the position and heading of %s', async (listName) => {
    const glanceTrip = createGlanceTrip({
      Latitude: 43.5,
      Longitude: -79.6,
      Course: 217,
      ModifiedDate: '2026-11-09 07:59:40',
    });
    setPayload(METROLINX_PATHS[listName], { Trips: { Trip: [glanceTrip] } });

    const { entities } = await metrolinx.fetchFeed('vehiclePositions');

    expect(entities).toMatchObject([
      { lat: 43.5, lon: -79.6, bearing: 217, updatedAtMs: Date.parse(toInstant('07:59:40')) },
    ]);
  });

  it('treats Course 0 as an unknown heading', async () => {
    setPayload(METROLINX_PATHS.trains, { Trips: { Trip: [createGlanceTrip({ Course: 0 })] } });

    const { entities } = await metrolinx.fetchFeed('vehiclePositions');

    expect(entities[0].bearing).toBeUndefined();
  });

  it.each([
    { Latitude: -1, Longitude: -1 },
    { TripNumber: 'unknown' },
    { ModifiedDate: '2026-02-30 08:00:00' },
  ])('drops and counts a vehicle with %j', async (fields) => {
    setPayload(METROLINX_PATHS.trains, {
      Trips: { Trip: [createGlanceTrip(fields), createGlanceTrip()] },
    });

    const update = await metrolinx.fetchFeed('vehiclePositions');

    expect(update).toMatchObject({ entities: [{ tripId: '1000' }], droppedCount: 1 });
  });
});

describe('hub platforms', () => {
  it.each([
    ['5 & 6', '5 & 6'],
    ['-', null],
    [' ', null],
    [null, null],
  ])('reads Platform %j as %j', async (Platform, expected) => {
    setPayload(METROLINX_PATHS.unionDepartures, {
      AllDepartures: { Trip: [createUnionDeparture({ Platform })] },
    });

    const { entities } = await metrolinx.fetchFeed('hubPlatforms');

    expect(entities[0].platform).toBe(expected);
  });
});

describe('station platforms', () => {
  function fetchNextStation() {
    const { schedule } = metrolinx;
    const stations = ['OA', 'UN', 'CL'].map(schedule.findStation);
    return metrolinx.fetchFeed('stationPlatforms', { ...schedule, stations });
  }

  it('requests the rail stations round-robin, without the hub', async () => {
    await fetchNextStation();
    await fetchNextStation();
    await fetchNextStation();

    expect(metrolinx.server.requestedPaths).toEqual([
      'Stop/NextService/OA',
      'Stop/NextService/CL',
      'Stop/NextService/OA',
    ]);
  });

  it('continues with the next station after one fails', async () => {
    setPayload('Stop/NextService/OA', {}, '404');
    await expect(fetchNextStation()).rejects.toThrow('404');

    const { stationId } = await fetchNextStation();

    expect(stationId).toBe('CL');
  });

  it.each([
    [{ ScheduledPlatform: '1', ActualPlatform: '3' }, '3'],
    [{ ScheduledPlatform: '1', ActualPlatform: '' }, '1'],
  ])('reads %j as platform %s', async (fields, expected) => {
    setPayload('Stop/NextService/OA', { NextService: { Lines: [createNextService(fields)] } });

    const { entities } = await fetchNextStation();

    expect(entities[0].platform).toBe(expected);
  });
});

describe('cancellations', () => {
  it.each([
    ['1', true],
    ['0', false],
  ])('reads IsCancelled %j as %s', async (IsCancelled, expected) => {
    setPayload(METROLINX_PATHS.exceptions, { Trip: [createException({ IsCancelled })] });

    const { entities } = await metrolinx.fetchFeed('cancellations');

    expect(entities[0].isCancelled).toBe(expected);
  });

  it('lists only the cancelled stops', async () => {
    const Stop = [
      { Code: 'OA', IsCancelled: '1' },
      { Code: 'UN', IsCancelled: '0' },
    ];
    setPayload(METROLINX_PATHS.exceptions, { Trip: [createException({ Stop })] });

    const { entities } = await metrolinx.fetchFeed('cancellations');

    expect(entities[0].skippedStopIds).toEqual(['OA']);
  });
});

describe('the envelope', () => {
  it('dates the response in the time zone of the agency', async () => {
    const { timestampMs } = await metrolinx.fetchFeed('alerts');

    expect(timestampMs).toBe(metrolinx.clock.getNowMs());
  });

  it('can hold a lone object in place of a list', async () => {
    setPayload(METROLINX_PATHS.serviceAlerts, {
      Messages: { Message: createServiceAlert({ Code: 'M1' }) },
    });

    const { entities } = await metrolinx.fetchFeed('alerts');

    expect(entities).toMatchObject([{ id: 'M1' }]);
  });

  it.each(['200', '204'])('is empty with ErrorCode %s and a null payload', async (errorCode) => {
    setPayload(METROLINX_PATHS.serviceAlerts, { Messages: null }, errorCode);

    expect(await metrolinx.fetchFeed('alerts')).toMatchObject({ entities: [], droppedCount: 0 });
  });

  it('is a failure with ErrorCode 200 and no payload', async () => {
    setPayload(METROLINX_PATHS.serviceAlerts, {});

    await expect(metrolinx.fetchFeed('alerts')).rejects.toThrow('Messages.Message must be a list');
  });
});
