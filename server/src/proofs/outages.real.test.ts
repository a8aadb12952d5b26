import { execFileSync } from "node:child_process";
import { checkInCalls, healthCalls, loanCalls, REFUSALS } from "@library-patron/contract";
import { expect, test } from "vitest";
import type { Reply } from "../testing/client";
import { brokenInvariants } from "../testing/invariants";
import { ownPostgres } from "../testing/ownPostgres";
import { IN_LIBRARY } from "../testing/person";
import { scratchLocation, serverProcess, visit } from "../testing/serverProcess";
import { stock } from "../testing/stock";

const UNAVAILABLE = {
  status: 503,
  body: { error: { code: "storage_unavailable", message: REFUSALS.storage_unavailable[1] } },
};

test("when the disk takes no more, actions are refused whole, reads go on, and room ends it", async () => {
  const location = await scratchLocation("sqlite");
  const { transport, pid, log } = await serverProcess(location);
  const { patrons, titles } = await stock(location, transport, {
    patrons: 1,
    copiesOfEachTitle: [2],
  });
  const [patron, [first, barcode]] = [patrons[0]!, titles[0]!.barcodes];
  const loan = await patron.borrow(first!);
  const limitFiles = (size: string) =>
    execFileSync("prlimit", [`--pid=${pid}`, `--fsize=${size}:`]);
  const borrow = () =>
    patron.send(loanCalls.borrow, { key: "once", body: { barcode: barcode!, ...IN_LIBRARY } });

  limitFiles("0");
  expect(await borrow()).toEqual(UNAVAILABLE);
  expect(await patron.send(loanCalls.renew, { params: loan })).toEqual(UNAVAILABLE);
  expect(await patron.loans()).toMatchObject([{ id: loan.id, renewCount: 0 }]);
  await expect.poll(log, { timeout: 30_000 }).toContain("SQLITE_IOERR");

  limitFiles("unlimited");
  expect(await borrow()).toMatchObject({ status: 200 });
  expect(await patron.loans()).toHaveLength(2);
  expect(await visit(location, ({ store }) => brokenInvariants(store))).toEqual([]);
});

test.each(["fast", "immediate"] as const)(
  "stopping PostgreSQL under load (%s) gives 503s, and its return ends them",
  async (mode) => {
    const postgres = await ownPostgres();
    const { transport } = await serverProcess(postgres);
    const wanted = { patrons: 8, copiesOfEachTitle: [9] };
    const { staff, patrons, titles } = await stock(postgres, transport, wanted);
    const { barcodes } = titles[0]!;
    const loan = await staff.borrow(barcodes.pop()!);

    const untilFailure = patrons.map(async (patron, index) => {
      const body = { barcode: barcodes[index]!, ...IN_LIBRARY };
      let reply: Reply;
      do {
        reply = await patron.send(loanCalls.borrow, { body });
        if (reply.status === 200) reply = await staff.send(checkInCalls.checkIn, { body });
      } while (reply.status === 200);
      return reply;
    });
    await postgres.stop(mode);
    expect(await Promise.all(untilFailure)).toEqual(patrons.map(() => UNAVAILABLE));
    expect(await staff.send(healthCalls.read)).toEqual(UNAVAILABLE);
    expect(await staff.send(loanCalls.renew, { params: loan })).toEqual(UNAVAILABLE);

    await postgres.start();
    expect(await staff.renew(loan)).toMatchObject({ renewCount: 1 });
    expect(await visit(postgres, ({ store }) => brokenInvariants(store))).toEqual([]);
  },
);
