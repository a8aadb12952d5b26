import { DAY, deskCalls, loanCalls, settingsCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { checkInLine, libraryWithBookDrop, sealed, SIP_NOW } from "../../testing/bookDrop";

test("a check-in closes the loan and says where the copy belongs", async () => {
  const { device, barcode, borrower } = await libraryWithBookDrop();
  const answer = `101YUN${SIP_NOW}AOUni|AB${barcode}|AQFiction|AJEmma|CS823 AUS|`;
  expect(await device.ask(checkInLine(barcode))).toBe(answer);
  expect(await borrower.loans()).toEqual([]);
  expect(await device.ask(checkInLine(barcode))).toBe(answer);
});

test("a held copy raises an alert and a task, and names nobody", async () => {
  const { device, barcode, itemId, patron, staff } = await libraryWithBookDrop();
  const next = await patron();
  await next.reserve(itemId);
  expect(await device.ask(checkInLine(barcode))).toBe(
    `101YUY${SIP_NOW}AOUni|AB${barcode}|AQFiction|AJEmma|CS823 AUS|CV01|`,
  );
  expect(await next.reservations()).toMatchObject([{ status: "ready" }]);
  const tasks = await staff.call(deskCalls.tasks, { query: { list: "hold_shelf" } });
  expect(tasks.results).toMatchObject([{ kind: "to_hold_shelf", barcode }]);
});

test.each(["NOPE", "", "a\0b", "9".repeat(300)])("the barcode %j gets ok 0", async (barcode) => {
  const { device, errors } = await libraryWithBookDrop();
  expect(await device.ask(checkInLine(barcode))).toMatch(/^100NUY.*AFNo copy has that barcode\|$/);
  expect(errors).toEqual([]);
});

test.each([
  ["in another order", (barcode: string) => `AC|ZZnew|AB${barcode}|AOUni|AP|`],
  ["absent but for the barcode", (barcode: string) => `AB${barcode}|`],
  ["left unclosed", (barcode: string) => `AOUni|AB${barcode}`],
  ["as a scanner spells them", (barcode: string) => `AB *${barcode.toLowerCase()}*|`],
])("fields may be %s", async (_, fields) => {
  const { device, barcode, borrower } = await libraryWithBookDrop();
  expect(await device.ask(`09N${SIP_NOW}${SIP_NOW}${fields(barcode)}`)).toMatch(/^101/);
  expect(await borrower.loans()).toEqual([]);
});

test("a title cannot break the framing, and its checksum counts bytes", async () => {
  const { device, title } = await libraryWithBookDrop();
  const { barcode } = await title({ title: `Größe|CV01|\r\n941\u2028${"書".repeat(400)}` });
  const cut = `Größe CV01   941 ${"書".repeat(238)}`;
  expect(await device.ask(sealed(checkInLine(barcode), 1))).toBe(
    sealed(`101YUN${SIP_NOW}AOUni|AB${barcode}|AQ|AJ${cut}|`, 1),
  );
});

test.each([
  ["a live return is dated now", "N", "20300108    090000", "2030-01-10T10:00:00.000Z"],
  [
    "a stored return is in the library's time",
    "Y",
    "20300108    090000",
    "2030-01-08T08:00:00.000Z",
  ],
  ["zone Z is universal time", "Y", "20300108   Z090000", "2030-01-08T09:00:00.000Z"],
  ["a future date counts as now", "Y", "20310108    090000", "2030-01-10T10:00:00.000Z"],
  ["a blank date gives way to the transaction's", "Y", " ".repeat(18), "2030-01-09T11:00:00.000Z"],
])("%s", async (_, noBlock, returned, returnedAt) => {
  const { device, barcode, borrower, staff, advance } = await libraryWithBookDrop();
  await staff.call(settingsCalls.change, { body: { timeZone: "Europe/Berlin" } });
  advance(3 * DAY);
  const answer = await device.ask(`09${noBlock}20300109    120000${returned}AB${barcode}|`);
  expect(answer).toMatch(/^101YUN20300110 {4}110000/);
  expect((await borrower.call(loanCalls.history)).results).toMatchObject([{ returnedAt }]);
});

test("a stored return from before the loan closes nothing and goes to staff", async () => {
  const { device, barcode, borrower, staff } = await libraryWithBookDrop();
  const stale = checkInLine(barcode, { noBlock: "Y", returned: "20300107    095959" });
  expect(await device.ask(stale)).toMatch(/^100NUY.*CV99\|/);
  expect(await borrower.loans()).toHaveLength(1);
  const tasks = await staff.call(deskCalls.tasks, { query: { list: "drop_point" } });
  expect(tasks.results).toMatchObject([{ kind: "check_return", barcode }]);
});
