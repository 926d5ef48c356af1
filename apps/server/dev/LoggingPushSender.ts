import type { Logger } from 'pino';

import type { PushMessage, PushResult, PushSender } from '../src/push/PushSender';

/** Logs each push, without its token, instead of sending it. */
export class LoggingPushSender implements PushSender {
  constructor(private readonly logger: Logger) {}

  sendPush({ title, body, data, collapseId }: PushMessage): Promise<PushResult> {
    this.logger.info({ title, body, data, collapseId }, 'Push');
    return Promise.resolve({ outcome: 'delivered' });
  }

  close(): void {
    // There is no connection to release.
  }
}
