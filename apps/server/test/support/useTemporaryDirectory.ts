import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test of the calling file an empty directory. `writeFile` returns the file's path. */
export function useTemporaryDirectory() {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'departure-tracker-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function writeFile(fileName: string, content: string | Buffer) {
    const path = join(directory, fileName);
    writeFileSync(path, content);
    return path;
  }

  return { writeFile };
}
