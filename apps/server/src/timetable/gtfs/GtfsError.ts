/** The reason that an archive is refused. */
export class GtfsError extends Error {
  override readonly name = 'GtfsError';
}

export function createLineError(fileName: string, lineNumber: number, reason: string): GtfsError {
  return new GtfsError(`${fileName} line ${lineNumber}: ${reason}`);
}
