import { zipSync } from 'fflate';
import { unparse } from 'papaparse';

import { zipGtfsFiles } from '../../dev/sample-network/zipGtfsFiles';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createGtfsFiles } from '../factories/createGtfsFiles';
import { TEST_REGION } from '../factories/createSchedule';

/** Enough trips for rows, quotes and multi-byte characters to cross chunk boundaries. */
const FILES = createGtfsFiles({
  trips: Array.from({ length: 1000 }, (_, index) => ({
    id: `trip-${index}`,
    lineId: 'LW',
    serviceId: 'weekend',
    headsign: `LW - ${'多伦多联合车站'.repeat(10)}`,
    stops: 'OA 23:50, CL noPickup, UN 24:20',
  })),
  calendarDates: [{ serviceId: 'weekend', date: '2026-10-12', isAdded: true }],
});

function mapFiles(mapEntry) {
  return Object.fromEntries(Object.entries(FILES).map(([name, rows]) => mapEntry(name, rows)));
}

async function summarizeArchive(archive) {
  const schedule = buildSchedule([await parseTimetable(archive, TEST_REGION)]);
  return {
    stations: schedule.stations,
    linesByRouteId: schedule.linesByRouteId,
    runs: schedule.findServiceDay('2026-10-12').runs,
  };
}

describe('the same timetable is read', () => {
  let expectedSummary;

  beforeAll(async () => {
    expectedSummary = await summarizeArchive(zipGtfsFiles(FILES));
  });

  it.each([
    ['a byte order mark', (rows) => `\uFEFF${unparse(rows)}`],
    ['LF line ends', (rows) => unparse(rows, { newline: '\n' })],
    ['mixed line ends', (rows) => unparse(rows).replace('\r\n', '\n')],
    ['every field quoted', (rows) => `${unparse(rows, { quotes: true })}\r\n`],
    ['an upper-case header', (rows) => unparse(rows).replace(/.*/, (line) => line.toUpperCase())],
    ['spaces around commas', (rows) => unparse(rows).replaceAll(',', ' , ')],
    ['no-break spaces', (rows) => unparse(rows).replaceAll(' ', '\u00A0')],
    ['empty rows', (rows) => `\n${unparse(rows).replaceAll('\r\n', '\r\n\r\n,,\r\n')}\n\n`],
    ['reversed columns', (rows) => unparse(rows, { columns: Object.keys(rows[0]).reverse() })],
    ['an unknown column', (rows) => unparse(rows.map((row) => ({ note: 'a,\n"b"', ...row })))],
    ['reversed rows', (rows) => rows.toReversed()],
  ])('from files with %s', async (_, formatFile) => {
    const archive = zipGtfsFiles(mapFiles((name, rows) => [name, formatFile(rows)]));

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });

  it('when the stop times of different trips are interleaved', async () => {
    const stopTimes = FILES['stop_times.txt'].toSorted((a, b) =>
      a.stop_id.localeCompare(b.stop_id),
    );

    const archive = zipGtfsFiles({ ...FILES, 'stop_times.txt': stopTimes });

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });

  it('from a directory that macOS has zipped', async () => {
    const archive = zipGtfsFiles({
      ...mapFiles((name, rows) => [`gtfs/${name}`, rows]),
      ...mapFiles((name) => [`__MACOSX/gtfs/._${name}`, 'metadata']),
    });

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });

  it('from an uncompressed zip', async () => {
    const files = mapFiles((name, rows) => [name, Buffer.from(unparse(rows))]);

    const archive = Buffer.from(zipSync(files, { level: 0 }));

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });

  it('from a zip with HTML appended', async () => {
    const archive = Buffer.concat([zipGtfsFiles(FILES), Buffer.from('<html></html>')]);

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });

  it('when frequencies.txt has only a header', async () => {
    const archive = zipGtfsFiles({ ...FILES, 'frequencies.txt': 'trip_id,headway_secs\r\n' });

    expect(await summarizeArchive(archive)).toEqual(expectedSummary);
  });
});
