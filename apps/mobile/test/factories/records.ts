import { createNetwork } from '../../src/network/Network';

/** Returns the instant of HH:mm or HH:mm:ss in Toronto on Monday 9 November 2026. */
export function createInstant(time, date = '2026-11-09') {
  return new Date(`${date}T${time}-05:00`).toISOString();
}

export function createStation(overrides) {
  const { id = overrides.name, name = id } = overrides;
  return {
    id,
    name,
    shortName: name,
    code: '',
    lat: 43.6,
    lon: -79.4,
    modes: ['bus'],
    isHub: false,
    ...overrides,
  };
}

export function createDisplayContext(overrides = {}) {
  const network = createNetwork({
    region: { timeZone: 'America/Toronto', hubStationId: 'UN' },
    stations: [
      createStation({ id: 'OA', name: 'Oakville' }),
      createStation({ id: 'UN', name: 'Union' }),
    ],
    lines: [
      { id: 'LW', mode: 'train' },
      { id: '41', mode: 'bus' },
    ],
  });
  return { network, freshness: 'live', today: '2026-11-09', ...overrides };
}

/** A call at Oakville at 08:00. `time` and `predictedTime` set both its arrival and departure. */
function createStopTime({ time = '08:00', predictedTime = null, ...overrides } = {}) {
  const predictedAt = predictedTime && createInstant(predictedTime);
  return {
    stationId: 'OA',
    stopName: null,
    schedArr: createInstant(time),
    schedDep: createInstant(time),
    predArr: predictedAt,
    predDep: predictedAt,
    isEstimate: false,
    hasArrived: false,
    hasDeparted: false,
    platform: null,
    previousPlatform: null,
    platformChangedAt: null,
    skipped: false,
    ...overrides,
  };
}

const RUN_SUMMARY = {
  tripId: '1000',
  serviceDate: '2026-11-09',
  tripNumber: '1000',
  lineId: 'LW',
  branch: null,
  headsign: 'Union',
  status: 'scheduled',
  delayMin: 0,
};

export function createBoardRow({ stop, ...overrides } = {}) {
  return { ...RUN_SUMMARY, stopTime: createStopTime(stop), ...overrides };
}

/** A direct train from Oakville at 08:00 to Union at 08:30. */
export function createJourney({ boarding, alighting, ...overrides } = {}) {
  const stops = [
    createStopTime(boarding),
    createStopTime({ stationId: 'UN', time: '08:30', ...alighting }),
  ];
  return {
    id: 'journey-1',
    legs: [{ ...RUN_SUMMARY, stops }],
    departAt: stops[0].predDep ?? stops[0].schedDep,
    arriveAt: stops[1].predArr ?? stops[1].schedArr,
    status: 'scheduled',
    delayMin: 0,
    transferStationId: null,
    isSameVehicle: false,
    connectionStatus: null,
    onwardArriveAt: null,
    ...overrides,
  };
}
