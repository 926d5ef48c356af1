import {
  errorResponseSchema,
  installationRequestSchema,
  installationResponseSchema,
  notificationsResponseSchema,
} from '@departure-tracker/domain';
import type { FastifyRequest, preValidationHookHandler } from 'fastify';
import { z } from 'zod';

import type { Database } from '../database/Database';
import { HttpError } from '../http/HttpError';
import type { HttpServer } from '../http/HttpServer';
import type { Clock } from '../time/Clock';
import { type Credentials, hashBearerSecret } from './Credentials';
import { deleteInstallation } from './deleteInstallation';
import { listNotifications } from './listNotifications';
import { saveInstallation } from './saveInstallation';
import { validateInstallationRequest } from './validateInstallationRequest';

const commonSchema = {
  description: 'Requires the header `Authorization: Bearer <installSecret>`.',
  params: z.object({ installId: z.uuid().toLowerCase() }),
};

/** Answers a request without a secret with 401, whether or not the rest of it is valid. */
const requireSecret: preValidationHookHandler = (request, reply, done) => {
  // A 401 must name its scheme.
  reply.header('www-authenticate', 'Bearer');
  hashBearerSecret(request.headers.authorization);
  done();
};

function getCredentials(request: FastifyRequest<{ Params: { installId: string } }>): Credentials {
  const { params, headers } = request;
  return { installId: params.installId, secretHash: hashBearerSecret(headers.authorization) };
}

export function registerInstallationRoutes(
  server: HttpServer,
  { database, clock }: { database: Database; clock: Clock },
): void {
  server.put(
    '/installations/:installId',
    {
      preValidation: requireSecret,
      schema: {
        ...commonSchema,
        summary: "Replace an installation's prefs, favourites and arrival subscriptions",
        body: installationRequestSchema,
        response: {
          200: installationResponseSchema,
          401: errorResponseSchema,
          409: installationResponseSchema.extend(errorResponseSchema.shape),
          410: errorResponseSchema,
        },
      },
    },
    async (request, reply) => {
      const { body } = request;
      validateInstallationRequest(body);
      const credentials = getCredentials(request);
      const result = await saveInstallation(database, credentials, body, clock.getNowMs());
      switch (result.outcome) {
        case 'saved':
          return { revision: body.revision };
        case 'outdated':
          return reply.code(409).send({
            message: `revision: must be at least ${result.storedRevision}; received ${body.revision}`,
            revision: result.storedRevision,
          });
        case 'deleted':
          throw new HttpError(410, `installId: ${credentials.installId} was deleted`);
      }
    },
  );

  server.delete(
    '/installations/:installId',
    {
      preValidation: requireSecret,
      schema: {
        ...commonSchema,
        summary: 'Delete all data of an installation',
        response: { 204: z.undefined(), 401: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await deleteInstallation(database, getCredentials(request), clock.getNowMs());
      return reply.code(204).send();
    },
  );

  server.get(
    '/installations/:installId/notifications',
    {
      preValidation: requireSecret,
      schema: {
        ...commonSchema,
        summary: 'List the notifications of the last 30 days, newest first',
        response: { 200: notificationsResponseSchema, 401: errorResponseSchema },
      },
    },
    async (request) => ({
      notifications: await listNotifications(database, getCredentials(request), clock.getNowMs()),
    }),
  );
}
