import { createSchedule } from '../../test/factories/createSchedule';
import { MONDAY, toInstant, TUESDAY } from '../../test/support/torontoTime';
import { findReferencedJourney } from './findReferencedJourney';
import { getReferencedJourney } from './getReferencedJourney';
import { getStationPair } from './getStationPair';

const REFERENCE = { tripId: 'west', serviceDate: MONDAY };

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      {
        id: 'west',
        lineId: 'LW',
        stops: 'BO 07:50, OA 08:00, CL 08:08 noDropOff, EX 08:24 noPickup, UN 08:30',
      },
      { id: 'east', lineId: 'LE', stops: 'UN 08:40, SC 09:00, PIN 09:20' },
      {
        id: 'twice',
        lineId: 'LW',
        stops: 'OA 08:00, CL 08:10, OA 08:20, UN 08:50, DA 09:00, UN 09:10',
      },
      { id: 'loop', lineId: '18', stops: '00137 08:00, 00194 08:30, 00137 09:00' },
    ],
  });
});

it.each([
  [{}, 'BO', 'UN'],
  [{ originId: 'OA' }, 'OA', 'UN'],
  [{ destId: 'OA' }, 'BO', 'OA'],
  [{ originId: '00137', destId: '02300' }, 'OA', 'UN'],
  [{ onwardTripId: 'east' }, 'BO', 'PIN'],
  [{ onwardTripId: 'east', originId: 'OA', destId: 'SC' }, 'OA', 'SC'],
  [{ tripId: 'loop' }, 'OA', 'OA'],
])('resolves %j to a journey from %s to %s', (fields, originId, destId) => {
  const journey = getReferencedJourney(schedule, { ...REFERENCE, ...fields });

  expect(getStationPair(journey)).toEqual({ originId, destId });
});

it.each([
  [{ serviceDate: '2020-01-01' }, 404, 'tripId "west" does not run on serviceDate 2020-01-01'],
  [{ onwardTripId: 'x' }, 404, 'onwardTripId "x" does not run'],
  [{ originId: 'x' }, 404, 'originId "x" is not a station'],
  [{ originId: 'ML' }, 400, 'originId "ML" is not a boarding stop'],
  [{ originId: 'EX' }, 400, 'originId "EX" is not a boarding stop'],
  [{ originId: 'UN' }, 400, 'originId "UN" is not a boarding stop'],
  [{ destId: 'BO' }, 400, 'destId "BO" is not an alighting stop'],
  [{ destId: 'CL' }, 400, 'destId "CL" is not an alighting stop'],
  [{ originId: 'CL', destId: 'OA' }, 400, 'destId "OA" does not follow originId "CL"'],
  [{ onwardTripId: 'east', onwardServiceDate: TUESDAY }, 400, 'make no through-hub journey'],
])('refuses %j with %i: %s', (fields, statusCode, message) => {
  expect(() => getReferencedJourney(schedule, { ...REFERENCE, ...fields })).toThrow(
    expect.objectContaining({ statusCode, message: expect.stringContaining(message) }),
  );
});

it.each([
  ['the shortest section by default', {}, [2, 3]],
  ['the earlier call by schedDep', { schedDep: toInstant('08:00') }, [0, 3]],
  ['the later call by schedArr', { schedArr: toInstant('09:10') }, [2, 5]],
  ['the shortest section when schedDep matches no call', { schedDep: toInstant('08:01') }, [2, 3]],
])('selects %s where a run visits both stations twice', (_description, fields, expectedIndexes) => {
  const reference = { ...REFERENCE, tripId: 'twice', originId: 'OA', destId: 'UN', ...fields };

  const [{ boardingIndex, alightingIndex }] = getReferencedJourney(schedule, reference).legs;

  expect([boardingIndex, alightingIndex]).toEqual(expectedIndexes);
});

it('findReferencedJourney returns undefined for a refused reference', () => {
  expect(findReferencedJourney(schedule, { ...REFERENCE, tripId: 'x' })).toBeUndefined();
});
