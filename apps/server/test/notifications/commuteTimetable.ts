import { MONDAY, toInstant } from '../support/torontoTime';

/** Train 1000 continues as 9000. From 1002 to 9002 is a change of vehicle in 5 minutes. */
export const COMMUTE_GTFS = {
  trips: [
    { id: '0030', lineId: 'LW', stops: 'OA 00:30, UN 01:00' },
    { id: '0600', lineId: 'LW', stops: 'OA 06:00, UN 06:30', serviceId: 'weekday' },
    { id: '1000', lineId: 'LW', stops: 'BO 07:52, OA 08:00, CL 08:08, UN 08:30', blockId: 'A' },
    { id: '1002', lineId: 'LW', stops: 'OA 08:10, UN 08:40' },
    { id: '1004', lineId: 'LW', stops: 'OA 08:30, UN 09:00' },
    { id: '2420', lineId: 'LW', stops: 'OA 24:20, UN 24:50' },
    { id: '9000', lineId: 'LE', stops: 'UN 08:35, PIN 09:15', blockId: 'A' },
    { id: '9002', lineId: 'LE', stops: 'UN 08:45, PIN 09:25' },
    { id: '9004', lineId: 'LE', stops: 'UN 09:05, PIN 09:45' },
    { id: '18100', lineId: '18', stops: '00137 09:00, 02300 09:50' },
  ],
  calendarDates: [
    { serviceId: 'weekday', date: '2026-12-25', isAdded: false },
    { serviceId: 'weekend', date: '2026-12-25', isAdded: true },
  ],
};

/** Watches Monday's train 1000 from Oakville to Union. */
export function createArrivalSubscription(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    journeyReference: { tripId: '1000', serviceDate: MONDAY, originId: 'OA', destId: 'UN' },
    schedArr: toInstant('08:30'),
    leadMin: 15,
    ...overrides,
  };
}

/** The fields of a favourite that select a trip, from legs such as `'LW 1000'`. */
export function selectTrip(schedDepTime: string, ...legNames: string[]) {
  const legs = legNames
    .map((legName) => legName.split(' '))
    .map(([lineId, tripNumber]) => ({ lineId, tripNumber }));
  return { schedDepTime, legs };
}
