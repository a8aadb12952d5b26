import type { ActivityAction } from "@library-patron/contract";
import type { Selectable } from "kysely";
import { newId } from "../models/ids";
import { prebuilt } from "../models/prebuilt";
import type { Tables } from "../models/tables";
import type { Scope } from "./library";

interface Subject {
  patronId?: string | null;
  barcode?: string | null;
  note?: string;
}

const insertActivity = prebuilt((db, row: Selectable<Tables["activity"]>) =>
  db.insertInto("activity").values(row),
);

/** The one place where who did what is written down. */
export async function record(
  { db, now, caller }: Scope,
  action: ActivityAction,
  subject: Subject = {},
) {
  await insertActivity(db, {
    id: newId(),
    at: now,
    action,
    by: caller?.role ?? "system",
    staffId: caller?.role === "staff" ? caller.id : null,
    machineId: caller?.role === "drop_point" ? caller.id : null,
    patronId: subject.patronId ?? null,
    barcode: subject.barcode ?? null,
    note: subject.note ?? null,
  });
}
