import { LRUCache } from 'lru-cache';

import { getOrInsert } from '../collections/getOrInsert';
import { memoizeByObject } from '../collections/memoizeByObject';
import type { Schedule } from './Schedule';

/**
 * Holds the most recently used results that depend on the schedule alone. A schedule is immutable,
 * so its entries never go stale, and they are collected with it.
 */
export class ScheduleCache<Value> {
  /** Values are wrapped because `undefined` is a result too. */
  private readonly getEntries: (schedule: Schedule) => LRUCache<string, { value: Value }>;

  /** `maxSize` limits the sum of `getSize` over one schedule's entries. */
  constructor(maxSize: number, getSize: (value: Value) => number = () => 1) {
    this.getEntries = memoizeByObject(
      () => new LRUCache({ maxSize, sizeCalculation: ({ value }) => getSize(value) }),
    );
  }

  getOrCompute(
    schedule: Schedule,
    keyParts: (string | number)[],
    computeValue: () => Value,
  ): Value {
    const entries = this.getEntries(schedule);
    // No id contains a control character.
    const key = keyParts.join('\n');
    return getOrInsert(entries, key, () => ({ value: computeValue() })).value;
  }
}
