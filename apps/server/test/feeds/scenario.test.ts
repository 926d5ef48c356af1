import { MINUTE_MS } from '@departure-tracker/domain';

import { createSampleArchive } from '../../dev/sample-network/createSampleArchive';
import { ScenarioFeedSource } from '../../dev/scenario/ScenarioFeedSource';
import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';
import { buildTripRun } from '../../src/runs/buildTripRun';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { listScheduledCalls } from '../../src/timetable/scheduledCalls';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { toInstant } from '../support/torontoTime';

const HOURLY_TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:10`);
let sampleSchedule;

beforeAll(async () => {
  const archive = createSampleArchive(Date.parse(toInstant('00:00')));
  sampleSchedule = buildSchedule([await parseTimetable(archive, TEST_REGION)]);
});

/** Polls every feed 10 minutes before `time` and at `time`, because a change needs two polls. */
async function pollScenario(schedule, time) {
  const timeMs = Date.parse(toInstant(time));
  const state = { schedule, snapshot: createEmptySnapshot(0) };
  for (const nowMs of [timeMs - 10 * MINUTE_MS, timeMs]) {
    state.nowMs = nowMs;
    for (const feed of new ScenarioFeedSource().realtimeFeeds) {
      state.snapshot = applyFeedUpdate(state, await feed.fetchUpdate(state));
    }
  }
  return state;
}

/** Lists the TripRuns that leave the hub within 90 minutes of `time`. */
async function listHubDepartures(time) {
  const state = await pollScenario(sampleSchedule, time);
  const range = { fromMs: state.nowMs, toMs: state.nowMs + 90 * MINUTE_MS };
  return listScheduledCalls(sampleSchedule, 'UN', 'departures', range).map(({ run }) =>
    buildTripRun(run, state),
  );
}

describe('the hub departures of the sample network', () => {
  it.each(HOURLY_TIMES)(
    'include a disruption and a run without a prediction at %s',
    async (time) => {
      const tripRuns = await listHubDepartures(time);

      expect(tripRuns.map(({ status }) => status)).toContainEqual(
        expect.stringMatching(/delayed|cancelled/),
      );
      expect(tripRuns.map(({ stops }) => stops[0].predDep)).toContain(null);
    },
  );

  it.each([
    ['a pair of platforms', { platform: '5 & 6' }],
    ['a platform change', { previousPlatform: expect.any(String) }],
    ['a skipped stop', { skipped: true }],
    ['an estimate from a late inbound train', { isEstimate: true }],
  ])('include %s during the day', async (_description, expectedStopTime) => {
    const tripRuns = (await Promise.all(HOURLY_TIMES.map(listHubDepartures))).flat();

    expect(tripRuns.flatMap(({ stops }) => stops)).toContainEqual(
      expect.objectContaining(expectedStopTime),
    );
  });
});

describe('ScenarioFeedSource', () => {
  it('has an alert of each severity', async () => {
    const { snapshot } = await pollScenario(sampleSchedule, '17:00');

    expect(snapshot.alerts.map((alert) => alert.severity)).toEqual(['info', 'warning', 'severe']);
  });

  it('assigns platforms at another rail station', async () => {
    const { snapshot } = await pollScenario(sampleSchedule, '17:00');

    const [, stationAssignments] = snapshot.platformsByStationId.values();
    expect([...stationAssignments.values()]).toContainEqual(
      expect.objectContaining({ platform: expect.any(String) }),
    );
  });

  it('places a vehicle half-way between two stations at half the running time', async () => {
    const schedule = await createSchedule({
      stops: [
        { id: 'south', name: 'South', lat: 43, lon: -79 },
        { id: 'north', name: 'North', lat: 44, lon: -79 },
      ],
      trips: [{ id: '1000', lineId: 'LW', stops: 'north 08:00, south 09:00' }],
    });

    const { snapshot } = await pollScenario(schedule, '08:30');

    expect([...snapshot.vehiclesByRunKey.values()]).toMatchObject([
      { lat: 43.5, lon: -79, bearing: 180 },
    ]);
  });
});
