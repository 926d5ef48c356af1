import { formatServiceTime, MINUTE_MS } from '@departure-tracker/domain';
import fc from 'fast-check';

import { createSchedule } from '../factories/createSchedule';
import { createDelay, createState } from '../factories/createSnapshot';
import { MONDAY, toInstant, TUESDAY } from '../support/torontoTime';

// A scenario is a two-day timetable with live data. Its trips cluster around the midnight between
// the two days, where service dates overlap. Its times are minutes from the start of Monday.

export const SERVICE_DATES = [MONDAY, TUESDAY];
export const DAY_MIN = 24 * 60;
export const HUB_ID = 'UN';
export const STATION_IDS = ['OA', 'CL', HUB_ID, 'PIN'];

const START_MS = Date.parse(toInstant('00:00', MONDAY));

export function toMinutes(instant) {
  return (Date.parse(instant) - START_MS) / MINUTE_MS;
}

/** Mostly multiples of 5, so that equal times and exact boundaries are common. */
function createMinutesArbitrary(min, max) {
  return fc
    .tuple(fc.integer({ min: min / 5, max: max / 5 }), fc.constantFrom(0, 0, 0, 1))
    .map(([stepCount, extraMin]) => stepCount * 5 + extraMin);
}

const rarelyTrueArbitrary = fc.integer({ min: 0, max: 7 }).map((value) => value === 7);

const routeArbitrary = fc.constantFrom(
  { lineId: 'LW', stationIds: ['OA', 'CL', 'UN'] },
  { lineId: 'LW', stationIds: ['OA', 'UN'] },
  { lineId: 'LW', stationIds: ['CL', 'UN', 'PIN'] },
  { lineId: 'LE', stationIds: ['UN', 'PIN'] },
  { lineId: 'LE', stationIds: ['UN', 'CL', 'PIN'] },
  { lineId: 'MI', stationIds: ['UN', 'PIN'] },
  { lineId: '18', stationIds: ['OA', 'CL', 'OA', 'PIN'] },
);

const tripArbitrary = routeArbitrary.chain(({ lineId, stationIds }) =>
  fc
    .record({
      startMin: fc.oneof(createMinutesArbitrary(0, 90), createMinutesArbitrary(1410, 1500)),
      blockId: fc.constantFrom(undefined, 'A', 'B', 'C'),
      delayMin: fc.constantFrom(0, 0, 1, 10, 90),
      isCancelled: rarelyTrueArbitrary,
      stops: fc.tuple(
        ...stationIds.map((stationId) =>
          fc.record({
            stationId: fc.constant(stationId),
            travelMin: createMinutesArbitrary(5, 20),
            noPickup: rarelyTrueArbitrary,
            noDropOff: rarelyTrueArbitrary,
          }),
        ),
      ),
    })
    .map(({ startMin, stops, ...trip }) => {
      let timeMin = startMin;
      const timedStops = stops.map(({ travelMin, ...stop }) => {
        timeMin += travelMin;
        return { ...stop, timeMin };
      });
      return { ...trip, lineId, stops: timedStops };
    }),
);

export const scenarioArbitrary = fc.record({
  trips: fc
    .array(tripArbitrary, { minLength: 1, maxLength: 30, size: 'max' })
    .map((trips) => trips.map((trip, index) => ({ ...trip, id: String(100 + index) }))),
  nowMin: createMinutesArbitrary(DAY_MIN - 60, DAY_MIN + 120),
});

function formatStop({ stationId, timeMin, noPickup, noDropOff }) {
  const time = formatServiceTime(timeMin * 60);
  return `${stationId} ${time} ${noPickup ? 'noPickup' : ''} ${noDropOff ? 'noDropOff' : ''}`;
}

export async function createScenarioState({ trips, nowMin }) {
  const schedule = await createSchedule({
    trips: trips.map((trip) => ({ ...trip, stops: trip.stops.map(formatStop).join(',') })),
    startDate: MONDAY,
    endDate: TUESDAY,
  });
  const tripUpdates = SERVICE_DATES.flatMap((serviceDate) =>
    trips.map(({ id, delayMin, isCancelled }) =>
      createDelay({ tripId: id, serviceDate, delayMin, isCancelled }),
    ),
  );
  const now = new Date(START_MS + nowMin * MINUTE_MS).toISOString();
  return createState(schedule, now, { tripUpdates });
}
