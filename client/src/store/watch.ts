import type { AppState, AppStore } from "./store";

/** Calls `react` whenever the selected value changes. Returns the way to stop. */
export function watch<Value>(
  store: AppStore,
  select: (state: AppState) => Value,
  react: (value: Value, previous: Value) => void,
): () => void {
  let current = select(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous) react(current, previous);
  });
}
