import { getOrInsert } from './getOrInsert';

/** Caches one result per immutable object, such as a schedule, until that object is collected. */
export function memoizeByObject<Key extends object, Result extends object | number>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const resultsByKey = new WeakMap<Key, Result>();
  return (key) => getOrInsert(resultsByKey, key, computeResult);
}
