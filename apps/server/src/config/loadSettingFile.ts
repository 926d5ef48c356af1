import { readFileSync } from 'node:fs';

import { describeError } from '../monitoring/describeError';

/** Reads the UTF-8 file that a variable names, without any BOM, and returns `parseText`'s result. */
export function loadSettingFile<Result>(
  variableName: string,
  path: string,
  parseText: (text: string) => Result,
): Result {
  // The error of a failed read would quote the key as a file name.
  if (path.includes('PRIVATE KEY')) {
    throw new Error(`${variableName}: must be the path of a file, not its content`);
  }
  try {
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${variableName}: cannot load ${path}: ${describeError(error)}`);
  }
}
