import type { TaskKind, TaskList } from "@library-patron/contract";

interface Move {
  /** The label that the copy carries on the hold shelf; null if it is not there. */
  oldPickupCode: string | null;
  /** The label that it should carry; null if it belongs in the stacks. */
  pickupCode: string | null;
}

/** What staff must do with a copy that was bound or freed while nobody had it in hand. */
export function shelvingTask({ oldPickupCode, pickupCode }: Move): {
  kind: TaskKind;
  list: TaskList;
} {
  if (pickupCode) return { kind: oldPickupCode ? "relabel" : "to_hold_shelf", list: "hold_shelf" };
  return { kind: "reshelve", list: oldPickupCode ? "hold_shelf" : "reshelve" };
}
