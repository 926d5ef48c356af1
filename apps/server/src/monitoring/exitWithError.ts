import { describeError } from './describeError';

/** Ends a process that cannot start. The cause is a setting, so a stack trace would not help. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
