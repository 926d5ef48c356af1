import { getItem } from '../../src/collections/getItem';

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, index % items.length);
}
