import { getItem } from '../collections/getItem';
import type { TimeRange } from './TimeRange';

/** Returns the items within a range, by binary search. `items` must be ordered by `getTimeMs`. */
export function sliceByTime<Item>(
  items: readonly Item[],
  { fromMs, toMs }: TimeRange,
  getTimeMs: (item: Item) => number,
): Item[] {
  function countItemsBefore(timeMs: number): number {
    let lowIndex = 0;
    let highIndex = items.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (getTimeMs(getItem(items, middleIndex)) < timeMs) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }

  return items.slice(countItemsBefore(fromMs), countItemsBefore(toMs + 1));
}
