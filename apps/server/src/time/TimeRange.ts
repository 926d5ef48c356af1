/** Epoch milliseconds. Both ends are inclusive. */
export interface TimeRange {
  fromMs: number;
  toMs: number;
}
