import { unparse } from 'papaparse';

import { zipGtfsFiles } from '../../dev/sample-network/zipGtfsFiles';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createGtfsFiles } from '../factories/createGtfsFiles';
import { createTimetable, TEST_REGION } from '../factories/createSchedule';

const TRIP = { id: 'A', lineId: 'LW', stops: 'OA 08:00, CL 08:10, UN 08:30' };
const FILES = createGtfsFiles({
  trips: [TRIP],
  calendarDates: [
    { serviceId: 'daily', date: '2026-10-12', isAdded: false },
    { serviceId: 'daily', date: '2027-04-01', isAdded: true },
  ],
});
/** Offsets from the file name in a zip's central directory record. */
const ZIP_FIELD_OFFSETS = { crc32: -30, unpackedSize: -22 };

function parseWithFiles(files) {
  return parseTimetable(zipGtfsFiles({ ...FILES, ...files }), TEST_REGION);
}

/** Sets a field of the second row, which is line 3. */
function parseWithField(fileName, column, value) {
  const rows = FILES[fileName].map((row) => ({ [column]: '', ...row }));
  return parseWithFiles({ [fileName]: rows.with(1, { ...rows[1], [column]: value }) });
}

function parseWithZipField(fileName, field, value) {
  const archive = zipGtfsFiles(FILES);
  archive.writeUInt32LE(value, archive.lastIndexOf(fileName) + ZIP_FIELD_OFFSETS[field]);
  return parseTimetable(archive, TEST_REGION);
}

describe('an invalid field', () => {
  it.each([
    ['stops.txt', 'stop_id', 'AL', 'must be unique'],
    ['stops.txt', 'stop_name', '', 'must not be blank'],
    ['stops.txt', 'stop_lat', '43,5', 'must be a decimal number from -90 to 90'],
    ['stops.txt', 'stop_lon', '181', 'must be a decimal number from -180 to 180'],
    ['stops.txt', 'location_type', '5', 'must be from 0 to 4'],
    ['stops.txt', 'parent_station', 'XX', 'must be defined in stops.txt'],
    ['stops.txt', 'parent_station', 'UN', 'must link location_type 0 to location_type 1'],
    ['routes.txt', 'route_type', '13', 'must be a basic or extended route type'],
    ['routes.txt', 'route_color', 'red', 'must be six hexadecimal digits'],
    ['calendar.txt', 'monday', 'yes', 'must be 0 or 1'],
    ['calendar.txt', 'start_date', '2026-10-01', 'must be a date in the form YYYYMMDD'],
    ['calendar.txt', 'end_date', '20270230', 'must be a date in the form YYYYMMDD'],
    ['calendar.txt', 'end_date', '20260930', 'must not be before start_date'],
    ['calendar_dates.txt', 'exception_type', '0', 'must be 1 or 2'],
    ['calendar_dates.txt', 'date', '20261012', 'must not be both added and removed'],
    ['trips.txt', 'trip_id', 'A', 'must be unique'],
    ['trips.txt', 'route_id', 'XX', 'must be defined in routes.txt'],
    ['trips.txt', 'service_id', 'XX', 'must be defined in calendar.txt or calendar_dates.txt'],
    ['stop_times.txt', 'trip_id', 'XX', 'must be defined in trips.txt'],
    ['stop_times.txt', 'stop_id', '2300', 'must be defined in stops.txt'],
    ['stop_times.txt', 'stop_sequence', '1.5', 'must be an integer from 0 to 2147483647'],
    ['stop_times.txt', 'arrival_time', '8:10 AM', 'must be a time from 00:00:00 to 47:59:59'],
    ['stop_times.txt', 'departure_time', '48:00:00', 'must be a time from 00:00:00 to 47:59:59'],
    ['stop_times.txt', 'pickup_type', '4', 'must be from 0 to 3'],
  ])('%s is refused when %s is %j', async (fileName, column, value, requirement) => {
    await expect(parseWithField(fileName, column, value)).rejects.toThrow(
      `${fileName} line 3: ${column} ${requirement}; received "${value}"`,
    );
  });

  it('is reported on its own line after a field that contains a line break', async () => {
    const routes = 'route_id,route_type,route_desc\nLW,2,"two\nlines"\nLE,ferry,';

    await expect(parseWithFiles({ 'routes.txt': routes })).rejects.toThrow('routes.txt line 4:');
  });
});

