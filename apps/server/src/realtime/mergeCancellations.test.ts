import { createSchedule } from '../../test/factories/createSchedule';
import { advanceState, createState } from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: '1960', lineId: 'LW', stops: 'OA 08:00, UN 08:30' },
      { id: '18990', lineId: '18', stops: '02300 26:30, 00137 27:30' },
    ],
  });
});

function createCancelledState(tripNumber, time) {
  const cancellations = [{ tripNumber, isCancelled: true, skippedStopIds: [] }];
  return createState(schedule, toInstant(time), { cancellations });
}

function listRunKeys({ snapshot }) {
  return [...snapshot.cancellationsByRunKey.keys()];
}

describe('mergeCancellations', () => {
  it.each([
    ['02:59', '2026-11-08/1960'],
    ['03:00', '2026-11-09/1960'],
    ['23:30', '2026-11-09/1960'],
  ])('resolves a trip number at %s on 2026-11-09 to run %s', (time, expectedRunKey) => {
    expect(listRunKeys(createCancelledState('1960', time))).toEqual([expectedRunKey]);
  });

  it("prefers the previous date's run while it is under way after 03:00", () => {
    expect(listRunKeys(createCancelledState('18990', '03:10'))).toEqual(['2026-11-08/18990']);
  });

  it('does not cancel trip 1960 for the equipment move E1960', () => {
    expect(listRunKeys(createCancelledState('E1960', '07:00'))).toEqual([]);
  });

  it('reverses an entry that leaves the list before its run finishes', () => {
    const previousState = createCancelledState('1960', '07:00');

    const state = advanceState(previousState, toInstant('08:29'), { cancellations: [] });

    expect(listRunKeys(state)).toEqual([]);
  });

  it('keeps an entry that leaves the list after its run finishes', () => {
    const previousState = createCancelledState('1960', '07:00');

    const state = advanceState(previousState, toInstant('08:31'), { cancellations: [] });

    expect(listRunKeys(state)).toEqual(['2026-11-09/1960']);
  });

  it('keeps the entry of a night run when the list is reset at 03:00', () => {
    const previousState = createCancelledState('18990', '02:59');

    const state = advanceState(previousState, toInstant('03:00'), { cancellations: [] });

    expect(listRunKeys(state)).toEqual(['2026-11-08/18990']);
  });
});
