import { captureException, initWithoutDefaultIntegrations } from '@sentry/node';
import type { DestinationStream } from 'pino';

import { parseLogLine } from './parseLogLine';

/**
 * Reports each log line written to it, so Sentry receives nothing that the log omits. The default
 * integrations stay off: they record incoming requests, and outgoing URLs with their API keys.
 */
export function createSentryStream(dsn: string): DestinationStream {
  initWithoutDefaultIntegrations({ dsn });
  return {
    write: (line) => {
      const { msg, err, ...extra } = parseLogLine(line);
      const error = new Error([msg, err?.message].filter(Boolean).join(': '));
      error.stack = err?.stack;
      captureException(error, { extra });
    },
  };
}
