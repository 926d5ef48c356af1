import type { FastifyReply, FastifyRequest } from 'fastify';

/** Logs the route template only: the URL and the client's address would identify a rider. */
export function logRequest(request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, elapsedTime } = reply;
  const level = statusCode < 400 ? 'debug' : 'info';
  request.log[level](
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode,
      durationMs: Math.round(elapsedTime),
    },
    'Request completed',
  );
}
