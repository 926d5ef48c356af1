import { levels } from 'pino';

import { parseLogLine } from '../src/monitoring/parseLogLine';

const HIDDEN_FIELDS = new Set(['time', 'pid', 'hostname', 'reqId']);

/** Prints a JSON log line as `INFO message key=value`, followed by any error. */
export function printLogLine(line: string): void {
  const { level, msg, err, ...fields } = parseLogLine(line);
  const details = Object.entries({ ...fields, cause: err?.message })
    .filter(([name, value]) => value !== undefined && !HIDDEN_FIELDS.has(name))
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`);
  console.log([levels.labels[level]?.toUpperCase(), msg, ...details].join(' '));
  if (err?.stack) {
    console.log(err.stack);
  }
}
