import { posix } from 'node:path';

import { createLineError, GtfsError } from './GtfsError';
import { GtfsRow } from './GtfsRow';
import { FILE_LIMITS, type GtfsFileName } from './limits';
import type { ZipEntry } from './listZipEntries';
import { readCsvRecords } from './readCsvRecords';

interface Header {
  indexesByColumn: Readonly<Record<string, number>>;
  fieldCount: number;
}

function parseHeader(fileName: string, fields: string[], requiredColumns: string[]): Header {
  const indexesByColumn = new Map<string, number>();
  fields.forEach((field, index) => {
    const column = field.trim().toLowerCase();
    if (column.includes('\r')) {
      throw new GtfsError(`${fileName} must end its lines with LF or CRLF; received CR`);
    }
    if (column.startsWith('"')) {
      throw new GtfsError(`${fileName} must not have a space before the quoted column ${column}`);
    }
    if (column !== '' && indexesByColumn.has(column)) {
      throw new GtfsError(`${fileName} has the column ${JSON.stringify(column)} twice`);
    }
    indexesByColumn.set(column, index);
  });
  const missingColumn = requiredColumns.find((column) => !indexesByColumn.has(column));
  if (missingColumn) {
    throw new GtfsError(`${fileName} has no column ${missingColumn} in its comma-separated header`);
  }
  return { indexesByColumn: Object.fromEntries(indexesByColumn), fieldCount: fields.length };
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

/** The files of a GTFS zip, which can be inside a directory. */
export class GtfsArchive {
  constructor(private readonly entries: readonly ZipEntry[]) {}

  hasFile(fileName: GtfsFileName): boolean {
    return this.findEntry(fileName) !== undefined;
  }

  /** Streams the rows of a file to `onRow`, skipping blank ones. */
  async readRows(
    fileName: GtfsFileName,
    requiredColumns: string[],
    onRow: (row: GtfsRow) => void,
  ): Promise<void> {
    const { maxBytes, maxLineCount } = FILE_LIMITS[fileName];
    const entry = this.findEntry(fileName);
    if (!entry) {
      throw new GtfsError(`The archive has no ${fileName}`);
    }
    if (entry.unpackedBytes > maxBytes) {
      throw new GtfsError(
        `${fileName} unpacks to ${entry.unpackedBytes} bytes; the limit is ${maxBytes}`,
      );
    }

    let header: Header | undefined;
    await readCsvRecords(fileName, entry.readText(), (fields, lineNumber) => {
      if (lineNumber > maxLineCount) {
        throw new GtfsError(`${fileName} exceeds the limit of ${maxLineCount} lines`);
      }
      if (fields.every(isBlank)) {
        return;
      }
      if (!header) {
        header = parseHeader(fileName, fields, requiredColumns);
        return;
      }
      if (fields.length !== header.fieldCount) {
        const reason = `the row has ${fields.length} fields; the header has ${header.fieldCount}`;
        throw createLineError(fileName, lineNumber, reason);
      }
      onRow(new GtfsRow(fileName, lineNumber, header.indexesByColumn, fields));
    });
    if (!header) {
      throw new GtfsError(`${fileName} is empty`);
    }
  }

  private findEntry(fileName: GtfsFileName): ZipEntry | undefined {
    const matchingEntries = this.entries.filter(
      (entry) => posix.basename(entry.path).toLowerCase() === fileName,
    );
    if (matchingEntries.length > 1) {
      throw new GtfsError(`The archive has ${matchingEntries.length} files named ${fileName}`);
    }
    return matchingEntries[0];
  }
}