describe('an inconsistent trip', () => {
  it.each([
    ['OA 08:00 #1, UN 08:30 #1', 'line 3: stop_sequence must be unique within its trip'],
    ['OA, UN 08:30', 'line 2: arrival_time must not be blank at the first or last stop'],
    ['OA 08:00, UN', 'line 3: arrival_time must not be blank at the first or last stop'],
    ['OA 23:50, UN 00:20', 'line 3: arrival_time must not be before the previous departure_time'],
    ['OA 08:05-08:00, UN 08:30', 'line 2: departure_time must not be before arrival_time'],
  ])('"%s" is refused', async (stops, expectedMessage) => {
    await expect(createTimetable({ trips: [{ ...TRIP, stops }] })).rejects.toThrow(
      `stop_times.txt ${expectedMessage}`,
    );
  });
});

describe('an unsupported feature', () => {
  it('is refused for a row in frequencies.txt', async () => {
    const frequencies = [{ trip_id: 'A', headway_secs: 600 }];

    await expect(parseWithFiles({ 'frequencies.txt': frequencies })).rejects.toThrow(
      'frequencies.txt line 2: trip_id is a frequency-based trip, which is not supported',
    );
  });

  it('is refused for an on-demand stop time', async () => {
    await expect(
      parseWithField('stop_times.txt', 'start_pickup_drop_off_window', '08:00:00'),
    ).rejects.toThrow('on-demand service (GTFS-Flex), which is not supported');
  });

  it('is refused for agencies in different time zones', async () => {
    const agencies = 'agency_timezone\nAmerica/Toronto\nAmerica/Chicago';

    await expect(parseWithFiles({ 'agency.txt': agencies })).rejects.toThrow(
      'agency.txt line 3: agency_timezone must be America/Toronto for every agency',
    );
  });

  it('is refused for a train and a bus route with one short name', async () => {
    const routes = [{ id: 'LW-bus', shortName: 'LW', type: 3 }];

    await expect(createTimetable({ trips: [TRIP], routes })).rejects.toThrow(
      'route_short_name must not name both a train and a bus route; received "LW"',
    );
  });
});

describe('a malformed file', () => {
  it.each([
    ['no content', '', 'is empty'],
    ['semicolons', 'route_id;route_type\nLW;2', 'has no column route_id in its comma-separated'],
    ['CR line ends', 'route_id,route_type,x\rLW,2,', 'must end its lines with LF or CRLF'],
    ['a repeated column', 'route_id,route_type,route_id', 'has the column "route_id" twice'],
    [
      'a short row',
      'route_id,route_type,x\nLW,2',
      'line 2: the row has 2 fields; the header has 3',
    ],
    ['a long row', 'route_id,route_type\nLW,2,x', 'line 2: the row has 3 fields; the header has 2'],
    [
      'an unclosed quote',
      'route_id,route_type\nLW,"2\nLE,2',
      'line 2: a quoted field is malformed',
    ],
    [
      'a space before a quote',
      'route_type,route_id\n2, "LW"',
      'line 2: route_id must not have a space',
    ],
    [
      'a NUL character',
      'route_id,route_type,route_long_name\nLW,2,a\0',
      'cannot be read: it contains NUL',
    ],
    ['Latin-1 text', Buffer.from('route_id,route_type\nQué,2', 'latin1'), 'cannot be read: '],
  ])('is refused for %s', async (_, content, expectedMessage) => {
    await expect(parseWithFiles({ 'routes.txt': content })).rejects.toThrow(
      `routes.txt ${expectedMessage}`,
    );
  });
});

