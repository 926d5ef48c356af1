import { createSchedule } from '../../../test/factories/createSchedule';
import { createState } from '../../../test/factories/createSnapshot';
import { encodeFeedMessage } from '../../../test/feeds/encodeFeedMessage';
import { MONDAY, toInstant } from '../../../test/support/torontoTime';
import { buildTripRun } from '../../runs/buildTripRun';
import { decodeFeedMessage } from './decodeFeedMessage';
import { parseFeedMessage } from './parseFeedMessage';

const nowMs = Date.parse(toInstant('08:00'));
const trip = { tripId: '1000' };
const position = { latitude: 43.5, longitude: -79.5 };
let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
  });
});

function parseProtobuf(feedName, entities, header?) {
  const message = decodeFeedMessage(encodeFeedMessage(entities, header));
  return parseFeedMessage(feedName, message, { schedule, nowMs });
}

function parseAlert(fields) {
  const alert = {
    informedEntity: [{ routeId: 'LW' }],
    headerText: { translation: [{ text: 'Signal problem' }] },
    ...fields,
  };
  return parseProtobuf('alerts', [{ alert }]).entities[0];
}

describe('the message', () => {
  it('is dated by its header', () => {
    expect(parseProtobuf('alerts', [], { timestamp: 1_794_229_000 }).timestampMs).toBe(
      1_794_229_000_000,
    );
  });

  it('is dated at the current time when its header has no timestamp', () => {
    expect(parseProtobuf('alerts', []).timestampMs).toBe(nowMs);
  });

  it('is refused when it is differential', () => {
    expect(() => parseProtobuf('alerts', [], { incrementality: 'DIFFERENTIAL' })).toThrow(
      'header.incrementality',
    );
  });

  it('is refused when it has over 20,000 entities', () => {
    const entities = Array(20_001).fill({ tripUpdate: { trip } });

    expect(() => parseProtobuf('tripUpdates', entities)).toThrow(
      'at most 20000 entities; received 20001',
    );
  });

  it('can hold entities of another kind, which do not count as dropped', () => {
    const update = parseProtobuf('tripUpdates', [
      { tripUpdate: { trip } },
      { vehicle: { trip, position } },
    ]);

    expect(update).toMatchObject({ entities: [trip], droppedCount: 0 });
  });
});

describe('a trip update', () => {
  it('has no delay or stopSequence where the message has none', () => {
    const stopTimeUpdate = [{ stopId: 'OA', departure: { time: nowMs / 1000 + 480 } }];

    const { entities } = parseProtobuf('tripUpdates', [{ tripUpdate: { trip, stopTimeUpdate } }]);

    expect(entities[0].stopTimeUpdates).toEqual([
      { stopId: 'OA', scheduleRelationship: 'SCHEDULED', departure: { timeMs: nowMs + 480_000 } },
    ]);
  });

  it('makes its run 8 minutes late with a time 480 seconds late and no delay', () => {
    const stopTimeUpdate = [{ stopId: 'OA', departure: { time: nowMs / 1000 + 480 } }];
    const run = schedule.findServiceDay(MONDAY).findRun('1000');

    const { entities } = parseProtobuf('tripUpdates', [{ tripUpdate: { trip, stopTimeUpdate } }]);
    const state = createState(schedule, toInstant('08:00'), { tripUpdates: entities });

    expect(buildTripRun(run, state).delayMin).toBe(8);
  });

  it('takes its service date from startDate', () => {
    const tripUpdate = { trip: { ...trip, startDate: '20261108' } };

    expect(parseProtobuf('tripUpdates', [{ tripUpdate }]).entities[0].serviceDate).toBe(
      '2026-11-08',
    );
  });

  it('is cancelled when its trip is CANCELED', () => {
    const tripUpdate = { trip: { ...trip, scheduleRelationship: 'CANCELED' } };

    expect(parseProtobuf('tripUpdates', [{ tripUpdate }]).entities[0].isCancelled).toBe(true);
  });

  it.each([
    ['no tripId', { trip: { routeId: 'LW' } }],
    ['an impossible startDate', { trip: { ...trip, startDate: '20261131' } }],
    ['a DUPLICATED trip', { trip: { ...trip, scheduleRelationship: 'DUPLICATED' } }],
    ['over 2,000 stops', { trip, stopTimeUpdate: Array(2001).fill({ stopId: 'OA' }) }],
  ])('is dropped alone when it has %s', (_description, tripUpdate) => {
    const update = parseProtobuf('tripUpdates', [{ tripUpdate }, { tripUpdate: { trip } }]);

    expect(update).toMatchObject({ entities: [trip], droppedCount: 1 });
  });
});

