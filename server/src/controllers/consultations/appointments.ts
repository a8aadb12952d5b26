import { CONSULTATION_NOTICE } from "@library-patron/contract";
import { notFound, Refusal } from "../../rules/refusal";
import type { CallerScope } from "../library";
import { isEngaged, loadSlot, saveSlot } from "./slots";

export async function bookConsultation(scope: CallerScope, id: string, notes: string) {
  const slot = await loadSlot(scope, id);
  if (slot.bookedBy || slot.cancelledAt !== null || slot.start <= scope.now)
    throw new Refusal("consultation_unavailable");
  if (await isEngaged(scope, slot)) throw new Refusal("consultation_overlap");
  return saveSlot(scope, id, { bookedBy: scope.caller.id, notes: notes || null });
}

export async function cancelConsultation(scope: CallerScope, id: string) {
  const slot = await loadSlot(scope, id);
  if (slot.bookedBy !== scope.caller.id) throw notFound();
  if (scope.now > slot.start - CONSULTATION_NOTICE) throw new Refusal("too_late_to_cancel");
  return saveSlot(scope, id, { bookedBy: null, notes: null });
}
