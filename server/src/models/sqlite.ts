import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { errorCode, type Store } from "./store";
import type { Tables } from "./tables";

const LOCK_WAIT_MS = 10_000;
const OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|NOMEM)/;

export const isBusy = (error: unknown) => errorCode(error).startsWith("SQLITE_BUSY");

/** Kysely's driver, with transactions that take the write lock at once and statements reused. */
class ImmediateDriver extends SqliteDriver {
  constructor(private readonly sqlite: Database.Database) {
    const statements = new LRUCache<string, Database.Statement>({
      max: 1000,
      memoMethod: (source) => sqlite.prepare(source),
    });
    super({
      database: { prepare: (source) => statements.memo(source), close: () => sqlite.close() },
    });
  }

  /** Fails if another process has the lock, because SQLite's own wait would block the event loop. */
  override async beginTransaction() {
    try {
      this.sqlite.exec("pragma busy_timeout = 0; begin immediate");
    } finally {
      this.sqlite.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
    }
  }

  override async rollbackTransaction() {
    // A full disk rolls back by itself, and a second rollback would hide that error.
    if (this.sqlite.inTransaction) this.sqlite.exec("rollback");
  }
}

/** SQLite can change its schema inside a transaction, which makes migrations all or nothing. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Between attempts the connection is free, so reads do not wait behind an import's lock. */
export async function whenUnlocked<Result>(
  attempt: () => Promise<Result>,
  since = performance.now(),
) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!isBusy(error) || performance.now() - since > LOCK_WAIT_MS) throw error;
    }
    await sleep(1);
  }
}

export function connectSqlite(file: string): Store {
  const sqlite = new Database(file, { timeout: LOCK_WAIT_MS });
  try {
    // On a new or restored file this ignores the timeout, and fails if another process has the lock.
    sqlite.pragma("journal_mode = WAL");
  } catch (error) {
    sqlite.close();
    throw error;
  }
  // In WAL mode anything less than FULL may lose an acknowledged commit to a power cut.
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma("foreign_keys = ON");
  sqlite.pragma("secure_delete = FAST");

  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new ImmediateDriver(sqlite);
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  const db = new Kysely<Tables>({ dialect });
  const inTurn = pLimit(1);

  return {
    engine: "sqlite",
    db,
    transact(work) {
      const since = performance.now();
      return inTurn(() => whenUnlocked(() => db.transaction().execute(work), since));
    },
    isOutage: (error) => OUTAGE.test(errorCode(error)),
    close: () => db.destroy(),
  };
}
