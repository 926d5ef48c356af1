import { createSchedule } from '../../test/factories/createSchedule';
import { createAlert, createState } from '../../test/factories/createSnapshot';
import { MONDAY, toInstant } from '../../test/support/torontoTime';
import { buildTripResponse } from './buildTripResponse';

const REFERENCE = {
  tripId: 'west',
  onwardTripId: 'east',
  serviceDate: MONDAY,
  originId: 'OA',
  destId: 'SC',
};

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [
      { id: 'west', lineId: 'LW', stops: 'BO 07:50, OA 08:00, UN 08:30' },
      { id: 'east', lineId: 'LE', serviceId: 'weekday', stops: 'UN 08:40, SC 09:00, PIN 09:20' },
    ],
  });
});

function getTripResponse(clockTime, feeds) {
  return buildTripResponse(REFERENCE, createState(schedule, toInstant(clockTime), feeds));
}

it('holds every stop of both runs', () => {
  const { tripRun, onwardTripRun } = getTripResponse('07:00');

  const stationIds = [...tripRun.stops, ...onwardTripRun.stops].map((stop) => stop.stationId);

  expect(stationIds).toEqual(['BO', 'OA', 'UN', 'UN', 'SC', 'PIN']);
});

it("presets a favourite with the origin's time and the days on which both legs run", () => {
  expect(getTripResponse('07:00')).toMatchObject({
    schedDepTime: '08:00',
    daysOfWeek: [1, 2, 3, 4, 5],
  });
});

it.each([
  ['08:29', 'west'],
  ['08:30', 'east'],
])('at %s has the vehicle position of the current leg, %s', (clockTime, tripId) => {
  const position = { lat: 43.6, lon: -79.4, updatedAtMs: Date.parse(toInstant(clockTime)) };
  const vehiclePositions = [
    { ...position, tripId: 'west' },
    { ...position, tripId: 'east' },
  ];

  expect(getTripResponse(clockTime, { vehiclePositions }).vehiclePosition.tripId).toBe(tripId);
});

describe('the alerts of a journey from 08:00 to 09:00', () => {
  it.each([
    ['is active now and ends before the departure', '07:00', { end: toInstant('07:30') }],
    ['starts during the journey', '07:00', { start: toInstant('08:50') }],
  ])('include one that %s', (_description, clockTime, fields) => {
    expect(getTripResponse(clockTime, { alerts: [createAlert(fields)] }).alerts).toHaveLength(1);
  });

  it.each([
    ['has ended', '07:45', { end: toInstant('07:30') }],
    ['ends 3 hours before the departure', '04:00', { end: toInstant('05:00') }],
    ['starts after the arrival', '10:00', { start: toInstant('09:01') }],
  ])('omit one that %s', (_description, clockTime, fields) => {
    expect(getTripResponse(clockTime, { alerts: [createAlert(fields)] }).alerts).toEqual([]);
  });

  it('include one that was posted after 09:00 while the train is still held', () => {
    const { alerts } = getTripResponse('09:10', {
      alerts: [createAlert({ start: toInstant('09:05') })],
      hubPlatforms: [{ tripNumber: 'east', platform: null }],
    });

    expect(alerts).toHaveLength(1);
  });
});
