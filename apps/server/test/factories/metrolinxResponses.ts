import { Temporal } from 'temporal-polyfill';

export const METROLINX_PATHS = {
  tripUpdates: 'Gtfs/Feed/TripUpdates',
  trains: 'ServiceataGlance/Trains/All',
  buses: 'ServiceataGlance/Buses/All',
  unionDepartures: 'ServiceUpdate/UnionDepartures/All',
  exceptions: 'ServiceUpdate/Exceptions/All',
  serviceAlerts: 'ServiceUpdate/ServiceAlert/All',
};

/** Wraps `payload`, such as `{AllDepartures: {Trip: []}}`, as a response given at `nowMs`. */
export function createEnvelope(nowMs, payload, errorCode = '200') {
  const localDateTime = Temporal.Instant.fromEpochMilliseconds(nowMs)
    .toZonedDateTimeISO('America/Toronto')
    .toPlainDateTime()
    .toString({ smallestUnit: 'second' });
  return {
    Metadata: {
      TimeStamp: localDateTime.replace('T', ' '),
      ErrorCode: errorCode,
      ErrorMessage: '',
    },
    ...payload,
  };
}

export function createFeedMessageJson(nowMs, entities = []) {
  return {
    header: {
      gtfs_realtime_version: '2.0',
      incrementality: 'FULL_DATASET',
      timestamp: Math.floor(nowMs / 1000),
    },
    entity: entities,
  };
}

/** `departuresByStopId` holds the predicted departure of each remaining stop, as an ISO instant. */
export function createTripUpdateJson({ tripId, serviceDate, departuresByStopId }) {
  return {
    id: tripId,
    is_deleted: false,
    trip_update: {
      trip: {
        trip_id: tripId,
        start_date: serviceDate.replaceAll('-', ''),
        schedule_relationship: 'SCHEDULED',
      },
      vehicle: { id: '600', label: '', license_plate: '' },
      stop_time_update: Object.entries(departuresByStopId).map(([stopId, departure]) => ({
        stop_id: stopId,
        arrival: null,
        departure: { delay: null, time: Date.parse(departure) / 1000, uncertainty: 0 },
        schedule_relationship: 'SCHEDULED',
      })),
      delay: null,
    },
    vehicle: null,
    alert: null,
  };
}

export function createGlanceTrip(fields) {
  return {
    TripNumber: '1000',
    Latitude: 43.5,
    Longitude: -79.6,
    Course: 45,
    ModifiedDate: '2026-11-09 07:59:40',
    ...fields,
  };
}

export function createUnionDeparture(fields) {
  return { TripNumber: '9000', Platform: '-', Time: '2026-11-09 08:40:00', ...fields };
}

export function createNextService(fields) {
  return {
    TripNumber: '1000',
    ScheduledDepartureTime: '2026-11-09 08:00:00',
    ScheduledPlatform: '',
    ActualPlatform: '',
    ...fields,
  };
}

export function createException(fields) {
  return { TripNumber: '1000', IsCancelled: '0', IsOverride: '0', Stop: [], ...fields };
}

export function createServiceAlert(fields) {
  return {
    Code: 'M0000000001',
    ParentCode: null,
    Status: 'INIT',
    PostedDateTime: '2026-11-09 07:30:00',
    SubjectEnglish: 'Signal problem',
    BodyEnglish: 'Trains are moving slowly.',
    Category: 'Service Disruption',
    SubCategory: 'Train Delay',
    Lines: [{ Code: 'LW' }],
    Stops: [],
    Trips: [],
    ...fields,
  };
}