describe('an unusable archive', () => {
  it.each([
    ['empty', Buffer.alloc(0)],
    ['an HTML page', Buffer.from('<html>Service unavailable</html>')],
    ['truncated', zipGtfsFiles(FILES).subarray(0, -10)],
  ])('is refused when it is %s', async (_, archive) => {
    await expect(parseTimetable(archive, TEST_REGION)).rejects.toThrow(
      'The archive cannot be read as a zip file',
    );
  });

  it('is refused when a checksum does not match', async () => {
    await expect(parseWithZipField('stops.txt', 'crc32', 1)).rejects.toThrow(
      'stops.txt cannot be read: its CRC-32 checksum does not match',
    );
  });

  it('is refused without a required file', async () => {
    const archive = zipGtfsFiles({ 'agency.txt': FILES['agency.txt'] });

    await expect(parseTimetable(archive, TEST_REGION)).rejects.toThrow('has no stops.txt');
  });

  it('is refused when two directories hold the same file', async () => {
    await expect(parseWithFiles({ 'old/stops.txt': FILES['stops.txt'] })).rejects.toThrow(
      'The archive has 2 files named stops.txt',
    );
  });

  it('is refused when stop_times.txt omits over 10% of the trips', async () => {
    const stopTimes = FILES['stop_times.txt'].filter((row) => row.trip_id === 'A');

    await expect(parseWithFiles({ 'stop_times.txt': stopTimes })).rejects.toThrow(
      'stop_times.txt has no rows for 2 of 3 trips; the limit is 10%',
    );
  });

  it('is refused when no trip runs', async () => {
    await expect(createTimetable({ trips: [] })).rejects.toThrow('The timetable is empty');
  });

  it("is refused when no trip calls at the region's hub", async () => {
    const region = { ...TEST_REGION, hubStopId: 'XX' };

    await expect(parseTimetable(zipGtfsFiles(FILES), region)).rejects.toThrow('hubStopId "XX"');
  });
});

describe('a limit', () => {
  it('refuses an unpacked size over 2 GB before reading the file', async () => {
    await expect(
      parseWithZipField('stop_times.txt', 'unpackedSize', 2_000_000_001),
    ).rejects.toThrow('stop_times.txt unpacks to 2000000001 bytes; the limit is 2000000000');
  });

  it('refuses a file that is larger than the zip declares', async () => {
    await expect(parseWithZipField('stop_times.txt', 'unpackedSize', 10)).rejects.toThrow(
      'stop_times.txt cannot be read: it exceeds its declared size of 10 bytes',
    );
  });

  it('refuses more than 1000 zip entries', async () => {
    const entries = Array.from({ length: 1000 }, (_, index) => [`${index}.txt`, '']);

    await expect(parseWithFiles(Object.fromEntries(entries))).rejects.toThrow('the limit is 1000');
  });

  it('counts empty lines towards the line count', async () => {
    const agencies = unparse(FILES['agency.txt']) + '\n'.repeat(1001);

    await expect(parseWithFiles({ 'agency.txt': agencies })).rejects.toThrow(
      'agency.txt exceeds the limit of 1000 lines',
    );
  });

  it('refuses a row of 200,000 characters', async () => {
    await expect(parseWithField('stops.txt', 'stop_desc', 'x'.repeat(200_000))).rejects.toThrow(
      'stops.txt line 3: the row exceeds 100000 characters',
    );
  });

  it('refuses a name of 256 characters', async () => {
    await expect(parseWithField('stops.txt', 'stop_name', 'x'.repeat(256))).rejects.toThrow(
      'stops.txt line 3: stop_name must have at most 255 characters',
    );
  });

  it('refuses a trip with 1001 stops', async () => {
    const stops = Array(1001).fill('UN 08:00').join(', ');

    await expect(createTimetable({ trips: [{ ...TRIP, stops }] })).rejects.toThrow(
      'stop_times.txt line 1002: trip_id must have at most 1000 stops',
    );
  });
});
