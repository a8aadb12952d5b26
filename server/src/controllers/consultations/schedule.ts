import {
  HOUR,
  MAX_CONSULTATION_HOURS,
  spanOf,
  type NewConsultSlot,
  type Page,
  type PageQuery,
  type ScheduledSlot,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import { readPage } from "../../models/paging";
import { ensureForwards } from "../../rules/periods";
import { Refusal } from "../../rules/refusal";
import { patronFinder } from "../patronBriefs";
import type { CallerScope, Scope } from "../library";
import { notify } from "../notices";
import { isEngaged, loadSlot, saveSlot, slotView, standingSlots } from "./slots";

const LONGEST = MAX_CONSULTATION_HOURS * HOUR;

export async function readSchedule(scope: Scope, query: PageQuery): Promise<Page<ScheduledSlot>> {
  const coming = standingSlots(scope)
    .where("start", ">", scope.now - LONGEST)
    .where("end", ">", scope.now);
  const page = await readPage(
    coming,
    { by: "start", id: "consultSlots.id", direction: "asc" },
    query,
    slotView,
  );
  const find = await patronFinder(
    scope,
    page.results.map(({ bookedBy }) => bookedBy),
  );
  const results = page.results.map((slot) => ({ ...slot, attendee: find(slot.bookedBy) }));
  return { ...page, results };
}

export async function offerSlot(scope: CallerScope, wanted: NewConsultSlot) {
  const span = spanOf(wanted);
  ensureForwards(span);
  if (span.end - span.start > LONGEST)
    throw Refusal.ofField("end", `A slot lasts at most ${MAX_CONSULTATION_HOURS} hours`);
  if (span.start <= scope.now) throw new Refusal("slot_passed");
  if (await isEngaged(scope, span)) throw new Refusal("consultation_overlap");
  const id = newId();
  await scope.db
    .insertInto("consultSlots")
    .values({ ...span, id, topic: wanted.topic, staffId: scope.caller.id })
    .execute();
  return slotView(await loadSlot(scope, id));
}

export async function withdrawSlot(scope: Scope, id: string) {
  const { bookedBy: userId, topic: title, start: at, end, cancelledAt } = await loadSlot(scope, id);
  if (userId && end > scope.now)
    await notify(scope, { userId, kind: "consultation_cancelled", subjectId: id, title, at });
  return saveSlot(scope, id, {
    cancelledAt: cancelledAt ?? scope.now,
    bookedBy: null,
    notes: null,
  });
}