describe('a vehicle position', () => {
  it.each([
    [undefined, undefined],
    [0, 0],
    [-1, undefined],
  ])('with bearing %s has the heading %s', (bearing, expected) => {
    const vehicle = { trip, position: { ...position, bearing } };

    expect(parseProtobuf('vehiclePositions', [{ vehicle }]).entities[0].bearing).toBe(expected);
  });

  it('is dropped when its latitude is over 90', () => {
    const vehicle = { trip, position: { ...position, latitude: 91 } };

    expect(parseProtobuf('vehiclePositions', [{ vehicle }]).droppedCount).toBe(1);
  });
});

describe('an alert', () => {
  it('has one selector per informed entity', () => {
    const { selectors } = parseAlert({
      informedEntity: [{ routeId: 'LW', stopId: '00137' }, { trip }],
    });

    expect(selectors).toEqual([
      { lineIds: ['LW'], stationIds: ['OA'], trips: [] },
      { lineIds: [], stationIds: [], trips: [trip] },
    ]);
  });

  it('applies to the network when it names only the agency', () => {
    const { selectors } = parseAlert({ informedEntity: [{ agencyId: 'GO' }] });

    expect(selectors).toEqual([{ lineIds: [], stationIds: [], trips: [] }]);
  });

  it('applies to the bus lines when it names routeType 3', () => {
    const [{ lineIds }] = parseAlert({ informedEntity: [{ routeType: 3 }] }).selectors;

    expect(lineIds).toContain('18');
    expect(lineIds).not.toContain('LW');
  });

  it.each([{ routeId: 'unknown' }, { routeId: 'LW', stopId: 'unknown' }, {}])(
    'is dropped when it informs only %j',
    (entity) => {
      expect(parseAlert({ informedEntity: [entity] })).toBeUndefined();
    },
  );

  it.each([
    [{ severityLevel: 'INFO', effect: 'NO_SERVICE' }, 'info'],
    [{ effect: 'NO_SERVICE' }, 'severe'],
    [{ effect: 'ACCESSIBILITY_ISSUE' }, 'info'],
    [{}, 'warning'],
  ])('with %j has severity %s', (fields, expected) => {
    expect(parseAlert(fields).severity).toBe(expected);
  });

  it('uses the English translation', () => {
    const translation = [
      { language: 'fr', text: 'Retard' },
      { language: 'en-CA', text: 'Delay' },
    ];

    expect(parseAlert({ headerText: { translation } }).header).toBe('Delay');
  });

  it('loses the NUL characters in its text', () => {
    expect(parseAlert({ headerText: { translation: [{ text: 'De\0lay' }] } }).header).toBe('Delay');
  });

  it('keeps each active period', () => {
    const { activePeriods } = parseAlert({ activePeriod: [{ start: 10, end: 20 }, { start: 30 }] });

    expect(activePeriods).toEqual([
      { startMs: 10_000, endMs: 20_000 },
      { startMs: 30_000, endMs: null },
    ]);
  });

  it('is active from the time of the message when it has no period', () => {
    expect(parseAlert({}).activePeriods).toEqual([{ startMs: nowMs, endMs: null }]);
  });
});
