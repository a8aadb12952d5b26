import { setTimeout as sleep } from "node:timers/promises";
import { Kysely, PostgresDialect } from "kysely";
import pLimit from "p-limit";
import pg from "pg";
import { SerializableDriver } from "./postgresDriver";
import { errorCode, type Store } from "./store";
import type { Tables } from "./tables";

const MAX_ATTEMPTS = 40;
/** More would share the one thread, last longer, conflict more, and take the readers' connections. */
const TRANSACTIONS_AT_ONCE = 3;
/** A serialization failure, a deadlock, or a key that a concurrent transaction took or removed. */
const LOST_A_RACE = new Set(["40001", "40P01", "23505", "23503"]);
/** Lost connections, exhausted resources, shutdowns, I/O, a standby, and races lost every time. */
const SERVER_OUTAGE = /^(08|53|57P|58|25006|40001|40P01)/;
const NETWORK_OUTAGE = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** The driver gives these no code. */
const DRIVER_OUTAGE = /^(Connection terminated|timeout exceeded when)|is not queryable$/;

const isOutage = (error: unknown) =>
  SERVER_OUTAGE.test(errorCode(error)) ||
  NETWORK_OUTAGE.test(errorCode(error)) ||
  (error instanceof Error && DRIVER_OUTAGE.test(error.message));

export function connectPostgres(connectionString: string): Store {
  const types = new pg.TypeOverrides();
  // Instants and counts are 64-bit, and all of them fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection is replaced on next use; unheard, its error would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  const dialect = new PostgresDialect({ pool });
  dialect.createDriver = () => new SerializableDriver(pool);
  const db = new Kysely<Tables>({ dialect });
  const inTurn = pLimit(TRANSACTIONS_AT_ONCE);

  return {
    engine: "postgres",
    db,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await inTurn(() =>
            db.transaction().setIsolationLevel("serializable").execute(work),
          );
        } catch (error) {
          if (!LOST_A_RACE.has(errorCode(error)) || attempt === MAX_ATTEMPTS) throw error;
          await sleep(Math.random() * Math.min(2 ** attempt, 200));
        }
      }
    },
    isOutage,
    close: () => db.destroy(),
  };
}
