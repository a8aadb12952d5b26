import type { ActivityAction } from "@library-patron/contract";
import { newId } from "../models/ids";
import type { Scope } from "./library";

interface Subject {
  patronId?: string | null;
  barcode?: string | null;
  note?: string;
}

/** The one place where who did what is written down. */
export async function record(
  { db, now, caller }: Scope,
  action: ActivityAction,
  subject: Subject = {},
) {
  const by = caller?.role ?? "system";
  await db
    .insertInto("activity")
    .values({
      id: newId(),
      at: now,
      action,
      by,
      staffId: by === "staff" ? caller?.id : null,
      machineId: by === "drop_point" ? caller?.id : null,
      patronId: subject.patronId ?? null,
      barcode: subject.barcode ?? null,
      note: subject.note ?? null,
    })
    .execute();
}
