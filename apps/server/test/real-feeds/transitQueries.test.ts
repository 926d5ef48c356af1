import { buildBoardResponse } from '../../src/boards/buildBoardResponse';
import { buildNextRun } from '../../src/favourites/buildNextRun';
import { parseFeedMessage } from '../../src/feeds/gtfs-realtime/parseFeedMessage';
import { convertFeedMessageJson } from '../../src/feeds/metrolinx/convertFeedMessageJson';
import { buildAlternativesResponse } from '../../src/journeys/buildAlternativesResponse';
import { buildJourneysResponse } from '../../src/journeys/buildJourneysResponse';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createFavourite } from '../factories/createFavourite';
import { TEST_REGION } from '../factories/createSchedule';
import { createState } from '../factories/createSnapshot';
import { toClockTime, toInstant } from '../support/torontoTime';
import { formatTripNumbers } from '../transit/formatTripNumbers';
import { readFeedFile } from './readFeedFile';

const IMPORT_TIMEOUT_MS = 300_000;

async function readSchedule(fileName) {
  return buildSchedule([await parseTimetable(readFeedFile(`gtfs/${fileName}`), TEST_REGION)]);
}

function formatDeparture({ tripId, stopTime }) {
  return `${tripId} ${toClockTime(stopTime.schedDep)}`;
}

describe("GO's November timetable", () => {
  let schedule;

  beforeAll(async () => {
    schedule = await readSchedule('GO-GTFS-20261104.zip');
  }, IMPORT_TIMEOUT_MS);

  function createStateAt(clockTime, date = '2026-11-09') {
    return createState(schedule, toInstant(clockTime, date));
  }

  function listHubDepartures(mode, state) {
    return buildBoardResponse('UN', 'departures', { windowMin: 90, mode }, state).boardRows;
  }

  it('has 32 trains from the hub in the 90 minutes after 16:58', () => {
    const departures = listHubDepartures('train', createStateAt('16:58')).map(formatDeparture);

    expect(departures).toHaveLength(32);
    expect(departures[0]).toBe('20261109-LW-1977 16:59');
    expect(departures.at(-1)).toBe('20261109-MI-2745 18:25');
  });

  it("has one train from the hub after 00:05, on the previous day's service date", () => {
    const boardRows = listHubDepartures('train', createStateAt('00:05', '2026-11-10'));

    expect(boardRows.map(formatDeparture)).toEqual(['20261109-LE-9140 00:20']);
    expect(boardRows[0].serviceDate).toBe('2026-11-09');
  });

  it("has 16 buses from the hub's terminal after 00:05", () => {
    const boardRows = listHubDepartures('bus', createStateAt('00:05', '2026-11-10'));

    const clockTimes = boardRows
      .filter(({ stopTime }) => stopTime.stopName === 'Bus terminal')
      .map(({ stopTime }) => toClockTime(stopTime.schedDep));
    expect([clockTimes.length, clockTimes[0], clockTimes.at(-1)]).toEqual([16, '00:08', '01:31']);
  });

  it('drops the dominated 08:13 and 08:37 from Oakville to Pickering', () => {
    const query = { originId: 'OA', destId: 'PIN' };

    const { journeys } = buildJourneysResponse(query, createStateAt('08:00'));

    const summaries = journeys.map((journey) => [
      formatTripNumbers(journey),
      toClockTime(journey.departAt),
      toClockTime(journey.arriveAt),
      journey.isSameVehicle,
    ]);
    expect(summaries.slice(0, 3)).toEqual([
      ['1110+9010', '08:21', '09:52', true],
      ['1960+9010', '08:30', '09:52', false],
      ['1610+9310', '09:01', '10:33', true],
    ]);
  });

  it('offers two trains and a bus from the hub to Milton at 18:15', () => {
    const query = { originId: 'UN', destId: 'ML' };

    const { journeys } = buildAlternativesResponse(query, createStateAt('18:15'));

    expect(
      journeys.map((journey) => [formatTripNumbers(journey), toClockTime(journey.arriveAt)]),
    ).toEqual([
      ['2745', '19:25'],
      ['2749', '20:10'],
      ['21715', '20:50'],
    ]);
  });

  it('is not published for a search on 2026-11-30', () => {
    const query = { originId: 'OA', destId: 'UN', date: '2026-11-30' };

    expect(buildJourneysResponse(query, createStateAt('08:00')).isTimetablePublished).toBe(false);
  });

  it.each(['9227', '9026'])(
    'matches the 17:22 from Scarborough to the hub, saved as %s, to 9227',
    (tripNumber) => {
      const legs = [{ lineId: 'LE', tripNumber }];
      const favourite = createFavourite({ originId: 'SC', schedDepTime: '17:22', legs });

      const { journey } = buildNextRun(favourite, createStateAt('16:00'));

      expect(journey.legs).toMatchObject([{ tripId: '20261109-LE-9227' }]);
    },
  );

  it("matches September's 07:08 from Old Elm to a train 2 minutes earlier", () => {
    const legs = [{ lineId: 'ST', tripNumber: '7709' }];
    const favourite = createFavourite({ originId: 'LI', schedDepTime: '07:08', legs });

    expect(buildNextRun(favourite, createStateAt('06:00'))).toMatchObject({
      shiftMin: -2,
      journey: { departAt: toInstant('07:06', '2026-11-09') },
    });
  });

  it('does not run a Lakeshore East favourite during the closure of Saturday 2026-11-07', () => {
    const favourite = createFavourite({
      originId: 'UN',
      destId: 'PIN',
      schedDepTime: '24:20',
      legs: [{ lineId: 'LE', tripNumber: '9140' }],
      daysOfWeek: [6],
    });

    const nextRun = buildNextRun(favourite, createStateAt('12:00', '2026-11-07'));

    expect(nextRun.isRunningToday).toBe(false);
    expect(nextRun.journey).not.toBeNull();
  });
});

describe("GO's September timetable with the trip updates of 2026-10-11 at 22:26:14", () => {
  const date = '2026-10-11';
  let state;

  beforeAll(async () => {
    const schedule = await readSchedule('GO-GTFS-20260910.zip');
    const now = toInstant('22:26:14', date);
    const json = JSON.parse(readFeedFile('metrolinx/trip-updates.2026-10-11.json').toString());
    const request = { schedule, nowMs: Date.parse(now) };
    const { entities } = parseFeedMessage('tripUpdates', convertFeedMessageJson(json), request);
    state = createState(schedule, now, { tripUpdates: entities });
  }, IMPORT_TIMEOUT_MS);

  function findLateRow(stationId, kind) {
    const { boardRows } = buildBoardResponse(stationId, kind, {}, state);
    return boardRows.find(({ tripId }) => tripId === '20261011-LW-1986');
  }

  it("still lists the 21:47 on Oakville's board, 42 minutes late", () => {
    expect(findLateRow('OA', 'departures')).toMatchObject({
      status: 'delayed',
      delayMin: 42,
      stopTime: { schedDep: toInstant('21:47', date), predDep: toInstant('22:29:53', date) },
    });
  });

  it('predicts its arrival at the hub for 23:05:53', () => {
    expect(findLateRow('UN', 'arrivals').stopTime.predArr).toBe(toInstant('23:05:53', date));
  });
});
