import { HttpError } from '../http/HttpError';

/**
 * The boundary just before one indexed journey, and the side of it to list. It counts dominated
 * journeys too, so a cancellation between two requests does not move it.
 */
export interface JourneyCursor {
  direction: 'earlier' | 'later';
  timeMs: number;
  tieIndex: number;
}

export function formatCursor({ direction, timeMs, tieIndex }: JourneyCursor): string {
  return `${direction}.${timeMs}.${tieIndex}`;
}

export function parseCursor(cursor: string): JourneyCursor {
  const [, direction, timeMs, tieIndex] = /^(\w+)\.(\d{1,15})\.(\d{1,6})$/.exec(cursor) ?? [];
  if (direction !== 'earlier' && direction !== 'later') {
    throw new HttpError(
      400,
      `cursor must be an earlierCursor or a laterCursor; received ${JSON.stringify(cursor)}`,
    );
  }
  return { direction, timeMs: Number(timeMs), tieIndex: Number(tieIndex) };
}
