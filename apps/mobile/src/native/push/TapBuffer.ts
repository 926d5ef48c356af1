import type { Unsubscribe } from '../../platform/Device';

type TapListener = (data: unknown) => void;

/** Holds the latest tap until there is a listener: a tap can arrive before the app has started. */
export class TapBuffer {
  private listener: TapListener | undefined;
  private pendingTap: { data: unknown } | undefined;

  readonly reportTap = (data: unknown): void => {
    this.pendingTap = { data };
    this.flush();
  };

  readonly subscribe = (listener: TapListener): Unsubscribe => {
    this.listener = listener;
    this.flush();
    return () => {
      this.listener = undefined;
    };
  };

  private flush(): void {
    if (this.listener && this.pendingTap) {
      const { data } = this.pendingTap;
      this.pendingTap = undefined;
      this.listener(data);
    }
  }
}
