import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { maxHeaderSize } from 'node:http';
import { constants as zlibConstants } from 'node:zlib';
import type { ZodType } from 'zod';

import { describeIssues } from './describeIssues';
import { handleError } from './handleError';
import { HttpError } from './HttpError';
import type { HttpServer } from './HttpServer';
import { logRequest } from './logRequest';

const MAX_BODY_BYTES = 64 * 1024;
/** An open app sends about 10 requests a minute, and a carrier puts many behind one address. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 6000;

const DEFAULT_HEADERS = {
  // A cached live response would corrupt the app's clock offset. A route can override this.
  'cache-control': 'no-store',
  // A browser must never run or embed a response, which can hold a feed's text.
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Responses repeat the same keys, so low levels compress them well at a fraction of the cost. */
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 2 },
  // Up to this size, compression takes under a millisecond, and a stream only adds to its cost.
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};

export interface HttpServerOptions {
  logger: FastifyBaseLogger;
  /** The peers whose X-Forwarded-For is trusted: all, none, or a list of addresses and ranges. */
  trustProxy?: boolean | string;
  /** Per client address. */
  rateLimitPerMinute?: number;
}

/** Creates a server with validation, limits, logging and `/openapi.json`, ready for routes. */
export async function createHttpServer(options: HttpServerOptions): Promise<HttpServer> {
  const { logger, trustProxy, rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE } = options;
  const server = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 15 * SECOND_MS,
    // Node.js applies requestTimeout to the body only if headersTimeout is shorter.
    http: { headersTimeout: 10 * SECOND_MS, connectionsCheckingInterval: SECOND_MS },
    connectionTimeout: 30 * SECOND_MS,
    // The schemas limit each parameter, with a 400 that names it.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler<ZodType>(({ schema, httpPart = 'request' }) => (input) => {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    return error ? { error: new HttpError(400, describeIssues(error, httpPart)) } : { value: data };
  });
  // Response schemas give types and OpenAPI only: validation would cost more than the query.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(handleError);
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    logRequest(request, reply);
    // `close` ends only the connections that are idle when it is called, and waits for the rest.
    if (!server.server.listening) {
      server.server.closeIdleConnections();
    }
    done();
  });

  await server.register(rateLimit, { max: rateLimitPerMinute, timeWindow: MINUTE_MS });
  await server.register(compress, COMPRESSION_OPTIONS);
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Departure Tracker', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  return server;
}
