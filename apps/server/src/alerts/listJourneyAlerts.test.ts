import { createSchedule } from '../../test/factories/createSchedule';
import { createAlert, createState } from '../../test/factories/createSnapshot';
import { MONDAY, toInstant, TUESDAY } from '../../test/support/torontoTime';
import { getReferencedJourney } from '../journeys/getReferencedJourney';
import { listJourneyAlerts } from './listJourneyAlerts';

const RANGE = { fromMs: Date.parse(toInstant('06:30')), toMs: Date.parse(toInstant('09:00')) };
const EMPTY_SELECTOR = { lineIds: [], stationIds: [], trips: [] };

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: 'west', lineId: 'LW', stops: 'BO 07:50, OA 08:00, CL 08:08, UN 08:30' },
      { id: 'east', lineId: 'LE', stops: 'UN 08:40, SC 09:00, PIN 09:20' },
    ],
  });
});

/** Filters `alerts` for a rider from Oakville to Scarborough, between 06:30 and 09:00. */
function listApplicableAlerts(...alerts) {
  const journey = getReferencedJourney(schedule, {
    tripId: 'west',
    onwardTripId: 'east',
    serviceDate: MONDAY,
    originId: 'OA',
    destId: 'SC',
  });
  return listJourneyAlerts(journey, createState(schedule, toInstant('07:00'), { alerts }), RANGE);
}

it.each([
  ['names nothing', {}],
  ['names the first run', { tripIds: ['west'] }],
  ['names the line of the second run', { lineIds: ['LE'] }],
  ['names an intermediate station', { stationIds: ['CL'] }],
  ['names a line and the boarding station', { lineIds: ['LW'], stationIds: ['OA'] }],
  ['names a line and the alighting station', { lineIds: ['LE'], stationIds: ['SC'] }],
  ["names both of the rider's stations", { stationIds: ['OA', 'SC'] }],
  ['starts at the end of the range', { start: toInstant('09:00') }],
  ['ends just after the start of the range', { end: toInstant('06:30:01') }],
])('lists once an alert that %s', (_description, fields) => {
  expect(listApplicableAlerts(createAlert(fields))).toHaveLength(1);
});

it.each([
  ['names another trip of the line', { lineIds: ['LW'], tripIds: ['other'] }],
  ['names another line at the hub', { lineIds: ['MI'], stationIds: ['UN'] }],
  ['names a station before the origin', { lineIds: ['LW'], stationIds: ['BO'] }],
  ['names a station after the destination', { stationIds: ['PIN'] }],
  ["names one leg's line and the other leg's station", { lineIds: ['LE'], stationIds: ['OA'] }],
  ['starts after the range', { start: toInstant('09:00:01') }],
  ['ends at the start of the range', { end: toInstant('06:30') }],
])('omits an alert that %s', (_description, fields) => {
  expect(listApplicableAlerts(createAlert(fields))).toEqual([]);
});

it('omits an alert that names the trip on another service date', () => {
  const selectors = [{ ...EMPTY_SELECTOR, trips: [{ tripId: 'west', serviceDate: TUESDAY }] }];

  expect(listApplicableAlerts(createAlert({ selectors }))).toEqual([]);
});

it('matches selectors one by one, and reports the subjects of them all', () => {
  const selectors = [
    { ...EMPTY_SELECTOR, lineIds: ['MI'] },
    { ...EMPTY_SELECTOR, stationIds: ['OA'] },
  ];

  expect(listApplicableAlerts(createAlert({ selectors }))).toMatchObject([
    { lineIds: ['MI'], stationIds: ['OA'], tripIds: [] },
  ]);
});

it('reports the active period that overlaps the range', () => {
  const activePeriods = [
    { startMs: Date.parse(toInstant('01:00')), endMs: Date.parse(toInstant('02:00')) },
    { startMs: Date.parse(toInstant('08:00')), endMs: null },
  ];

  expect(listApplicableAlerts(createAlert({ activePeriods }))).toMatchObject([
    { start: toInstant('08:00'), end: null },
  ]);
});

it('lists the most severe alert first', () => {
  const alerts = ['info', 'severe', 'warning'].map((id) => createAlert({ id, severity: id }));

  const alertIds = listApplicableAlerts(...alerts).map(({ id }) => id);

  expect(alertIds).toEqual(['severe', 'warning', 'info']);
});
