import { deskCalls, checkInCalls, loanCalls, reservationCalls } from "@library-patron/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { brokenInvariants } from "../../testing/invariants";
import { IN_LIBRARY } from "../../testing/person";
import type { ImportOptions } from "../importCatalogue";
import { testCatalogue } from "../testing/testCatalogue";

async function libraryWith(...rows: string[]) {
  const kit = await testCatalogue();
  const mirror = async (lines: string[], options?: ImportOptions) =>
    (
      await kit.importCsv(["record_id,title,barcode,status,volume,loanable", ...lines], options)
    ).problems.map(({ code }) => code);
  await mirror(rows);
  return { ...kit, mirror, ann: await kit.patron(), bob: await kit.patron() };
}

it("applies a status only when the export changes its mind", async () => {
  const { mirror, staff, copy } = await libraryWith("1,Emma,A,on_loan");
  expect((await copy("A")).status).toBe("on_loan");
  await staff.checkIn("A");
  await mirror(["1,Emma,A,on_loan"]);
  expect((await copy("A")).status).toBe("available");
  await mirror(["1,Emma,A,missing"]);
  expect((await copy("A")).status).toBe("missing");
});

it("never frees, moves or removes a copy that is lent here", async () => {
  const { mirror, ann, copy, titles } = await libraryWith("1,Emma,A");
  await ann.borrow("A");
  expect(await mirror(["1,Emma,A"])).toEqual([]);
  expect(await mirror(["1,Emma,A,missing"])).toEqual(["conflict"]);
  expect(await mirror(["1,Emma,A,available"])).toEqual(["conflict"]);
  expect(await mirror(["2,Dune,A"])).toEqual(["conflict"]);
  expect(await mirror(["2,Dune,B"], { removeUnlisted: true })).toEqual(["conflict"]);
  expect(await copy("A")).toMatchObject({ status: "on_loan", itemId: "1" });
  expect(await titles("emma")).toEqual(["Emma"]);
});

it("does not revive a copy that was written off, even after it left the export", async () => {
  const { mirror, ann, staff, copy } = await libraryWith("1,Emma,A");
  await staff.call(deskCalls.writeOff, { params: { id: (await ann.borrow("A")).id } });
  await mirror(["1,Emma,B"], { removeUnlisted: true });
  await mirror(["1,Emma,A,missing"]);
  expect(await mirror(["1,Emma,A,available"])).toEqual(["conflict"]);
  expect((await copy("A")).status).toBe("missing");
});

it.each([
  ["a new copy", ["1,Emma,A,on_loan"], ["1,Emma,B"]],
  ["a copy that came back", ["1,Emma,B,on_loan"], ["1,Emma,B,available"]],
  ["a copy that may now be lent", ["1,Emma,A,on_loan", "1,Emma,B,,,no"], ["1,Emma,B,,,yes"]],
  ["a copy from another title", ["1,Emma,A,on_loan", "2,Dune,B"], ["1,Emma,B"]],
  ["a copy of the corrected title", ["1,Ema,A,on_loan"], ["1,Emma,A,on_loan", "1,Emma,B"]],
  ["a volume under its new label", ["1,Emma,B,on_loan"], ["1,Emma,B,available,v. 1"]],
])("serves the queue with %s", async (_, before, after) => {
  const { mirror, ann, bob } = await libraryWith(...before);
  await ann.reserve("1");
  await bob.reserve("1");
  await mirror(after);
  expect(await ann.reservations()).toMatchObject([
    { status: "ready", copyBarcode: "B", title: "Emma" },
  ]);
  expect(await bob.reservations()).toMatchObject([{ status: "waiting", queuePosition: 1 }]);
});

it("leaves a held copy to its patron", async () => {
  const { mirror, ann } = await libraryWith("1,Emma,A,on_loan");
  await ann.reserve("1");
  await mirror(["1,Emma,A,available"]);
  expect(await mirror(["1,Emma,A,missing,v. 2,no"])).toEqual(["conflict"]);
  expect(await ann.borrow("A")).toMatchObject({ status: "active" });
});

it("reports a queue whose last copy has gone, and keeps its title", async () => {
  const { mirror, ann, titles } = await libraryWith("1,Emma,A,on_loan");
  await ann.reserve("1");
  expect(await mirror(["2,Dune,B"], { removeUnlisted: true })).toEqual(["empty_queue"]);
  expect(await titles("emma")).toEqual(["Emma"]);
});

it("keeps circulation's invariants through any mix of imports, loans and reservations", async () => {
  const { mirror, ann, bob, staff, library, patron } = await libraryWith("1,Emma,A", "2,Dune,B");
  const anyone = fc.constantFrom(ann, bob, await patron());
  const barcode = fc.constantFrom("A", "B", "C");
  const volume = fc.constantFrom("", "", "v. 2");
  const row = fc.tuple(
    fc.constantFrom("1,Emma", "2,Dune"),
    barcode,
    fc.constantFrom("", "", "missing"),
    volume,
    fc.constantFrom("", "", "no"),
  );
  const step = fc.oneof(
    fc.tuple(fc.array(row.map(String), { maxLength: 4 }), fc.boolean()).map(
      ([rows, removeUnlisted]) =>
        () =>
          mirror(rows, { removeUnlisted }),
    ),
    fc.tuple(anyone, barcode).map(
      ([who, barcode]) =>
        () =>
          who.send(loanCalls.borrow, { body: { barcode, ...IN_LIBRARY } }),
    ),
    fc.tuple(anyone, fc.constantFrom("1", "2"), volume).map(
      ([who, itemId, volume]) =>
        () =>
          who.send(reservationCalls.place, { body: { itemId, volume: volume || undefined } }),
    ),
    barcode.map((barcode) => () => staff.send(checkInCalls.checkIn, { body: { barcode } })),
  );
  for (const takeStep of fc.sample(step, { seed: 6, numRuns: 500 })) {
    await takeStep();
    expect(await brokenInvariants(library.store)).toEqual([]);
  }
});
