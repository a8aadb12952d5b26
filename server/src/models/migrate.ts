import { Migrator } from "kysely";
import { MIGRATIONS } from "./migrations";
import { schemaTools } from "./schemaTools";
import type { Store } from "./store";

export async function migrate({ db, engine }: Store): Promise<void> {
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
