import { useSyncExternalStore } from 'react';
import type { Store } from './store';

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}

/** Re-renders only when the selected value changes. `select` must not create an object. */
export function useStoreSelector<Value, Selected>(
  store: Store<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.getValue()));
}
