import { accountCalls, loanCalls, patronCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import type { Db } from "../models/store";
import { libraryWithEveryRecord } from "../testing/everyRecord";
import { dumpTables, tableNames } from "../testing/invariants";

const PATRON_COLUMNS = ["userId", "patronId", "bookedBy"];

async function tablesHolding(db: Db, traces: string[]): Promise<string[]> {
  const dump = await dumpTables(db, await tableNames(db));
  return Object.keys(dump).filter((table) =>
    traces.some((trace) => dump[table]!.join().toLowerCase().includes(trace)),
  );
}

test("after deletion no table holds a patron's id, name, e-mail or card number", async () => {
  const { db, owner, staff, traces, records } = await libraryWithEveryRecord();
  await staff.checkIn(records.loan.copyBarcode);

  // A new table about patrons fails here until the fixture gives this one a row in it.
  const aboutPatrons = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => PATRON_COLUMNS.includes(name)))
    .map(({ name }) => name);
  expect(await tablesHolding(db, traces)).toEqual(
    expect.arrayContaining([...aboutPatrons, "storedAnswers"]),
  );

  await owner.call(accountCalls.remove);
  expect(await tablesHolding(db, traces)).toEqual([]);
  expect(await dumpTables(db, ["printFiles", "roomCommands"])).toEqual({
    printFiles: [],
    roomCommands: [],
  });
  const history = db.selectFrom("loans").select("userId").where("id", "=", records.loan.id);
  expect(await history.execute()).toEqual([{ userId: null }]);
  expect(await owner.refusal(loanCalls.history)).toBe("unauthenticated");
});

test.each(["staff", "patron"] as const)(
  "nor those of somebody who has worked at the desk, and leaves as %s",
  async (role) => {
    const { db, staff, patron } = await libraryWithEveryRecord();
    const colleague = await patron({ role: "staff" });
    await colleague.call(patronCalls.changeStanding, {
      params: { id: staff.id },
      body: { role },
      key: "k",
    });
    const { id, name, email, cardBarcode } = staff.user;
    await staff.call(accountCalls.remove);
    const traces = [id, ...name.split(" "), email, cardBarcode].map((trace) => trace.toLowerCase());
    expect(await tablesHolding(db, traces)).toEqual([]);
  },
);

test("nor does an answer that was stored for somebody who is no longer staff", async () => {
  const { db, owner, staff, patron, traces, records } = await libraryWithEveryRecord();
  await staff.checkIn(records.loan.copyBarcode);
  const colleague = await patron({ role: "staff" });
  await colleague.call(patronCalls.changeStanding, {
    params: { id: staff.id },
    body: { role: "patron" },
  });
  await owner.call(accountCalls.remove);
  expect(await tablesHolding(db, traces)).toEqual([]);
});
