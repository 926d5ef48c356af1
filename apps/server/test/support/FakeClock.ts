/** A clock that moves only when a test moves it. */
export class FakeClock {
  private nowMs: number;

  constructor(instant: string) {
    this.nowMs = Date.parse(instant);
  }

  getNowMs() {
    return this.nowMs;
  }

  setTime(instant: string) {
    this.nowMs = Date.parse(instant);
  }

  advanceBy(durationMs: number) {
    this.nowMs += durationMs;
  }
}
