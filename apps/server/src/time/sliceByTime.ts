import type { TimeRange } from './TimeRange';

interface Timed {
  timeMs: number;
}

function countItemsBefore(items: readonly Timed[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleItem = items[middleIndex];
    if (middleItem && middleItem.timeMs < timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the items within a range, by binary search. `items` must be ordered by `timeMs`. */
export function sliceByTime<Item extends Timed>(
  items: readonly Item[],
  { fromMs, toMs }: TimeRange,
): Item[] {
  return items.slice(countItemsBefore(items, fromMs), countItemsBefore(items, toMs + 1));
}
