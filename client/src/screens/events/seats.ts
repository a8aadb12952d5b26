import type { LibraryEvent } from "@library-patron/contract";

export const seatsLeft = ({ capacity, registeredCount }: LibraryEvent) =>
  Math.max(0, capacity - registeredCount);
