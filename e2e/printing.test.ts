import { readFile } from "node:fs/promises";
import { printCalls } from "@library-patron/contract";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { drawFloors } from "../server/src/demo/building/floors";
import { pdfOf } from "../server/src/testing/documents";
import { printingPatron } from "../server/src/testing/printing";
import { button, card, field, inspect, openApp, see, startLibrary } from "./support";

const pdf = await pdfOf(3);

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /Choose (a|another) file/).click();
  await (await chooser).setFiles({ name, mimeType: "application/pdf", buffer });
}

test("check 9: with 100 cents, three colour pages are refused and three mono pages leave 70", async () => {
  const library = await startLibrary();
  const ana = await library.patron();
  await library.staff.call(printCalls.topUp, { params: { id: ana.id }, body: { cents: 100 } });
  const page = await openApp(library, { as: ana, path: "/print" });
  const balance = card(page, "Print balance");
  await see(page, "No print jobs yet");
  await inspect(page, "print-empty");

  await choose(page, "broken.pdf", pdf.subarray(0, 300));
  await see(page.getByRole("alert"), "damaged");
  await choose(page, "essay.pdf", pdf);
  await see(page, "3 pages");
  await page.getByRole("switch", { name: "Colour" }).click();
  await see(page, "€1.50");
  await button(page, "Send to printer").click();
  await see(page.getByRole("alert"), "balance is too low");
  await see(balance, "€1.00");
  await inspect(page, "print-refused");

  await page.getByRole("switch", { name: "Colour" }).click();
  await see(page, "€0.30");
  await button(page, "Send to printer").click();
  await see(card(page, "essay.pdf"), "Queued");
  await see(balance, "€0.70");
  await inspect(page, "print-queued");

  await button(page, "Cancel job").click();
  await see(card(page, "essay.pdf"), "€0.30 refunded");
  await see(balance, "€1.00");
});

test("an image is uploaded once, and a PDF under an image's name still gets its price", async () => {
  const library = await startLibrary();
  const ana = await library.patron();
  await library.staff.call(printCalls.topUp, { params: { id: ana.id }, body: { cents: 100 } });
  const page = await openApp(library, { as: ana, path: "/print" });
  const uploads: string[] = [];
  page.on("request", (request) => request.method() === "POST" && uploads.push(request.url()));

  await choose(page, "plan.PNG", drawFloors()[0]!.png);
  await button(page, "Send to printer").click();
  await see(card(page, "plan.PNG"), "Queued");
  expect(uploads).toEqual([`${library.url}/api/print-jobs`]);

  await choose(page, "essay.png", pdf);
  await button(page, "Send to printer").click();
  await see(page, "3 pages");
  await button(page, "Send to printer").click();
  await see(card(page, "Print balance"), "€0.60");
});

test("staff top up a balance, set the rates, and print a job by hand", async () => {
  const library = await startLibrary();
  const person = await library.patron({ name: "Ana Costa" });
  const ana = await printingPatron(`${library.url}/api`, library.staff, person, 0);
  const desk = await openApp(library, { as: library.staff, path: `/desk/patrons/${person.id}` });
  const change = async (amount: string, way: string) => {
    await field(desk, "Amount in EUR").fill(amount);
    await button(desk, way).click();
    await button(desk.getByRole("dialog"), way).click();
  };
  await change("12,30", "Top up");
  await see(desk, "The balance is now €12.30");
  await change("12.31", "Take off");
  await see(desk, "That is more than the balance.");
  await change("10", "Take off");
  await see(desk, "The balance is now €2.30");

  await desk.goto(`${library.url}/staff/print-rates`);
  await field(desk, "Black and white, cents a sheet").fill("20");
  await inspect(desk, "print-rates");
  await button(desk, "Save").click();
  await see(desk, "Saved");
  await ana.send(pdf);
  const page = await openApp(library, { as: person, path: "/print" });
  await see(card(page, "Print balance"), "€1.70");

  await desk.goto(`${library.url}/staff/print-queue`);
  const download = desk.waitForEvent("download");
  await button(card(desk, "essay.pdf"), "Open file").click();
  expect(await readFile(await (await download).path())).toEqual(pdf);
  await see(card(desk, "essay.pdf"), "Printing");
  await inspect(desk, "print-queue");
  await button(desk, "Mark failed").click();
  await button(desk.getByRole("dialog"), "Mark failed").click();
  await see(desk, "Nothing is waiting");
  await see(card(page, "essay.pdf"), "Failed");
  await see(card(page, "Print balance"), "€2.30");
});
