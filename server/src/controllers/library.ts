import { DEFAULT_SETTINGS, type Role, type Settings } from "@library-patron/contract";
import type { Clock } from "../config/clock";
import { prebuilt } from "../models/prebuilt";
import type { Db, Engine, Store } from "../models/store";
import type { RoomController } from "./bookings/roomController";
import type { Printer } from "./printing/printer";

/** A running library: everything that the controllers need from outside. */
export interface Library {
  store: Store;
  clock: Clock;
  rooms?: RoomController;
  printer?: Printer;
}

/** A signed-in person or a machine; `id` is the user's or the machine token's. */
export interface Caller {
  id: string;
  role: Role;
  tokenHash: string;
}

/** What one read or one action sees: a single moment, and the settings in force. */
export interface Scope {
  db: Db;
  engine: Engine;
  now: number;
  settings: Settings;
  /** Absent when a job or a command acts. */
  caller?: Caller;
}

export type CallerScope = Scope & { caller: Caller };

const settingsRows = prebuilt((db) => db.selectFrom("settings").select("changes"));

export async function storedSettings(db: Db): Promise<Partial<Settings>> {
  const [row] = await settingsRows(db);
  return row ? (JSON.parse(row.changes) as Partial<Settings>) : {};
}

async function scopeOn(db: Db, { store, clock }: Library): Promise<Scope> {
  const settings = { ...DEFAULT_SETTINGS, ...(await storedSettings(db)) };
  return { db, engine: store.engine, now: clock.now(), settings };
}

/** A scope for reading only. */
export const readScope = (library: Library): Promise<Scope> => scopeOn(library.store.db, library);

/** Runs one action as one transaction. It may be retried: no network call or hashing inside. */
export function inTransaction<Result>(
  library: Library,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return library.store.transact(async (db) => work(await scopeOn(db, library)));
}
