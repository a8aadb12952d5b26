import {
  accountCalls,
  noticeCalls,
  requestCalls,
  type DecisionStatus,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../testing/testLibrary";

const asking = (fields: object = {}) => ({
  body: { kind: "interlibrary" as const, title: "Orlando", ...fields },
});
const deciding = (params: { id: string }, status: DecisionStatus, staffNote?: string) => ({
  params,
  body: { status, staffNote },
});

test("a request is approved with a note, then fulfilled, and only its owner is told", async () => {
  const { patron, staff } = await testLibrary();
  const [ana, ben] = [await patron(), await patron()];
  const request = await ana.call(requestCalls.submit, asking({ author: " ", neededBy: "" }));
  expect(request).toMatchObject({ status: "submitted", author: null, neededBy: null });
  expect((await staff.call(requestCalls.queue)).results).toMatchObject([
    { patron: { id: ana.id } },
  ]);
  expect(await ana.refusal(requestCalls.decide, deciding(request, "approved"))).toBe("forbidden");
  expect(await staff.refusal(requestCalls.decide, deciding(request, "fulfilled"))).toBe(
    "request_decided",
  );

  await staff.call(requestCalls.decide, deciding(request, "approved", "On its way"));
  await staff.call(requestCalls.decide, deciding(request, "fulfilled"));
  expect((await ana.call(requestCalls.list)).results).toMatchObject([
    { status: "fulfilled", staffNote: "On its way" },
  ]);
  expect((await ana.call(noticeCalls.list)).results).toMatchObject([
    { kind: "request_decided", title: "Orlando" },
  ]);
  expect((await ben.call(requestCalls.list)).results).toEqual([]);
  expect(await staff.refusal(requestCalls.decide, deciding(request, "rejected"))).toBe(
    "request_decided",
  );
});

test("title, ISBN and date are checked, with today in the library's zone", async () => {
  const { patron } = await testLibrary({
    now: "2030-01-07T23:30:00Z",
    settings: { timeZone: "Europe/Berlin" },
  });
  const ana = await patron();
  for (const fields of [
    { title: "  " },
    { title: "x".repeat(301) },
    { isbn: "978-0-306-40615-8" },
    { neededBy: "2030-01-08" },
    { neededBy: "2030-02-30" },
  ]) {
    const { details } = await ana.error(requestCalls.submit, asking(fields));
    expect(Object.keys(details?.fields ?? {})).toEqual(Object.keys(fields));
  }
  const fields = { title: "x".repeat(300), isbn: "ISBN 0-8044-2957-x", neededBy: "2030-01-09" };
  expect(await ana.call(requestCalls.submit, asking(fields))).toMatchObject({
    ...fields,
    isbn: "080442957X",
  });
});

test("ten requests may be open, approved ones included", async () => {
  const { patron, staff } = await testLibrary();
  const ana = await patron();
  const first = await ana.call(requestCalls.submit, asking({ kind: "purchase" }));
  await staff.call(requestCalls.decide, deciding(first, "approved"));
  const replies = await Promise.all(
    Array.from({ length: 11 }, () => ana.send(requestCalls.submit, asking())),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(9);
  expect(await ana.refusal(requestCalls.submit, asking())).toBe("request_limit");
  await staff.call(requestCalls.decide, deciding(first, "rejected"));
  await ana.call(requestCalls.submit, asking());

  await ana.call(accountCalls.remove);
  expect((await staff.call(requestCalls.queue)).results).toEqual([]);
});
