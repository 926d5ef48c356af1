import { crc32, createInflateRaw } from 'node:zlib';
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

const STORED_METHOD = 0;
const INFLATE_CHUNK_BYTES = 65_536;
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

/** Inflates here, because yauzl's own 16 kB chunks take twice the CPU time. */
async function openEntry(zipFile: ZipFile, entry: Entry): Promise<AsyncIterable<Buffer>> {
  if (!entry.canDecodeFileData()) {
    throw new Error('it is encrypted, or compressed with a method other than Deflate');
  }
  const rawStream = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  return entry.compressionMethod === STORED_METHOD
    ? rawStream
    : rawStream.pipe(createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES }));
}

async function* readText(zipFile: ZipFile, entry: Entry): AsyncIterable<string> {
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let byteCount = 0;
    // yauzl does not verify checksums.
    let checksum = 0;
    for await (const chunk of await openEntry(zipFile, entry)) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize) {
        throw new Error(`it exceeds its declared size of ${entry.uncompressedSize} bytes`);
      }
      // PostgreSQL cannot store NUL, so a name that held one would block notifications.
      if (chunk.includes(0)) {
        throw new Error('it contains NUL bytes; the encoding must be UTF-8');
      }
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
