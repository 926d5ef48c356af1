import { createSchedule } from '../../test/factories/createSchedule';
import { advanceState, createState } from '../../test/factories/createSnapshot';
import { toInstant } from '../../test/support/torontoTime';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [{ id: '9000', lineId: 'LE', stops: 'UN 08:40, DA 08:50, OS 09:40' }],
  });
});

/** Lists trip 9000 at the hub with each platform in turn. Each key is the local time of a poll. */
function replayPlatforms(platformsByTime) {
  return Object.entries(platformsByTime).reduce(
    (state, [time, platform]) =>
      advanceState(state, toInstant(time), { hubPlatforms: [{ tripNumber: '9000', platform }] }),
    createState(schedule, toInstant('08:00')),
  );
}

function getAssignment({ snapshot }, stationId = 'UN') {
  return snapshot.platformsByStationId.get(stationId).get('2026-11-09/9000');
}

describe('mergePlatforms', () => {
  it('does not record a first assignment as a change', () => {
    const state = replayPlatforms({ '08:20': null, '08:30': '5 & 6' });

    expect(getAssignment(state)).toMatchObject({ platform: '5 & 6', change: null });
  });

  it('dates a change by the first poll that shows it', () => {
    const state = replayPlatforms({ '08:30': '9', '08:32': '7', '08:35': '7' });

    expect(getAssignment(state).change).toEqual({
      previousPlatform: '9',
      changedAtMs: Date.parse(toInstant('08:32')),
    });
  });

  it('clears a platform that is withdrawn', () => {
    const state = replayPlatforms({ '08:30': '9', '08:31': null });

    expect(getAssignment(state).platform).toBeNull();
  });

  it('records a change when a withdrawn platform is replaced by another', () => {
    const state = replayPlatforms({ '08:30': '9', '08:31': null, '08:32': '7' });

    expect(getAssignment(state).change.previousPlatform).toBe('9');
  });

  it('keeps the platform of a run that has left the list', () => {
    const state = advanceState(replayPlatforms({ '08:30': '9' }), toInstant('08:41'), {
      hubPlatforms: [],
    });

    expect(getAssignment(state)).toMatchObject({ platform: '9', isListed: false });
  });

  it('keeps the platforms of each station separate', () => {
    const stationPlatforms = {
      stationId: 'DA',
      platforms: [{ tripNumber: '9000', platform: '2' }],
    };

    const state = advanceState(replayPlatforms({ '08:30': '9' }), toInstant('08:31'), {
      stationPlatforms,
    });

    expect(getAssignment(state, 'UN').platform).toBe('9');
    expect(getAssignment(state, 'DA').platform).toBe('2');
  });

  it('counts a run that does not call at the station as dropped', () => {
    const stationPlatforms = {
      stationId: 'OA',
      platforms: [{ tripNumber: '9000', platform: '2' }],
    };

    const { snapshot } = createState(schedule, toInstant('08:30'), { stationPlatforms });

    expect(snapshot.feedStates.stationPlatforms.droppedCount).toBe(1);
  });
});
