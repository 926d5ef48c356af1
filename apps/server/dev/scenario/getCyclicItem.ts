import { getItem } from '../../src/timetable/getItem';

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, index % items.length);
}
