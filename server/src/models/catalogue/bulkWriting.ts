import { sql } from "kysely";
import { isBusy } from "../sqlite";
import type { Store } from "../store";

/** Who else has the database open during an import, and whether they are writing. */
export type Company = "none" | "idle" | "busy";

/** Whether no other connection has the database open: each would hold a shared lock on its file. */
export async function isAlone({ db, engine }: Store): Promise<boolean> {
  if (engine !== "sqlite") return false;
  return db.connection().execute(async (connection) => {
    const run = async (statements: string[]) => {
      for (const statement of statements) await sql.raw(statement).execute(connection);
    };
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection);
    try {
      await run(["pragma busy_timeout = 0", "pragma locking_mode = exclusive"]);
      await run(["begin exclusive", "commit"]);
      return true;
    } catch (error) {
      if (!isBusy(error)) throw error;
      return false;
    } finally {
      await run([`pragma busy_timeout = ${rows[0]?.timeout}`, "pragma locking_mode = normal"]);
      // The lock goes with the next read.
      await run(["select 1 from sqlite_schema limit 1"]);
    }
  });
}

/** Changes whenever another connection has written; on PostgreSQL, has circulated a copy. */
export async function othersWrites({ db, engine }: Store): Promise<string> {
  const mark = engine === "sqlite" ? sql`pragma data_version` : sql`select max(id) from activity`;
  return JSON.stringify((await mark.execute(db)).rows);
}

export async function tuneForImport({ db, engine }: Store, company: Company) {
  if (engine !== "sqlite") return;
  await sql`pragma cache_size = -32000`.execute(db);
  // A statement of many rows keeps a journal.
  await sql`pragma temp_store = memory`.execute(db);
  // Index pages recur from batch to batch, so rare checkpoints save much. But a server would find
  // a long log at its next commit, and stand still while it copied it.
  const pages = { busy: 300, idle: 10_000, none: 50_000 }[company];
  await sql`pragma wal_autocheckpoint = ${sql.lit(pages)}`.execute(db);
}
