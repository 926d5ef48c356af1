import { SECOND_MS } from '@departure-tracker/domain';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Socket } from 'node:net';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './Database';

const MAX_CONNECTION_COUNT = 10;
/** Also limits the wait for a free connection. */
const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** pg's own `query_timeout` would return a hung connection to the pool; this closes it. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(new Error(`Connection terminated after ${timeoutMs} ms of inactivity`));
  });
}

function ignoreConnectionError(): void {
  // Without a listener the event would end the process. The pool discards the connection, and
  // any query on it rejects.
}

/**
 * Connects on the first query, and again after an outage. `timeoutMs` limits each statement, each
 * pause inside a transaction and each period without an answer.
 */
export function createDatabase(databaseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Database {
  const typeOverrides = new TypeOverrides();
  // pg would parse a date as midnight in the process's time zone.
  typeOverrides.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    stream: () => createSocket(timeoutMs),
    types: typeOverrides,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
