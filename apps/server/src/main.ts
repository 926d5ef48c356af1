import { SECOND_MS } from '@departure-tracker/domain';
import { flush as flushSentry } from '@sentry/node';
import { type Logger, multistream } from 'pino';

import { createServerOptions } from './config/createServerOptions';
import type { Environment } from './config/environmentSchema';
import { logMissingServices } from './config/logMissingServices';
import { parseEnvironment } from './config/parseEnvironment';
import { createLogger } from './monitoring/createLogger';
import { createSentryStream } from './monitoring/createSentryStream';
import { exitWithError } from './monitoring/exitWithError';
import { startServer } from './startServer';

/** Above the timeout of a push, and below the 30 s after which most hosts send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
const SENTRY_FLUSH_TIMEOUT_MS = 2 * SECOND_MS;

function createProcessLogger({ LOG_LEVEL, SENTRY_DSN }: Environment): Logger {
  const destination = multistream({ level: LOG_LEVEL, stream: process.stdout });
  if (SENTRY_DSN) {
    destination.add({ level: 'error', stream: createSentryStream(SENTRY_DSN) });
  }
  return createLogger(LOG_LEVEL, destination);
}

/** The listeners stay, because Ctrl-C arrives twice: from the terminal and from npm. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = createProcessLogger(environment);
  // Not `once`: Node.js would print a second exception, during the flush, without redaction.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    void flushSentry(SENTRY_FLUSH_TIMEOUT_MS).finally(() => process.exit(1));
  });

  const options = createServerOptions(environment, logger);
  const server = await startServer(options);
  logMissingServices(options);

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'Server stopping');
  setTimeout(
    exitWithError,
    SHUTDOWN_TIMEOUT_MS,
    `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`,
  ).unref();
  await server.stop();
  logger.info('Server stopped');
}

main().catch(exitWithError);
