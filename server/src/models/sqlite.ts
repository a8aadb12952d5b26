import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";
import { errorCode, type Store } from "./store";
import type { Tables } from "./tables";

const LOCK_WAIT_MS = 10_000;
const OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|NOMEM)/;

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

  /** Polls for the lock, because SQLite's own wait would block the event loop. */
  override async beginTransaction() {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        this.sqlite.exec("pragma busy_timeout = 0; begin immediate");
        return;
      } catch (error) {
        if (!errorCode(error).startsWith("SQLITE_BUSY") || performance.now() > deadline)
          throw error;
      } finally {
        this.sqlite.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
      }
      await sleep(1);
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

export function connectSqlite(file: string): Store {
  const sqlite = new Database(file, { timeout: LOCK_WAIT_MS });
  sqlite.pragma("journal_mode = WAL");
  // In WAL mode anything less than FULL may lose an acknowledged commit to a power cut.
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma("foreign_keys = ON");
  sqlite.pragma("secure_delete = FAST");

  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new ImmediateDriver(sqlite);
  dialect.createAdapter = () => new AtomicMigrationsAdapter();
  const db = new Kysely<Tables>({ dialect });

  return {
    engine: "sqlite",
    db,
    transact: (work) => db.transaction().execute(work),
    isOutage: (error) => OUTAGE.test(errorCode(error)),
    close: () => db.destroy(),
  };
}
