import { type Favourite, formatTripPattern } from '@departure-tracker/domain';

/** Defaults to train 1000, the 08:00 from Oakville to Union, Monday to Friday. */
export function createFavourite(overrides = {}) {
  const favourite: Omit<Favourite, 'tripPattern'> = {
    id: '00000000-0000-4000-8000-000000000001',
    originId: 'OA',
    destId: 'UN',
    schedDepTime: '08:00',
    legs: [{ lineId: 'LW', tripNumber: '1000' }],
    daysOfWeek: [1, 2, 3, 4, 5],
    alertsOn: true,
    accessTimeMin: 15,
    departureReminderOn: false,
    platformChangeOn: false,
    createdAt: '2026-10-01T12:00:00.000Z',
    updatedAt: '2026-10-01T12:00:00.000Z',
    ...overrides,
  };
  return { tripPattern: formatTripPattern(favourite), ...favourite };
}
