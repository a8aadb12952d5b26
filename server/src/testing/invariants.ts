import type { Db, Store } from "../models/store";
import { isLendable, sameTitle } from "../rules/reserving";

/** Every copy, open loan and live reservation, the last in queue order. */
export async function circulationState(db: Db) {
  return {
    copies: await db.selectFrom("copies").selectAll().execute(),
    loans: await db.selectFrom("loans").selectAll().where("returnedAt", "is", null).execute(),
    reservations: await db
      .selectFrom("reservations")
      .selectAll()
      .where("status", "in", ["waiting", "ready"])
      .orderBy("sequence")
      .execute(),
  };
}

/** What is wrong with the stored records, in a library with no copy out on loan elsewhere. */
export async function brokenInvariants(store: Store): Promise<string[]> {
  const { copies, loans, reservations } = await store.transact(circulationState);
  const broken: string[] = [];

  for (const copy of copies) {
    const { barcode, status } = copy;
    const lent = loans.filter((loan) => loan.copyBarcode === barcode).length;
    const held = reservations.filter((each) => each.copyBarcode === barcode).length;
    if (lent !== Number(status === "on_loan") || held !== Number(status === "on_hold")) {
      broken.push(`${barcode} is ${status} with ${lent} loans and ${held} holds`);
    }
    const wanted = reservations.some((each) => each.status === "waiting" && sameTitle(each, copy));
    if (wanted && isLendable(copy)) broken.push(`${barcode} is available while somebody waits`);
  }

  for (const reservation of reservations) {
    const { id, userId, status, copyBarcode } = reservation;
    const claims = [...reservations, ...loans].filter(
      (claim) => claim.userId === userId && sameTitle(claim, reservation),
    );
    if (claims.length > 1) broken.push(`${userId} has reserved a title they have or have reserved`);
    if ((status === "ready") !== (copyBarcode !== null)) {
      broken.push(`reservation ${id} is ${status} with copy ${copyBarcode}`);
    }
  }
  return broken;
}

/** The rows of the named tables as JSON text, in an order that depends on nothing else. */
export async function dumpTables(db: Db, names: string[]): Promise<Record<string, string[]>> {
  const untyped = db.withTables<Record<string, Record<string, unknown>>>();
  const dump: Record<string, string[]> = {};
  for (const name of names) {
    const rows = await untyped.selectFrom(name).selectAll().execute();
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

/** The catalogue's full-text index, which SQLite can search but not list. */
const UNLISTABLE = "words";

/** Asks the database itself, so that a table which is added later is not missed. */
export const tableNames = async (db: Db): Promise<string[]> =>
  (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => name !== UNLISTABLE);
