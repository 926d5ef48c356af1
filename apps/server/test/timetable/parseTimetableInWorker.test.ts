import { execFileSync } from 'node:child_process';

import { createGtfsArchive } from '../factories/createGtfsArchive';

const ARCHIVE = createGtfsArchive({
  trips: [{ id: 'A', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
  endDate: '2026-11-27',
});

/** Jest does not compile the modules of a worker thread, so this runs in a child process. */
function parseInChildProcess(archive, signalExpression = 'undefined') {
  const script = `
    const { parseTimetableInWorker } = require('../../src/timetable/parseTimetableInWorker');
    const { TEST_REGION } = require('../factories/createSchedule');
    parseTimetableInWorker(fs.readFileSync(0), TEST_REGION, ${signalExpression}).then(
      (timetable) => process.stdout.write(timetable.lastServiceDate),
      (error) => process.stdout.write(error.message),
    );`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    input: archive,
    encoding: 'utf8',
    timeout: 50_000,
  });
}

describe('parseTimetableInWorker', () => {
  it('resolves to the timetable', () => {
    expect(parseInChildProcess(ARCHIVE)).toBe('2026-11-27');
  });

  it('rejects with the reason for a refusal', () => {
    expect(parseInChildProcess(Buffer.from('<html>'))).toMatch('cannot be read as a zip file');
  });

  it('rejects when the signal is aborted', () => {
    expect(parseInChildProcess(ARCHIVE, 'AbortSignal.abort()')).toBe('The operation was aborted');
  });
});
