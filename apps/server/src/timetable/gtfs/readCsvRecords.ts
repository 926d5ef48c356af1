import { Readable } from 'node:stream';
import { parse, type ParseResult } from 'papaparse';

import { createLineError } from './GtfsError';
import { MAX_ROW_LENGTH } from './limits';

/** A quoted field can contain line breaks. */
function countLines(fields: string[]): number {
  let lineCount = 1;
  for (const field of fields) {
    if (field.includes('\n')) {
      lineCount += field.split('\n').length - 1;
    }
  }
  return lineCount;
}

/**
 * Calls `onRecord` with each record and the line on which it starts; rejects with what it throws.
 * Fields are not trimmed, so the last one keeps the CR of a CRLF.
 */
export function readCsvRecords(
  fileName: string,
  textChunks: AsyncIterable<string>,
  onRecord: (fields: string[], lineNumber: number) => void,
): Promise<void> {
  const textStream = Readable.from(textChunks);
  let receivedLength = 0;
  let hasQuotes = false;
  let lineNumber = 1;

  function handleChunk({ data, errors, meta }: ParseResult<string[]>): void {
    // An error whose row is not in `data` concerns an incomplete row, which is parsed again.
    const malformedRowIndex = errors[0]?.row;
    data.forEach((fields, rowIndex) => {
      if (rowIndex === malformedRowIndex) {
        throw createLineError(fileName, lineNumber, 'a quoted field is malformed');
      }
      onRecord(fields, lineNumber);
      lineNumber += hasQuotes ? countLines(fields) : 1;
    });
    if (receivedLength - meta.cursor > MAX_ROW_LENGTH) {
      const reason = `the row exceeds ${MAX_ROW_LENGTH} characters, or a quote is not closed`;
      throw createLineError(fileName, lineNumber, reason);
    }
  }

  textStream.on('data', (text: string) => {
    receivedLength += text.length;
    hasQuotes ||= text.includes('"');
  });
  return new Promise((resolve, reject) => {
    textStream.on('error', reject);
    parse<string[]>(textStream, {
      delimiter: ',',
      newline: '\n',
      // Despite its name, that mode is slower: it calls `split` for each row.
      fastMode: false,
      chunk: handleChunk,
      complete: () => resolve(),
      error: (error) => {
        textStream.destroy();
        reject(error);
      },
    });
  });
}
