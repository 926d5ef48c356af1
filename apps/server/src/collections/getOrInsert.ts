interface KeyValueStore<Key, Value> {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => unknown;
}

/** Returns the value of `key` in a map or cache, which is first inserted if it is absent. */
export function getOrInsert<Key, Value>(
  store: KeyValueStore<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = store.get(key);
  if (value === undefined) {
    value = createValue(key);
    store.set(key, value);
  }
  return value;
}
