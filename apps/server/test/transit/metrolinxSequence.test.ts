import { MINUTE_MS } from '@departure-tracker/domain';

import { buildBoardResponse } from '../../src/boards/buildBoardResponse';
import { buildNextRun } from '../../src/favourites/buildNextRun';
import { parseFeedMessage } from '../../src/feeds/gtfs-realtime/parseFeedMessage';
import { convertFeedMessageJson } from '../../src/feeds/metrolinx/convertFeedMessageJson';
import { formatInstant } from '../../src/time/formatInstant';
import { buildTripResponse } from '../../src/trips/buildTripResponse';
import { createFavourite } from '../factories/createFavourite';
import { createSchedule } from '../factories/createSchedule';
import { advanceState, createState } from '../factories/createSnapshot';
import { createFeedMessageJson, createTripUpdateJson } from '../factories/metrolinxResponses';
import { MONDAY, toInstant, TUESDAY } from '../support/torontoTime';

const TIMES_BY_STOP_ID = { OA: '08:00', CL: '08:08', UN: '08:30' };
const DELAY_MS = 20 * MINUTE_MS;

let schedule;

beforeAll(async () => {
  const stops = Object.entries(TIMES_BY_STOP_ID).map((entry) => entry.join(' '));
  schedule = await createSchedule({
    trips: [
      { id: '1000', lineId: 'LW', blockId: 'A', stops: stops.join() },
      { id: '9000', lineId: 'LE', blockId: 'A', stops: 'UN 08:35, PIN 09:15' },
    ],
  });
});

/** Metrolinx lists a departure for each remaining stop, and omits a run that has none. */
function parseTripUpdates(remainingStopIds) {
  const departures = remainingStopIds.map((stopId) => [
    stopId,
    formatInstant(Date.parse(toInstant(TIMES_BY_STOP_ID[stopId])) + DELAY_MS),
  ]);
  const entity = createTripUpdateJson({
    tripId: '1000',
    serviceDate: MONDAY,
    departuresByStopId: Object.fromEntries(departures),
  });
  const json = createFeedMessageJson(0, remainingStopIds.length > 0 ? [entity] : []);
  const request = { schedule, nowMs: 0 };
  return parseFeedMessage('tripUpdates', convertFeedMessageJson(json), request).entities;
}

/** Each key is the time of a poll, and its value the stops that train 1000 has yet to pass. */
function replayPolls(remainingStopIdsByTime) {
  return Object.entries(remainingStopIdsByTime).reduce(
    (state, [time, stopIds]) =>
      advanceState(state, toInstant(time), { tripUpdates: parseTripUpdates(stopIds) }),
    createState(schedule, toInstant('07:00')),
  );
}

function listBoardRows(stationId, kind, state) {
  return buildBoardResponse(stationId, kind, {}, state).boardRows;
}

describe('a train that is 20 minutes late', () => {
  describe('when its first stop leaves the feed', () => {
    const polls = { '08:19:45': ['OA', 'CL', 'UN'], '08:21': ['CL', 'UN'] };

    it("leaves that stop's board", () => {
      expect(listBoardRows('OA', 'departures', replayPolls(polls))).toEqual([]);
    });

    it("stays on the next stop's board", () => {
      expect(listBoardRows('CL', 'departures', replayPolls(polls))).toMatchObject([
        { status: 'delayed', delayMin: 20 },
      ]);
    });

    it('keeps the time at which it left in its trip', () => {
      const { tripRun } = buildTripResponse(
        { tripId: '1000', serviceDate: MONDAY },
        replayPolls(polls),
      );

      expect(tripRun.stops[0]).toMatchObject({ predDep: toInstant('08:20'), hasDeparted: true });
    });
  });

  describe('when one response omits it on the way', () => {
    const polls = { '08:22': ['CL', 'UN'], '08:22:15': [] };

    it("stays on the next stop's board", () => {
      expect(listBoardRows('CL', 'departures', replayPolls(polls))).toMatchObject([
        { status: 'delayed', delayMin: 20 },
      ]);
    });

    it('stays delayed as the next run of a favourite', () => {
      const { journey } = buildNextRun(createFavourite(), replayPolls(polls));

      expect(journey).toMatchObject({ status: 'delayed', arriveAt: toInstant('08:50') });
    });
  });

  describe('when it leaves the feed at its predicted arrival', () => {
    const polls = { '08:49:45': ['UN'], '08:50': [] };

    it('has arrived on the arrivals board', () => {
      expect(listBoardRows('UN', 'arrivals', replayPolls(polls))).toMatchObject([
        { status: 'completed', delayMin: 20, stopTime: { hasArrived: true } },
      ]);
    });

    it("is replaced by tomorrow's run as the next run of a favourite", () => {
      const { journey } = buildNextRun(createFavourite(), replayPolls(polls));

      expect(journey.departAt).toBe(toInstant('08:00', TUESDAY));
    });
  });

  describe('when it leaves the feed 4 minutes before its predicted arrival', () => {
    const polls = { '08:45:45': ['UN'], '08:46': [] };

    it('stays on the arrivals board with its last prediction', () => {
      expect(listBoardRows('UN', 'arrivals', replayPolls(polls))).toMatchObject([
        { stopTime: { predArr: toInstant('08:50'), hasArrived: false } },
      ]);
    });

    it("still delays its vehicle's next run", () => {
      expect(listBoardRows('UN', 'departures', replayPolls(polls))).toMatchObject([
        { tripId: '9000', delayMin: 15, stopTime: { isEstimate: true } },
      ]);
    });
  });
});
