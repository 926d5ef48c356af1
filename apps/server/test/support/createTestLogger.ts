import { createLogger } from '../../src/monitoring/createLogger';

/** Creates the production logger, with each line parsed into `logLines` instead of printed. */
export function createTestLogger() {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(JSON.parse(line)) });
  return { logger, logLines };
}
