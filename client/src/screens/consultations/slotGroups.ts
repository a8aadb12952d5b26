import { overlapOf, SLOT, spanOf, type ConsultSlot, type Span } from "@library-patron/contract";

export interface SlotGroup extends Span {
  /** In order of their start. */
  slots: ConsultSlot[];
}

/**
 * Slots as blocks that do not cover each other. Those that start within one row share a block, and
 * a block ends where the next begins. What clashes with the patron's own booking is left out.
 */
export function groupSlots(slots: ConsultSlot[]): SlotGroup[] {
  const own = slots.filter(({ status }) => status === "booked");
  const shown = slots
    .filter((slot) => own.every((each) => each === slot || !overlapOf(spanOf(each), spanOf(slot))))
    .sort((a, b) => spanOf(a).start - spanOf(b).start);

  const groups: SlotGroup[] = [];
  for (const slot of shown) {
    const { start, end } = spanOf(slot);
    const last = groups.at(-1);
    if (last && start < last.start + SLOT) {
      last.slots.push(slot);
      last.end = Math.max(last.end, end);
    } else {
      if (last) last.end = Math.min(last.end, start);
      groups.push({ start, end, slots: [slot] });
    }
  }
  return groups;
}
