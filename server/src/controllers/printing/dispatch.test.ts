import { printCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { ONE_PIXEL_PNG as PNG, ScriptedPrinter } from "../../testing/printing";
import { printShop } from "../../testing/printShop";
import {
  dispatchPrintJobs,
  expirePrintJobs,
  JOB_LIFETIME,
  MAX_ATTEMPTS,
  SENDING_LEASE,
} from "./dispatch";

async function withOneJob(behaviour: ScriptedPrinter["behaviour"] = "accept") {
  const printer = Object.assign(new ScriptedPrinter(), { behaviour });
  const shop = await printShop(100, { printer });
  const job = await shop.ana.send(PNG, { fields: { copies: 2, duplex: true } });
  return {
    ...shop,
    printer,
    job,
    tick: () => dispatchPrintJobs(shop.library),
    state: async () => [...(await shop.ana.statuses()), await shop.ana.balance()],
  };
}

test("two processes send a job once, and it follows the printer to its end", async () => {
  const { printer, job, tick, state, filesKept } = await withOneJob();
  await Promise.all([tick(), tick()]);
  expect(printer.printed).toMatchObject([{ id: job.id, bytes: PNG, copies: 2, duplex: true }]);
  expect(await state()).toEqual(["printing", 80]);
  printer.states.set(job.id, "done");
  await tick();
  expect([...(await state()), await filesKept()]).toEqual(["done", 80, 0]);
});

test("a job that the printer aborts is refunded once", async () => {
  const { printer, job, tick, state } = await withOneJob();
  await tick();
  printer.states.set(job.id, "failed");
  await Promise.all([tick(), tick(), tick()]);
  expect(await state()).toEqual(["failed", 100]);
});

test("a job that the printer rejects is refunded, and the reason is reported", async () => {
  const { tick, state } = await withOneJob("reject");
  await expect(tick()).rejects.toThrow("no toner of that colour");
  expect(await state()).toEqual(["failed", 100]);
});

test.each(["busy", "offline"] as const)("a job waits while the printer is %s", async (how) => {
  const { printer, tick, state } = await withOneJob(how);
  for (let i = 0; i <= MAX_ATTEMPTS; i++) await tick().catch(() => {});
  expect(await state()).toEqual(["queued", 80]);
  printer.behaviour = "accept";
  await tick();
  expect(await state()).toEqual(["printing", 80]);
});

test("the next job waits for an active one, but not for a held one", async () => {
  const { ana, printer, job, tick, state } = await withOneJob();
  await ana.send(PNG);
  await tick();
  await tick();
  expect(await state()).toEqual(["queued", "printing", 70]);
  printer.states.set(job.id, "held");
  await tick();
  expect(await state()).toEqual(["printing", "printing", 70]);
});

test("a job whose acceptance was lost is found again, not printed twice", async () => {
  const { printer, job, tick, state, advance } = await withOneJob("lose-reply");
  await expect(tick()).rejects.toThrow();
  advance(SENDING_LEASE + 1);
  await tick();
  printer.states.set(job.id, "done");
  await tick();
  expect([...(await state()), printer.printed.length]).toEqual(["done", 80, 1]);
});

test("a job that never arrived is sent again once its lease is over", async () => {
  const { printer, tick, state, advance } = await withOneJob("lose-job");
  await expect(tick()).rejects.toThrow();
  printer.behaviour = "accept";
  advance(SENDING_LEASE);
  await tick();
  expect(printer.printed).toEqual([]);
  advance(1);
  await tick();
  expect([...(await state()), printer.printed.length]).toEqual(["printing", 80, 1]);
});

test("a job that keeps getting lost is refunded", async () => {
  const { tick, state, advance } = await withOneJob("lose-job");
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    await expect(tick()).rejects.toThrow();
    advance(SENDING_LEASE + 1);
  }
  await tick();
  expect(await state()).toEqual(["failed", 100]);
});

test("a job that the printer forgets is left to staff, and refunded after a week", async () => {
  const { library, staff, printer, tick, state, advance, filesKept } = await withOneJob();
  await tick();
  printer.states.clear();
  advance(JOB_LIFETIME);
  await tick();
  await expirePrintJobs(library);
  expect((await staff.call(printCalls.queue)).results).toMatchObject([{ untracked: true }]);
  advance(1);
  await expirePrintJobs(library);
  expect([...(await state()), await filesKept(), printer.printed.length]).toEqual([
    "failed",
    100,
    0,
    1,
  ]);
});

test("a job that staff took is not sent", async () => {
  const { staff, printer, job, tick } = await withOneJob();
  await staff.call(printCalls.setStatus, { params: job, body: { status: "printing" } });
  await tick();
  expect(printer.printed).toEqual([]);
});
