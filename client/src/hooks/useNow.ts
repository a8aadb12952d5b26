import { use, useSyncExternalStore } from "react";
import { HomeContext } from "./useHome";

const TICK_MS = 10_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let lastTick = Date.now();

function tick() {
  lastTick = Date.now();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    lastTick = Date.now();
    timer = setInterval(tick, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The server's time in epoch milliseconds: what it last said, plus the time since. */
export function useNow(): number {
  const phoneNow = useSyncExternalStore(subscribe, () => lastTick);
  const snapshot = use(HomeContext);
  if (!snapshot) return phoneNow;
  return Date.parse(snapshot.home.now) + Math.max(0, phoneNow - snapshot.receivedAt);
}
