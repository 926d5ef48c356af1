import { formatServiceTime, getAlightingStop, getBoardingStop } from '@departure-tracker/domain';
import fc from 'fast-check';

import { buildBoardResponse } from '../../src/boards/buildBoardResponse';
import { TUESDAY } from '../support/torontoTime';
import { listExpectedJourneys, listExpectedRows } from './bruteForce';
import { listAllPages } from './listAllPages';
import {
  createScenarioState,
  scenarioArbitrary,
  STATION_IDS,
  toMinutes,
} from './scenarioArbitrary';

const PROPERTY_OPTIONS = { seed: 20261109, numRuns: 150 };

const boardQueryArbitrary = fc.record({
  stationId: fc.constantFrom(...STATION_IDS),
  kind: fc.constantFrom('departures', 'arrivals'),
  windowMin: fc.constantFrom(5, 30, 90, 1440),
  limit: fc.constantFrom(undefined, 1, 5),
});

const journeysQueryArbitrary = fc.record({
  originId: fc.constantFrom('OA', 'OA', 'UN'),
  destId: fc.constantFrom('PIN', 'PIN', 'CL'),
  date: fc.constant(TUESDAY),
  time: fc.integer({ min: 0, max: 120 }).map((minutes) => formatServiceTime(minutes * 60)),
  arriveBy: fc.boolean(),
});

function getRunKey({ serviceDate, tripId }) {
  return `${serviceDate}/${tripId}`;
}

function summarizeRow(row) {
  const timeMin = toMinutes(row.stopTime.schedDep ?? row.stopTime.schedArr);
  return { runKey: getRunKey(row), timeMin, delayMin: row.delayMin };
}

function summarizeJourney(journey) {
  return {
    runKeys: journey.legs.map(getRunKey),
    departureMin: toMinutes(getBoardingStop(journey).schedDep),
    arrivalMin: toMinutes(getAlightingStop(journey).schedArr),
    connectionCount: journey.connectionStatus === null ? 0 : 1,
    isCancelled: journey.status === 'cancelled',
  };
}

async function listAllJourneys(scenario, query) {
  const pages = listAllPages(query, await createScenarioState(scenario));
  return pages.flatMap(({ journeys }) => journeys.map(summarizeJourney));
}

function sortByRunKeys(journeys) {
  return journeys.toSorted((first, second) =>
    first.runKeys.join().localeCompare(second.runKeys.join()),
  );
}

it('a board has the rows that brute force finds, in the same order', async () => {
  const queriesArbitrary = fc.array(boardQueryArbitrary, { minLength: 1, maxLength: 10 });
  const property = fc.asyncProperty(
    scenarioArbitrary,
    queriesArbitrary,
    async (scenario, queries) => {
      const state = await createScenarioState(scenario);

      const boards = queries.map(({ stationId, kind, ...query }) =>
        buildBoardResponse(stationId, kind, query, state).boardRows.map(summarizeRow),
      );

      expect(boards).toEqual(queries.map((query) => listExpectedRows(scenario, query)));
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('the pages of a search hold once each journey that brute force finds', async () => {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    journeysQueryArbitrary,
    async (scenario, query) => {
      const journeys = await listAllJourneys(scenario, query);

      expect(sortByRunKeys(journeys)).toEqual(sortByRunKeys(listExpectedJourneys(scenario, query)));
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('the pages of a search are in scheduled order', async () => {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    journeysQueryArbitrary,
    async (scenario, query) => {
      const journeys = await listAllJourneys(scenario, query);

      const timesMin = journeys.map((journey) =>
        query.arriveBy ? journey.arrivalMin : journey.departureMin,
      );
      expect(timesMin).toEqual(timesMin.toSorted((first, second) => first - second));
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});
