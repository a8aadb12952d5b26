import { useSyncExternalStore } from "react";

/** One value that any code can set and one component shows. */
export function createSlot<Value>() {
  const listeners = new Set<() => void>();
  let value: Value | undefined;
  const get = () => value;
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    get,
    set(next: Value | undefined) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
