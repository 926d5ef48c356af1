import { TimetableRepository } from '../../src/timetable/refresh/TimetableRepository';
import { createTestDatabase } from '../support/createTestDatabase';

const NOW_MS = Date.parse('2026-11-09T13:00:00Z');
const ARCHIVE = Buffer.from('zip');
const RECORD = {
  version: 'v1',
  firstServiceDate: '2026-11-04',
  lastServiceDate: '2026-11-27',
  downloadedAt: new Date('2026-11-04T12:00:00Z'),
  validators: { etag: '"a"' },
};
const LATER_RECORD = { ...RECORD, downloadedAt: new Date('2026-11-05T12:00:00Z') };

describe('TimetableRepository', () => {
  let testDatabase;
  let repository;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    repository = new TimetableRepository(testDatabase.database, 'go.zip');
  });

  afterEach(() => testDatabase.database.deleteFrom('timetables').execute());

  afterAll(() => testDatabase.dropDatabase());

  it.each([1_000_000, 2_500_000])('reads back an archive of %i bytes', async (byteCount) => {
    const archive = Buffer.alloc(byteCount, 'abcdefg');
    await repository.saveArchive(RECORD, archive);

    const storedArchive = await repository.readArchive('v1');

    expect(storedArchive.equals(archive)).toBe(true);
  });

  it('keeps the later download when an earlier one is saved after it', async () => {
    await repository.saveArchive(LATER_RECORD, ARCHIVE);

    await repository.saveArchive(RECORD, ARCHIVE);

    expect(await repository.listRecords(NOW_MS)).toEqual([LATER_RECORD]);
  });

  it('does not delete a version that has been downloaded again', async () => {
    await repository.saveArchive(LATER_RECORD, ARCHIVE);

    await repository.deleteArchive(RECORD);

    expect(await repository.listRecords(NOW_MS)).toHaveLength(1);
  });

  it.each([
    ['keeps', '2026-11-27', 1],
    ['deletes', '2026-11-28', 0],
  ])(
    "%s another source's timetable ending 2026-11-27, given %s",
    async (_, date, expectedCount) => {
      await repository.saveArchive(RECORD, ARCHIVE);
      const otherRepository = new TimetableRepository(testDatabase.database, 'other.zip');

      await otherRepository.deleteOtherSourcesEndedBefore(date);

      expect(await repository.listRecords(NOW_MS)).toHaveLength(expectedCount);
    },
  );
});
