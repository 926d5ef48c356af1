import { type CalendarDate, HOUR_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';

import type { Database } from '../../database/Database';
import type { TimetableRecord } from '../TimetableTables';

/** pg decodes a `bytea` from hexadecimal text in one step, on the main thread. */
const ARCHIVE_SLICE_BYTES = 1_000_000;
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** The stored timetables of one source, so that a change of GTFS_URL never mixes two networks. */
export class TimetableRepository {
  private readonly sourceHash: string;

  constructor(
    private readonly database: Database,
    timetableSource: string,
  ) {
    this.sourceHash = createHash('sha256').update(timetableSource).digest('hex');
  }

  /** Omits downloads dated in the future, which exist once the clock has been set back. */
  listRecords(nowMs: number): Promise<TimetableRecord[]> {
    return this.database
      .selectFrom('timetables')
      .select(['version', 'firstServiceDate', 'lastServiceDate', 'downloadedAt', 'validators'])
      .where('sourceHash', '=', this.sourceHash)
      .where('downloadedAt', '<=', new Date(nowMs + MAX_CLOCK_SKEW_MS))
      .execute();
  }

  async readArchive(version: string): Promise<Buffer> {
    const slices: Buffer[] = [];
    let slice: Buffer;
    do {
      slice = await this.readArchiveSlice(version, slices.length * ARCHIVE_SLICE_BYTES);
      slices.push(slice);
    } while (slice.length === ARCHIVE_SLICE_BYTES);
    return Buffer.concat(slices);
  }

  async saveArchive(record: TimetableRecord, archive: Buffer): Promise<void> {
    const { version, firstServiceDate, lastServiceDate, downloadedAt, validators } = record;
    await this.database
      .insertInto('timetables')
      .values({
        sourceHash: this.sourceHash,
        version,
        firstServiceDate,
        lastServiceDate,
        downloadedAt,
        validators,
        archive,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['sourceHash', 'version'])
          .doUpdateSet({ downloadedAt, validators })
          .where('timetables.downloadedAt', '<', downloadedAt),
      )
      .execute();
  }

  /** Has no effect when another process has downloaded the version again since `record` was read. */
  async deleteArchive({ version, downloadedAt }: TimetableRecord): Promise<void> {
    await this.database
      .deleteFrom('timetables')
      .where('sourceHash', '=', this.sourceHash)
      .where('version', '=', version)
      .where('downloadedAt', '=', downloadedAt)
      .execute();
  }

  /** Keeps those that are still valid, because a process with another GTFS_URL can be using them. */
  async deleteOtherSourcesEndedBefore(serviceDate: CalendarDate): Promise<void> {
    await this.database
      .deleteFrom('timetables')
      .where('sourceHash', '<>', this.sourceHash)
      .where('lastServiceDate', '<', serviceDate)
      .execute();
  }

  private async readArchiveSlice(version: string, offset: number): Promise<Buffer> {
    const { slice } = await this.database
      .selectFrom('timetables')
      .select(sql<Buffer>`substr(archive, ${offset + 1}, ${ARCHIVE_SLICE_BYTES})`.as('slice'))
      .where('sourceHash', '=', this.sourceHash)
      .where('version', '=', version)
      .executeTakeFirstOrThrow();
    return slice;
  }
}
