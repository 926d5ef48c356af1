import type { PushMessage, PushResult, PushSender } from '../../src/push/PushSender';

/** Records every attempt, and reports it as delivered until `setResult` is called. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];
  private result: PushResult = { outcome: 'delivered' };
  private resumed = Promise.resolve();

  /** Answers all later attempts with `result`. */
  setResult(result: PushResult): void {
    this.result = result;
  }

  /** Makes attempts hang until the returned function is called. */
  pauseResponses(): () => void {
    let resumeResponses: () => void;
    this.resumed = new Promise((resolve) => {
      resumeResponses = resolve;
    });
    return () => resumeResponses();
  }

  async sendPush(message: PushMessage): Promise<PushResult> {
    this.messages.push(message);
    await this.resumed;
    return this.result;
  }

  close(): void {
    // There is no connection to release.
  }
}
