import { lineSchema, stationSchema } from '@departure-tracker/domain';
import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { zipGtfsFiles } from '../../dev/sample-network/zipGtfsFiles';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { GtfsError } from '../../src/timetable/gtfs/GtfsError';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createGtfsFiles } from '../factories/createGtfsFiles';
import { TEST_REGION } from '../factories/createSchedule';

const FUZZ_OPTIONS = { seed: 20261109, numRuns: 300 };
const FILES = createGtfsFiles({
  trips: [
    { id: 'A', lineId: 'LW', blockId: '1', stops: 'OA 23:50, CL, UN 24:20' },
    { id: 'B', lineId: '21', blockId: '1', stops: '02300 24:30, 00194 25:30' },
  ],
  calendarDates: [{ serviceId: 'daily', date: '2026-10-12', isAdded: false }],
});

const fileNames = fc.constantFrom(...Object.keys(FILES));
const texts = fc.oneof(
  fc.constantFrom('', '0', '1', '-1', '1e9', 'NaN', '__proto__', 'UN', '00000101', '99991231'),
  fc.string({ unit: fc.constantFrom(',', '"', '\n', '\r', ' ', ':', '0', '9', '\0', '\uFEFF') }),
  fc.string({ unit: 'binary' }),
);

/** Returns undefined for a `GtfsError`, and rejects with any other error. */
async function parseUnlessRefused(archive) {
  try {
    return await parseTimetable(archive, TEST_REGION);
  } catch (error) {
    if (error instanceof GtfsError) {
      return undefined;
    }
    throw error;
  }
}

/** Lists the records of an accepted timetable that the API could not serve. */
async function listInvalidRecords(files) {
  const timetable = await parseUnlessRefused(zipGtfsFiles({ ...FILES, ...files }));
  if (!timetable) {
    return [];
  }
  const serviceDay = buildSchedule([timetable]).findServiceDay(timetable.firstServiceDate);
  const calls = timetable.stations.flatMap((station) => serviceDay.listDepartures(station.id));
  return [
    ...timetable.stations.filter((station) => !stationSchema.safeParse(station).success),
    ...timetable.lines.filter((line) => !lineSchema.safeParse(line).success),
    ...calls.filter(({ timeMs }) => !(serviceDay.startMs <= timeMs && timeMs <= serviceDay.endMs)),
  ];
}

describe('parseTimetable', () => {
  it('refuses any value in any field, or gives valid records', async () => {
    const property = fc.asyncProperty(
      fileNames,
      fc.nat(),
      fc.nat(),
      texts,
      async (fileName, rowIndex, columnIndex, text) => {
        const rows = FILES[fileName].map((row) => ({ ...row }));
        const columns = Object.keys(rows[0]);
        rows[rowIndex % rows.length][columns[columnIndex % columns.length]] = text;

        expect(await listInvalidRecords({ [fileName]: rows })).toEqual([]);
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('refuses any text inserted into a file, or gives valid records', async () => {
    const property = fc.asyncProperty(fileNames, fc.nat(), texts, async (fileName, index, text) => {
      const content = unparse(FILES[fileName]);
      const offset = index % content.length;
      const changedContent = content.slice(0, offset) + text + content.slice(offset);

      expect(await listInvalidRecords({ [fileName]: changedContent })).toEqual([]);
    });

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('refuses a zip with any byte changed, or gives the same stations', async () => {
    const archive = zipGtfsFiles(FILES);
    const { stations } = await parseTimetable(archive, TEST_REGION);

    const property = fc.asyncProperty(
      fc.nat(archive.length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const timetable = await parseUnlessRefused(Buffer.from(archive.with(offset, byte)));

        expect([undefined, stations]).toContainEqual(timetable?.stations);
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });
});
