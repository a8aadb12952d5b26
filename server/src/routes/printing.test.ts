import {
  accountCalls,
  activityCalls,
  MAX_OPEN_PRINT_JOBS,
  MAX_PRINT_BYTES,
  printCalls,
  settingsCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { pdfOf } from "../testing/documents";
import { ONE_PIXEL_PNG as PNG } from "../testing/printing";
import { printShop } from "../testing/printShop";

const pdf = await pdfOf(3);

test("a job over the balance is refused, and one within it is paid at once", async () => {
  const { ana } = await printShop(100);
  const colour = await ana.send(pdf, { fields: { copies: 1, colour: true, duplex: false } });
  expect(colour.error?.code).toBe("insufficient_balance");
  expect(await ana.send(pdf, { name: "Übung 3.pdf" })).toMatchObject({
    fileName: "Übung 3.pdf",
    pages: 3,
    costCents: 30,
    status: "queued",
  });
  expect(await ana.balance()).toBe(70);
  expect(await ana.send(PNG, { fields: { copies: 7 } })).toMatchObject({ costCents: 70 });
  expect(await ana.balance()).toBe(0);
});

test("counting pages keeps and costs nothing, and a changed price is not charged", async () => {
  const { ana, staff, filesKept } = await printShop(100);
  expect(await ana.send(pdf, { path: printCalls.count.path })).toEqual({ pages: 3 });
  await staff.call(settingsCalls.change, { body: { printCentsMono: 20 } });
  const answer = await ana.send(pdf, { fields: { expectedCents: 30 } });
  expect(answer.error?.code).toBe("price_changed");
  expect([await ana.balance(), await filesKept()]).toEqual([100, 0]);
});

test("ten jobs sent at once cannot overdraw a balance", async () => {
  const { ana } = await printShop(100);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => ana.send(PNG, { fields: { copies: 3 } })),
  );
  expect(answers.map(({ error }) => error?.code ?? "queued").sort()).toEqual([
    ...Array(7).fill("insufficient_balance"),
    ...Array(3).fill("queued"),
  ]);
  expect(await ana.balance()).toBe(10);
});

test("a repeated upload is charged once, and its key fits no other file", async () => {
  const { ana } = await printShop(100);
  const [first, second] = await Promise.all([1, 2].map(() => ana.send(PNG, { key: "k" })));
  expect(second).toEqual(first);
  expect((await ana.send(pdf, { key: "k" })).error?.code).toBe("key_reused");
  expect(await ana.balance()).toBe(90);
});

test("bad files and fields are refused and cost nothing", async () => {
  const { ana, filesKept } = await printShop(1000);
  const codeOf = async (...sending: Parameters<typeof ana.send>) =>
    (await ana.send(...sending)).error?.code;
  expect(await codeOf(Buffer.from("Only named like a PDF"))).toBe("unprintable_type");
  expect(await codeOf(Buffer.alloc(0))).toBe("unprintable_type");
  expect(await codeOf(pdf.subarray(0, 300))).toBe("file_unreadable");
  expect(await codeOf(PNG.subarray(0, 50))).toBe("file_unreadable");
  for (const copies of ["0", "-1", "1.5", "100", "", "two"]) {
    expect(await codeOf(PNG, { fields: { copies } })).toBe("invalid_input");
  }
  expect(await codeOf(PNG, { fields: { colour: "perhaps" } })).toBe("invalid_input");
  expect(await ana.person.refusal(printCalls.send)).toBe("invalid_input");
  expect([await ana.balance(), await filesKept()]).toEqual([1000, 0]);
});

test("a form that breaks off or has no file is invalid input", async () => {
  const { ana, url } = await printShop(100);
  const headers = {
    authorization: `Bearer ${ana.person.token}`,
    "content-type": "multipart/form-data; boundary=b",
  };
  const part = (names: string) => `--b\r\nContent-Disposition: form-data; ${names}\r\n\r\n1`;
  for (const body of [
    "junk",
    `${part('name="copies"')}\r\n--b--\r\n`,
    part('name="file"; filename="a"'),
  ]) {
    expect((await fetch(`${url}/print-jobs`, { method: "POST", headers, body })).status).toBe(400);
  }
});

