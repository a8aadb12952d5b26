import { expect, test } from "vitest";
import { dispatchPrintJobs } from "../controllers/printing/dispatch";
import { addAccount } from "../testing/builders";
import { overHttp } from "../testing/client";
import { emptyFolder, startCommand } from "../testing/command";
import { pdfOf } from "../testing/documents";
import { ippEvePrinter, PATIENTLY } from "../testing/ippEvePrinter";
import { Person } from "../testing/person";
import { ONE_PIXEL_PNG, printingPatron } from "../testing/printing";
import { printShop } from "../testing/printShop";
import { visit } from "../testing/serverProcess";
import { ippPrinter } from "./ippPrinter";

const pdf = await pdfOf(3);

async function shopWithPrinter(abilities: { duplex: boolean }) {
  const device = await ippEvePrinter(abilities);
  const printer = ippPrinter(device.url);
  const shop = await printShop(500, { printer });
  const tick = () => dispatchPrintJobs(shop.library);
  const statuses = () => expect.poll(() => tick().then(shop.ana.statuses), PATIENTLY);
  return { ...shop, device, printer, tick, statuses };
}

test("jobs reach the printer whole and with their options, and end when it is done", async () => {
  const { ana, device, printer, statuses, filesKept } = await shopWithPrinter({ duplex: true });
  const job = await ana.send(pdf, { fields: { copies: 2, colour: true, duplex: true } });
  await ana.send(pdf);
  await statuses().toEqual(["queued", "printing"]);
  expect(await printer.print({ ...job, id: "another", bytes: pdf })).toBe("busy");
  device.finish("well");
  await statuses().toEqual(["done", "done"]);
  expect(device.printed()).toEqual([
    { ticket: "2-two-sided-long-edge-color", bytes: pdf },
    { ticket: "1-one-sided-monochrome", bytes: pdf },
  ]);
  expect([await ana.balance(), await filesKept()]).toEqual([270, 0]);
});

test("what the printer rejects or aborts is refunded", async () => {
  const { ana, device, tick, statuses } = await shopWithPrinter({ duplex: false });
  await ana.send(pdf, { fields: { duplex: true } });
  await expect(tick()).rejects.toThrow(/rejected.*not-supported/);
  await ana.send(ONE_PIXEL_PNG);
  await expect(tick()).rejects.toThrow(/rejected.*not-supported/);
  device.finish("badly");
  await ana.send(pdf);
  await statuses().toEqual(["failed", "failed", "failed"]);
  expect(await ana.balance()).toBe(500);
});

test(
  "a server killed in the middle of a job neither loses it nor charges twice",
  { timeout: 180_000 },
  async () => {
    const device = await ippEvePrinter({ duplex: true });
    const data = emptyFolder();
    const sessions = await visit({ data }, async (library) => ({
      staff: await addAccount(library, { role: "staff" }),
      ana: await addAccount(library),
    }));
    async function start(topUp: number) {
      const server = await startCommand(["serve", "--data", data, "--printer-url", device.url]);
      const url = `${server.origin}/api`;
      const as = (who: keyof typeof sessions) => new Person(overHttp(url), sessions[who]);
      return { server, ana: await printingPatron(url, as("staff"), as("ana"), topUp) };
    }

    const before = await start(100);
    const job = await before.ana.send(pdf, { key: "first" });
    await before.ana.send(pdf);
    await expect.poll(device.printed, PATIENTLY).toHaveLength(1);
    await before.server.stop("SIGKILL");

    const { ana } = await start(0);
    expect(await ana.send(pdf, { key: "first" })).toEqual(job);
    device.finish("well");
    await expect.poll(ana.statuses, PATIENTLY).toEqual(["done", "done"]);
    expect([device.printed().length, await ana.balance()]).toEqual([2, 40]);
  },
);
