import { crc32 } from 'node:zlib';

import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

import { describeError } from '../../monitoring/describeError';
import { GtfsError } from './GtfsError';
import { MAX_ZIP_ENTRY_COUNT } from './limits';

export interface ZipEntry {
  path: string;
  /** The size that the zip declares. Reading fails as soon as the content exceeds it. */
  unpackedBytes: number;
  /** Streams the content as UTF-8 text, without any byte order mark. */
  readText: () => AsyncIterable<string>;
}

/** The "end of central directory" record, which ends with the length of the comment after it. */
const END_RECORD = { signature: Buffer.from('504b0506', 'hex'), byteLength: 22 };

/** Some publishers' servers append HTML to the zip, which yauzl refuses. */
function removeTrailingBytes(archive: Buffer): Buffer {
  const recordOffset = archive.lastIndexOf(END_RECORD.signature);
  const commentOffset = recordOffset + END_RECORD.byteLength;
  if (recordOffset === -1 || commentOffset > archive.length) {
    return archive;
  }
  return archive.subarray(0, commentOffset + archive.readUInt16LE(commentOffset - 2));
}

async function* readText(zipFile: ZipFile, entry: Entry): AsyncIterable<string> {
  try {
    const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
    const decoder = new TextDecoder('utf-8', { fatal: true });
    // yauzl does not verify checksums.
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield decoder.decode(chunk, { stream: true });
    }
    if (checksum !== entry.crc32) {
      throw new Error('its CRC-32 checksum does not match');
    }
    yield decoder.decode();
  } catch (error) {
    throw new GtfsError(`${entry.fileName} cannot be read: ${describeError(error)}`);
  }
}

export async function listZipEntries(archive: Buffer): Promise<ZipEntry[]> {
  try {
    const zipFile = await fromBufferPromise(removeTrailingBytes(archive), { lazyEntries: true });
    if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new Error(`it has ${zipFile.entryCount} entries; the limit is ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const entries: ZipEntry[] = [];
    for await (const entry of zipFile.eachEntry()) {
      entries.push({
        path: entry.fileName,
        unpackedBytes: entry.uncompressedSize,
        readText: () => readText(zipFile, entry),
      });
    }
    return entries;
  } catch (error) {
    throw new GtfsError(`The archive cannot be read as a zip file: ${describeError(error)}`);
  }
}
