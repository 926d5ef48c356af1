import type { Store, Unsubscribe } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Calls `listener` with the selected value now, and whenever it stops being shallowly equal. */
export function observeStore<State, Value>(
  store: Store<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (!shallowEqual(currentValue, nextValue)) {
      currentValue = nextValue;
      listener(nextValue);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
