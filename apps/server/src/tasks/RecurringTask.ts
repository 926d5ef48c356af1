import { getRetryDelayMs } from '@departure-tracker/domain';
import type { Logger } from 'pino';

interface RecurringTaskOptions {
  /** Identifies the task in log lines. */
  name: string;
  /** The time from the end of a successful run to the start of the next. */
  intervalMs: number;
  logger: Logger;
  /** `signal` aborts when the task is stopped. */
  runTask: (signal: AbortSignal) => Promise<void>;
}

/** Repeats a background job. Runs never overlap; a failed run is logged and retried with backoff. */
export class RecurringTask {
  private abortController: AbortController | undefined;
  private isStopped = false;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private timer: NodeJS.Timeout | undefined;
  private failureCount = 0;

  constructor(private readonly options: RecurringTaskOptions) {}

  /**
   * Runs the task as soon as any current run ends, and repeats it from then on. Resolves when that
   * run ends, and never rejects. Calls made before it starts share the one run.
   */
  runNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runAndReschedule());
    }
    return this.lastRun;
  }

  /** Like `runNow`, but leaves a failing task to its backoff. For triggers that fire often. */
  requestRun(): void {
    if (this.failureCount === 0) {
      void this.runNow();
    }
  }

  /** Aborts the current run and resolves when it has ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.abortController?.abort();
    await this.lastRun;
    clearTimeout(this.timer);
  }

  private async runAndReschedule(): Promise<void> {
    const { name, intervalMs, logger, runTask } = this.options;
    this.isRunQueued = false;
    clearTimeout(this.timer);
    if (this.isStopped) {
      return;
    }
    // One signal per run: on Node 20, each `AbortSignal.any` call leaks memory into its sources.
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      await runTask(signal);
      this.failureCount = 0;
      this.scheduleRun(intervalMs);
    } catch (error) {
      if (!signal.aborted) {
        this.failureCount += 1;
        const retryDelayMs = getRetryDelayMs(this.failureCount);
        logger.error({ err: error, retryDelayMs }, `${name} failed`);
        this.scheduleRun(retryDelayMs);
      }
    }
  }

  private scheduleRun(delayMs: number): void {
    this.timer = setTimeout(() => void this.runNow(), delayMs);
  }
}
