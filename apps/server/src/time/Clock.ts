/** The only source of the current time, in SQL too. */
export interface Clock {
  getNowMs: () => number;
}