test("20 MB is taken, and more is refused whether or not its length is declared", async () => {
  const { ana, url } = await printShop(100);
  const padded = (size: number) => Buffer.concat([PNG], size);
  expect(await ana.send(padded(MAX_PRINT_BYTES))).toMatchObject({ status: "queued" });
  expect((await ana.send(padded(MAX_PRINT_BYTES + 1))).error?.code).toBe("too_large");
  expect((await ana.send(padded(21 * 2 ** 20))).error?.code).toBe("too_large");

  const form = new FormData();
  form.append("file", new Blob([padded(21 * 2 ** 20)]), "scan.png");
  const encoded = new Response(form);
  const chunked = await fetch(`${url}/print-jobs`, {
    method: "POST",
    headers: {
      ...Object.fromEntries(encoded.headers),
      authorization: `Bearer ${ana.person.token}`,
    },
    body: encoded.body,
    duplex: "half",
  });
  expect(chunked.status).toBe(413);
  expect(await ana.balance()).toBe(90);
});

test("cancelling and failing at once refund once, and delete the file", async () => {
  const { ana, staff, patron, filesKept } = await printShop(100);
  const params = await ana.send(PNG);
  expect(await (await patron()).refusal(printCalls.cancel, { params })).toBe("not_found");
  const replies = await Promise.all([
    ana.person.send(printCalls.cancel, { params }),
    ana.person.send(printCalls.cancel, { params }),
    staff.send(printCalls.setStatus, { params, body: { status: "failed" } }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect([await ana.balance(), await filesKept()]).toEqual([100, 0]);
});

test("without a printer, staff take a job, open its file and mark it done", async () => {
  const { ana, staff, url } = await printShop(100);
  const params = await ana.send(pdf);
  const fileAs = ({ token }: { token?: string }) =>
    fetch(`${url}/print-jobs/${params.id}/file`, { headers: { authorization: `Bearer ${token}` } });
  expect(await staff.call(printCalls.queue)).toMatchObject({
    automatic: false,
    results: [{ id: params.id, patron: { id: ana.person.id } }],
  });

  await staff.call(printCalls.setStatus, { params, body: { status: "printing" } });
  expect(await ana.person.refusal(printCalls.cancel, { params })).toBe("print_job_started");
  expect((await fileAs(ana.person)).status).toBe(403);
  expect(Buffer.from(await (await fileAs(staff)).arrayBuffer())).toEqual(pdf);

  await staff.call(printCalls.setStatus, { params, body: { status: "done" } });
  expect((await fileAs(staff)).status).toBe(404);
  expect((await staff.call(printCalls.queue)).results).toEqual([]);
  expect([await ana.statuses(), await ana.balance()]).toEqual([["done"], 70]);
});

test("free printing still has a limit, and deleting the account deletes its files", async () => {
  const { ana, filesKept } = await printShop(0, { settings: { printCentsMono: 0 } });
  for (let sent = 0; sent < MAX_OPEN_PRINT_JOBS; sent++) await ana.send(PNG);
  expect((await ana.send(PNG)).error?.code).toBe("print_job_limit");
  expect(await filesKept()).toBe(MAX_OPEN_PRINT_JOBS);
  await ana.person.call(accountCalls.remove);
  expect(await filesKept()).toBe(0);
});

test("only staff top up, by whole cents, and it is recorded", async () => {
  const { ana, staff } = await printShop(250);
  const of = (cents: number) => ({ params: { id: ana.person.id }, body: { cents } });
  expect(await ana.person.refusal(printCalls.topUp, of(1))).toBe("forbidden");
  for (const cents of [0, 1.5, 100_001, -100_001]) {
    expect(await staff.refusal(printCalls.topUp, of(cents))).toBe("invalid_input");
  }
  const [latest] = (await staff.call(activityCalls.list)).results;
  expect(latest).toMatchObject({ action: "topped_up", note: "2.50 EUR" });
});

test("staff can take a mistaken top-up off again, but no more than is left", async () => {
  const { ana, staff } = await printShop(5000);
  const of = (cents: number) => ({ params: { id: ana.person.id }, body: { cents } });
  expect(await staff.refusal(printCalls.topUp, of(-5001))).toBe("insufficient_balance");
  expect(await staff.call(printCalls.topUp, of(-4500))).toMatchObject({ printBalance: 500 });
  const [latest] = (await staff.call(activityCalls.list)).results;
  expect(latest).toMatchObject({ action: "top_up_corrected", note: "45.00 EUR" });
});
