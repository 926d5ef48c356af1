import { createSchedule } from '../../test/factories/createSchedule';
import { MONDAY, TUESDAY } from '../../test/support/torontoTime';
import { getReferencedJourney } from '../journeys/getReferencedJourney';
import { getFavouritePreset } from './getFavouritePreset';

const TRIP = { id: '1000', lineId: 'LW', serviceId: 'weekday', stops: 'OA 08:00, UN 08:30' };
const WEEKDAYS = [1, 2, 3, 4, 5];

async function getMondayPreset(gtfsOptions) {
  const schedule = await createSchedule({ trips: [TRIP], ...gtfsOptions });
  const journey = getReferencedJourney(schedule, { tripId: '1000', serviceDate: MONDAY });
  return getFavouritePreset(schedule, journey);
}

it('includes the days on which another trip leaves at the exact time', async () => {
  const trips = [TRIP, { ...TRIP, id: '2000', serviceId: 'weekend' }];

  const { daysOfWeek } = await getMondayPreset({ trips });

  expect(daysOfWeek).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

it('omits the days on which the same number leaves at another time', async () => {
  const stops = 'OA 08:10, UN 08:40';
  const trips = [TRIP, { ...TRIP, id: '2000', number: '1000', serviceId: 'weekend', stops }];

  const { daysOfWeek } = await getMondayPreset({ trips });

  expect(daysOfWeek).toEqual(WEEKDAYS);
});

it.each([
  [
    'tomorrow is a holiday',
    { calendarDates: [{ serviceId: 'weekday', date: TUESDAY, isAdded: false }] },
  ],
  ['the timetable ends today', { endDate: MONDAY }],
  ['the timetable starts today', { startDate: MONDAY }],
])('finds every weekday when %s', async (_description, gtfsOptions) => {
  const { daysOfWeek } = await getMondayPreset(gtfsOptions);

  expect(daysOfWeek).toEqual(WEEKDAYS);
});

it('refers to the service date for a departure after midnight', async () => {
  const preset = await getMondayPreset({ trips: [{ ...TRIP, stops: 'OA 24:20, UN 24:50' }] });

  expect(preset).toEqual({ schedDepTime: '24:20', daysOfWeek: WEEKDAYS });
});
