import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { requestJson } from './requestJson';
import { waitUntil } from './waitUntil';

/** The production server as a child process that inherits no environment variable. */
export class ServerProcess {
  readonly logLines = [];
  stderr = '';
  /** Set by `waitUntilListening`. */
  url: string;
  private readonly child;
  private readonly closeEvent;

  constructor(entryPath: string, env: Record<string, string>) {
    this.child = spawn(process.execPath, [entryPath], { env });
    this.closeEvent = once(this.child, 'close');
    createInterface(this.child.stdout).on('line', (line) => this.logLines.push(JSON.parse(line)));
    this.child.stderr.on('data', (chunk) => (this.stderr += chunk));
  }

  /** Resolves to the first log line whose message starts with `prefix`. */
  waitForLogLine(prefix: string) {
    return waitUntil(() => this.logLines.find(({ msg }) => msg.startsWith(prefix))).catch(() => {
      throw new Error(`No log line starts with "${prefix}"; stderr: ${this.stderr}`);
    });
  }

  async waitUntilListening() {
    const { msg } = await this.waitForLogLine('Server listening at');
    this.url = msg.split(' ').at(-1);
  }

  async waitUntilReady() {
    await this.waitUntilListening();
    await waitUntil(async () => (await requestJson(`${this.url}/health`)).status === 200);
  }

  /** Resolves once each of the feeds has answered. */
  waitForFeeds(...feedNames: string[]) {
    return waitUntil(async () => {
      const { body } = await requestJson(`${this.url}/health`);
      return feedNames.every((feedName) => body.feeds[feedName].ageSeconds !== null);
    });
  }

  sendSignal(signal: NodeJS.Signals) {
    this.child.kill(signal);
  }

  async waitForExitCode() {
    const [exitCode] = await this.closeEvent;
    return exitCode;
  }
}
