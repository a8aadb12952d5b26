import { sql } from "kysely";
import type { Store } from "../store";

/** Changes whenever another connection has written. PostgreSQL's writers do not queue up. */
export async function othersWrites({ db, engine }: Store): Promise<number> {
  if (engine !== "sqlite") return 0;
  const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
  return rows[0]?.data_version ?? 0;
}

export async function tuneForImport({ db, engine }: Store, isShared: boolean) {
  if (engine !== "sqlite") return;
  await sql`pragma cache_size = -32000`.execute(db);
  // A statement of many rows keeps a journal.
  await sql`pragma temp_store = memory`.execute(db);
  // Index pages recur from batch to batch, so rare checkpoints save much. But a server would find
  // a long log at its next commit, and stand still while it copied it.
  await sql`pragma wal_autocheckpoint = ${sql.lit(isShared ? 300 : 10_000)}`.execute(db);
}
