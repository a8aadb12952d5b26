/** The one source of the time, in epoch milliseconds. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Runs with the system clock until it is set, and then stands still. */
export class SettableClock implements Clock {
  private frozenAt?: number;

  now(): number {
    return this.frozenAt ?? Date.now();
  }

  set(at: number | string | undefined): void {
    this.frozenAt = typeof at === "string" ? Date.parse(at) : at;
  }
}
