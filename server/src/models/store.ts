import type { Kysely } from "kysely";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;
export type Engine = "sqlite" | "postgres";

export interface Store {
  readonly engine: Engine;
  /** For reads outside a transaction. Inside one it would wait for that transaction for ever. */
  readonly db: Db;
  /** Runs `work` as if nothing ran beside it. It may run more than once, so it must do no I/O. */
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Whether an error means that the storage is full, busy or gone, rather than a bug. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}

export const errorCode = (error: unknown): string =>
  error instanceof Error && "code" in error ? String(error.code) : "";
