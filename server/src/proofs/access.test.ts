import { MINUTE, pathOf, type Call } from "@library-patron/contract";
import { expect, test } from "vitest";
import type { Client } from "../testing/client";
import { libraryWithEveryRecord } from "../testing/everyRecord";
import { dumpTables, tableNames } from "../testing/invariants";
import { testLibrary } from "../testing/testLibrary";
import { ACCESS_TABLE, OUTCOMES, type AccessRow } from "./accessTable";

const PAST_THE_DOOR = [200, 400, 404, 409];
const NO_RECORD = { id: "none", barcode: "none" };
const routeOf = ({ method, path }: Call) => `${method} ${path}`;

test("every route has a row, and every row a route", async () => {
  const { app } = await testLibrary();
  expect(app.calls.map(routeOf).sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
});

test("every route admits whom its row says, and nobody else", { timeout: 5 * MINUTE }, async () => {
  const { app, db, nobody, owner, patron, machine, records, traces } =
    await libraryWithEveryRecord();
  const machines = { dropPoint: await machine("drop_point"), sensor: await machine("sensor") };
  const tables = await tableNames(db);
  const rows = Object.entries(ACCESS_TABLE).flatMap(([route, row]) =>
    app.calls.filter((call) => routeOf(call) === route).map((call) => ({ route, row, call })),
  );
  const realRecord = ({ on }: AccessRow) => ({
    id: on ? records[on].id : NO_RECORD.id,
    barcode: records.loan.copyBarcode,
  });
  const send = ({ token }: Client, call: Call, row: AccessRow, params = realRecord(row)) =>
    app.inject({
      method: call.method,
      url: `/api${pathOf(call, params)}`,
      query: row.query,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: row.body,
    });

  for (const { route, row, call } of rows) {
    // New each time, since some routes end the session or the account.
    const callers = {
      nobody,
      ...machines,
      patron: await patron(),
      staff: await patron({ role: "staff" }),
    };
    const before = row.for === "owner" && (await dumpTables(db, tables));
    for (const [who, caller] of Object.entries(callers)) {
      const outcome = OUTCOMES[row.for][who as keyof typeof callers];
      // Those who may change the records are not given one, so that it stays for the other rows.
      const harmless = outcome !== "in" || call.method === "GET";
      const { statusCode, body } = await send(caller, call, row, harmless ? undefined : NO_RECORD);
      const label = `${route} as ${who}`;
      expect.soft(statusCode, label).toBeOneOf(outcome === "in" ? PAST_THE_DOOR : [outcome]);
      const leaked = traces.filter((trace) => body.toLowerCase().includes(trace));
      if (who !== "staff") expect.soft(leaked, label).toEqual([]);
    }
    if (before) expect.soft(await dumpTables(db, tables), route).toEqual(before);
  }

  // The 404s above were for real records: their owner reaches each one.
  for (const { route, row, call } of rows.filter(({ row }) => row.for === "owner")) {
    expect
      .soft((await send(owner, call, row)).statusCode, `${route} as owner`)
      .toBeOneOf([200, 409]);
  }
});
