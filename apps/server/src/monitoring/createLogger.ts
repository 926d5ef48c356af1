import { isNativeError } from 'node:util/types';
import { type DestinationStream, type Logger, pino } from 'pino';

import { describeError } from './describeError';
import { redactUrls } from './redactUrls';

/** Omits every other property: pg attaches row values to its errors, and HTTP clients headers. */
function serializeError(error: unknown): { message: string; stack?: string } {
  const stack = isNativeError(error) ? error.stack : undefined;
  return { message: describeError(error), stack: stack && redactUrls(stack) };
}

/** Writes one JSON object per line. Pass an error as `err`. */
export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
