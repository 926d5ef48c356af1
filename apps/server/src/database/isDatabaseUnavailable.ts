import { DatabaseError } from 'pg';

/** Connection exception, insufficient resources, operator intervention (shutdown or timeout). */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const SOCKET_ERROR_CODE = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|trying to connect$|is not queryable$/;

/** Distinguishes an outage of PostgreSQL, which a client should retry, from a faulty query. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  const code = error.code ?? '';
  if (error instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(code);
  }
  return SOCKET_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
