import { DAY_COLUMNS } from '../../src/timetable/gtfs/readCalendars';

const RAIL_STOPS = [
  { id: 'AL', name: 'Aldershot GO', lat: 43.313385, lon: -79.855659 },
  { id: 'BU', name: 'Burlington GO', lat: 43.341265, lon: -79.809141 },
  { id: 'BO', name: 'Bronte GO', lat: 43.416774, lon: -79.722294 },
  { id: 'OA', name: 'Oakville GO', lat: 43.455594, lon: -79.682242 },
  { id: 'CL', name: 'Clarkson GO', lat: 43.513127, lon: -79.633206 },
  { id: 'PO', name: 'Port Credit GO', lat: 43.555999, lon: -79.586881 },
  { id: 'MI', name: 'Mimico GO', lat: 43.616411, lon: -79.497762 },
  { id: 'EX', name: 'Exhibition GO', lat: 43.635549, lon: -79.418927 },
  { id: 'UN', name: 'Union Station GO', lat: 43.645195, lon: -79.3806 },
  { id: 'DA', name: 'Danforth GO', lat: 43.686462, lon: -79.300358 },
  { id: 'SC', name: 'Scarborough GO', lat: 43.716945, lon: -79.254722 },
  { id: 'PIN', name: 'Pickering GO', lat: 43.831576, lon: -79.084594 },
  { id: 'OS', name: 'Durham College Oshawa GO', lat: 43.871004, lon: -78.884807 },
  { id: 'ML', name: 'Milton GO', lat: 43.52364, lon: -79.867172 },
  { id: 'KP', name: 'Kipling GO', lat: 43.636955, lon: -79.536287 },
];
const BUS_STOPS = [
  { id: '02300', name: 'Union Station Bus Terminal', lat: 43.644042, lon: -79.376939 },
  { id: '00137', name: 'Oakville GO Bus', lat: 43.455966, lon: -79.681676 },
  { id: '00194', name: 'Milton GO Bus', lat: 43.523803, lon: -79.867178 },
];
const ROUTES = [
  { id: 'LW', name: 'Lakeshore West', type: 2, colour: '98002e' },
  { id: 'LE', name: 'Lakeshore East', type: 2, colour: 'ff0d00' },
  { id: 'MI', name: 'Milton', type: 2, colour: 'f57f25' },
  { id: '18', name: 'Lakeshore West', type: 3, colour: '98002e' },
  { id: '21', name: 'Milton', type: 3, colour: 'f57f25' },
];
const SERVICES = [
  { id: 'daily', daysOfWeek: [0, 1, 2, 3, 4, 5, 6] },
  { id: 'weekday', daysOfWeek: [1, 2, 3, 4, 5] },
  { id: 'weekend', daysOfWeek: [0, 6] },
  { id: 'never', daysOfWeek: [] },
];

/** A station exists only where a trip calls. These never run, and make every default one exist. */
const INACTIVE_TRIPS = [
  { id: 'inactive-train', lineId: 'LW', stops: RAIL_STOPS },
  { id: 'inactive-bus', lineId: '18', stops: BUS_STOPS },
].map((trip) => ({
  ...trip,
  serviceId: 'never',
  stops: trip.stops.map((stop) => `${stop.id} 00:00`).join(', '),
}));

function mergeById(defaults, overrides) {
  return [...new Map([...defaults, ...overrides].map((item) => [item.id, item])).values()];
}

function formatDate(date) {
  return date.replaceAll('-', '');
}

function formatTime(time) {
  return time?.length === 'HH:mm'.length ? `${time}:00` : time;
}

function createStopTimeRows(trip) {
  return trip.stops.split(',').map((stopText, index) => {
    const [stopId, ...tokens] = stopText.trim().split(/\s+/);
    const [arrival, departure = arrival] =
      tokens.find((token) => token.includes(':'))?.split('-') ?? [];
    return {
      trip_id: trip.id,
      arrival_time: formatTime(arrival),
      departure_time: formatTime(departure),
      stop_id: stopId,
      stop_sequence: tokens.find((token) => token.startsWith('#'))?.slice(1) ?? index + 1,
      pickup_type: Number(tokens.includes('noPickup')),
      drop_off_type: Number(tokens.includes('noDropOff')),
    };
  });
}

/**
 * Returns the rows of each GTFS file. `stops`, `routes` and `calendar` add to the defaults, or
 * replace the default with the same id.
 *
 * - trip: `{id, lineId, stops, number?, headsign?, blockId?, serviceId?}`, where `stops` reads
 *   `'OA 08:00, CL 08:08-08:10 #8 noPickup noDropOff, PO, UN 08:30'`: a stop id, its time or its
 *   arrival and departure, its `stop_sequence`, and its restrictions.
 * - stop: `{id, name, lat, lon, code?, locationType?, parentId?, platform?}`
 * - route: `{id, name, type, colour?, shortName?}`; `shortName` defaults to the id.
 * - calendar entry: `{id, daysOfWeek, startDate?, endDate?}`
 * - calendar date: `{serviceId, date, isAdded}`
 */
export function createGtfsFiles({
  trips,
  stops = [],
  routes = [],
  calendar = [],
  calendarDates = [],
  startDate = '2026-10-01',
  endDate = '2027-03-31',
  timeZone = 'America/Toronto',
}) {
  const allStops = mergeById([...RAIL_STOPS, ...BUS_STOPS], stops);
  const allTrips = [...trips, ...INACTIVE_TRIPS];
  return {
    'agency.txt': [{ agency_name: 'Test Transit', agency_timezone: timeZone }],
    'stops.txt': allStops.map((stop) => ({
      stop_id: stop.id,
      stop_name: stop.name,
      stop_lat: stop.lat,
      stop_lon: stop.lon,
      stop_code: stop.code,
      location_type: stop.locationType,
      parent_station: stop.parentId,
      platform_code: stop.platform,
    })),
    'routes.txt': mergeById(ROUTES, routes).map((route) => ({
      route_id: route.id,
      route_short_name: route.shortName ?? route.id,
      route_long_name: route.name,
      route_type: route.type,
      route_color: route.colour,
    })),
    'calendar.txt': mergeById(SERVICES, calendar).map((service) => ({
      service_id: service.id,
      ...Object.fromEntries(
        DAY_COLUMNS.map((column, day) => [column, Number(service.daysOfWeek.includes(day))]),
      ),
      start_date: formatDate(service.startDate ?? startDate),
      end_date: formatDate(service.endDate ?? endDate),
    })),
    ...(calendarDates.length > 0 && {
      'calendar_dates.txt': calendarDates.map(({ serviceId, date, isAdded }) => ({
        service_id: serviceId,
        date: formatDate(date),
        exception_type: isAdded ? 1 : 2,
      })),
    }),
    'trips.txt': allTrips.map((trip) => ({
      route_id: trip.lineId,
      service_id: trip.serviceId ?? 'daily',
      trip_id: trip.id,
      trip_short_name: trip.number,
      trip_headsign: trip.headsign,
      block_id: trip.blockId,
    })),
    'stop_times.txt': allTrips.flatMap(createStopTimeRows),
  };
}
