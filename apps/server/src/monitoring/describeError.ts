import { isNativeError } from 'node:util/types';

import { redactUrls } from './redactUrls';

function listMessages(error: unknown): string[] {
  if (!isNativeError(error)) {
    return [String(error)];
  }
  // A connection that fails on every address of a host gives an AggregateError with no message.
  const causes: unknown[] =
    'errors' in error && Array.isArray(error.errors) ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).flatMap(listMessages)];
}

/** Joins the messages of `error` and its causes, with every URL redacted. */
export function describeError(error: unknown): string {
  return redactUrls(listMessages(error).filter(Boolean).join(': '));
}
