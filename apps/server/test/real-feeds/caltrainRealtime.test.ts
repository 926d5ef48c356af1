import { decodeFeedMessage } from '../../src/feeds/gtfs-realtime/decodeFeedMessage';
import { parseFeedMessage } from '../../src/feeds/gtfs-realtime/parseFeedMessage';
import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';
import { regionConfigSchema } from '../../src/region/RegionConfig';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { readFeedFile } from './readFeedFile';

let schedule;

beforeAll(async () => {
  const region = regionConfigSchema.parse({ name: 'Caltrain', hubStopId: 'san_francisco' });
  schedule = buildSchedule([await parseTimetable(readFeedFile('caltrain/ct.zip'), region)]);
});

/** Applies a capture at the time in its header. */
function applyCapture(feedName, fileName) {
  const message = decodeFeedMessage(readFeedFile(`caltrain/${fileName}`));
  const nowMs = message.header.timestamp * 1000;
  const state = { schedule, snapshot: createEmptySnapshot(nowMs), nowMs };
  return applyFeedUpdate(state, parseFeedMessage(feedName, message, state));
}

describe("Caltrain's GTFS-Realtime feeds", () => {
  it('match 19 of 19 trip updates to a run', () => {
    const snapshot = applyCapture('tripUpdates', 'ct-trip-updates.pb');

    expect(snapshot.predictionsByRunKey.size).toBe(19);
    expect(snapshot.feedStates.tripUpdates.droppedCount).toBe(0);
  });

  it('predict the last arrival of every listed run', () => {
    const { predictionsByRunKey } = applyCapture('tripUpdates', 'ct-trip-updates.pb');

    const delays = [...predictionsByRunKey.values()].map(
      ({ calls }) => calls.at(-1).arrivalDelaySeconds,
    );
    expect(delays).not.toContain(null);
  });

  it('match 14 of 14 vehicles to a run', () => {
    const snapshot = applyCapture('vehiclePositions', 'ct-vehicle-positions.pb');

    expect(snapshot.vehiclesByRunKey.size).toBe(14);
    expect(snapshot.feedStates.vehiclePositions.droppedCount).toBe(0);
  });
});
