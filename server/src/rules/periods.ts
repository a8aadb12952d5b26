import type { Span } from "@library-patron/contract";
import { Refusal } from "./refusal";

export function ensureForwards({ start, end }: Span): void {
  if (end <= start) throw Refusal.ofField("end", "Must be after the start");
}
