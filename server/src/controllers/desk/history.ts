import { toIso, type Activity, type Page, type PageQuery } from "@library-patron/contract";
import type { InferResult } from "kysely";
import { readPage } from "../../models/paging";
import type { Db } from "../../models/store";
import type { Scope } from "../library";

const COPY_HISTORY_LENGTH = 30;

const activityQuery = (db: Db) =>
  db
    .selectFrom("activity")
    .leftJoin("users as patron", "patron.id", "activity.patronId")
    .leftJoin("users as staff", "staff.id", "activity.staffId")
    .leftJoin("machineTokens as machine", "machine.id", "activity.machineId")
    .selectAll("activity")
    .select(["patron.name as patronName", "patron.email as patronEmail"])
    .select([
      "staff.name as staffName",
      "staff.email as staffEmail",
      "machine.name as machineName",
    ]);

function activityView(row: InferResult<ReturnType<typeof activityQuery>>[number]): Activity {
  const patron = row.patronId
    ? { id: row.patronId, name: row.patronName ?? "", email: row.patronEmail ?? "" }
    : null;
  const actorId = row.staffId ?? row.machineId;
  const actorName = row.staffName || row.staffEmail || row.machineName;
  const actor = actorId && actorName ? { id: actorId, name: actorName } : null;
  const { id, action, by, barcode, note } = row;
  return {
    id,
    at: toIso(row.at),
    action,
    by,
    actor: by === "patron" ? patron : actor,
    patron,
    barcode,
    note,
  };
}

export function listStaffActivity({ db }: Scope, page: PageQuery): Promise<Page<Activity>> {
  const byStaff = activityQuery(db).where("activity.by", "=", "staff");
  return readPage(
    byStaff,
    { by: "activity.at", id: "activity.id", direction: "desc" },
    page,
    activityView,
  );
}

export async function copyHistory({ db }: Scope, barcode: string): Promise<Activity[]> {
  const rows = await activityQuery(db)
    .where("activity.barcode", "=", barcode)
    .orderBy("activity.id", "desc")
    .limit(COPY_HISTORY_LENGTH)
    .execute();
  return rows.map(activityView);
}
