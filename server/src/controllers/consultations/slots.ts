import {
  CONSULTATION_NOTICE,
  dateIn,
  daySpan,
  shiftDate,
  toIso,
  type ConsultSlot,
  type ConsultTopic,
  type ConsultWeekQuery,
  type Span,
} from "@library-patron/contract";
import type { ConsultSlotRow } from "../../models/tables/consultations";
import { alphabetically } from "../../rules/alphabet";
import { notFound } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";

const slotQuery = ({ db }: Scope) =>
  db
    .selectFrom("consultSlots")
    .innerJoin("users", "users.id", "consultSlots.staffId")
    .selectAll("consultSlots")
    .select("users.name as staffName");

export const standingSlots = (scope: Scope) => slotQuery(scope).where("cancelledAt", "is", null);

export const loadSlot = (scope: Scope, id: string) =>
  slotQuery(scope).where("consultSlots.id", "=", id).executeTakeFirstOrThrow(notFound);

export function slotView(row: ConsultSlotRow & { staffName: string }): ConsultSlot {
  const { id, staffId, staffName, topic, bookedBy, notes, start, end } = row;
  const standing = bookedBy ? "booked" : "open";
  return {
    id,
    staffId,
    staffName,
    topic,
    bookedBy,
    notes,
    start: toIso(start),
    end: toIso(end),
    status: row.cancelledAt === null ? standing : "cancelled",
    cancelBy: toIso(start - CONSULTATION_NOTICE),
  };
}

export async function saveSlot(scope: Scope, id: string, change: Partial<ConsultSlotRow>) {
  await scope.db.updateTable("consultSlots").set(change).where("id", "=", id).execute();
  return slotView(await loadSlot(scope, id));
}

/** Whether the caller is in a consultation during a span, as the adviser or as the patron. */
export async function isEngaged(scope: CallerScope, { start, end }: Span): Promise<boolean> {
  const { id } = scope.caller;
  const clash = await standingSlots(scope)
    .where((eb) => eb("staffId", "=", id).or("bookedBy", "=", id))
    .where("end", ">", start)
    .where("start", "<", end)
    .executeTakeFirst();
  return clash !== undefined;
}

export async function listTopics({ db, now }: Scope): Promise<ConsultTopic[]> {
  const rows = await db
    .selectFrom("consultSlots")
    .select(({ fn }) => ["topic", fn.min("start").as("nextStart")])
    .where("start", ">", now)
    .where("cancelledAt", "is", null)
    .where("bookedBy", "is", null)
    .groupBy("topic")
    .execute();
  return rows
    .map(({ topic, nextStart }) => ({ topic, nextStart: toIso(nextStart) }))
    .sort((a, b) => alphabetically(a.topic, b.topic));
}

export async function listWeek(scope: CallerScope, { topic, from }: ConsultWeekQuery) {
  const {
    now,
    caller,
    settings: { timeZone },
  } = scope;
  const first = from ?? dateIn(now, timeZone);
  const week = standingSlots(scope)
    .where("start", ">=", Math.max(now + 1, daySpan(first, timeZone).start))
    .where("start", "<", daySpan(shiftDate(first, 6), timeZone).end)
    .where((eb) => eb("bookedBy", "is", null).or("bookedBy", "=", caller.id))
    .orderBy("start");
  return (await (topic ? week.where("topic", "=", topic) : week).execute()).map(slotView);
}

export async function listOwnConsultations(scope: CallerScope): Promise<ConsultSlot[]> {
  const rows = await standingSlots(scope)
    .where("bookedBy", "=", scope.caller.id)
    .where("end", ">", scope.now)
    .orderBy("start")
    .execute();
  return rows.map(slotView);
}
