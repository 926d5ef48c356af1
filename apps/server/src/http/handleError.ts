import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { HttpError } from './HttpError';

/** Answers with `{message}`. The message of an unexpected error goes to the log only. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode = 500, message } = error;
  if (statusCode < 500 || error instanceof HttpError) {
    reply.code(statusCode).send({ message });
  } else if (isDatabaseUnavailable(error)) {
    request.log.warn({ err: error }, 'Database unavailable');
    reply.code(503).send({ message: 'The database is unavailable; retry later' });
  } else {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
    reply.code(500).send({ message: 'Internal server error' });
  }
}
