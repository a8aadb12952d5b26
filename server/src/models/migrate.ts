import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from "kysely";
import { MIGRATIONS } from "./migrations";
import { schemaTools } from "./schemaTools";
import type { Db, Store } from "./store";

/** The migrations that a database has had: none if it holds no library. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const table = sql.table(DEFAULT_MIGRATION_TABLE);
  const { rows } = await sql<{ name: string }>`select name from ${table}`.execute(db);
  return rows.map(({ name }) => name);
}

export async function migrate({ db, engine }: Store): Promise<void> {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new Error(
      `This database is from a newer release (it has had migration ${unknown}) and was left as it is. Upgrade library-patron to open it.`,
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;

  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      { up: (transaction: typeof db) => up(schemaTools(transaction, engine)) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
