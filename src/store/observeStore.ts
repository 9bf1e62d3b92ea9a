import type { AppStore, RootState } from '.';

/** Calls `listener` each time that the selected value changes. Returns the function that stops it. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
