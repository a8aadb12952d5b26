import { accountCalls, messageCalls, noticeCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../testing/testLibrary";

test("a message is answered once, and only its sender sees it", async () => {
  const { db, patron, staff } = await testLibrary();
  const [ana, ben] = [await patron(), await patron()];
  const params = await ana.call(messageCalls.send, {
    body: { body: `Hello,\n${"📚".repeat(99)}` },
  });
  await ana.call(messageCalls.send, { body: { body: "Another" } });
  const reply = { params, body: { reply: "Yes" } };
  expect(await ana.refusal(messageCalls.reply, reply)).toBe("forbidden");
  await staff.call(messageCalls.reply, reply);
  expect(await staff.refusal(messageCalls.reply, reply)).toBe("already_answered");

  expect((await ana.call(messageCalls.list)).results).toMatchObject([
    { reply: null },
    { reply: "Yes" },
  ]);
  expect((await ana.call(noticeCalls.list)).results).toMatchObject([
    { title: `Hello, ${"📚".repeat(73)}…` },
  ]);
  expect((await ben.call(messageCalls.list)).results).toEqual([]);
  expect((await staff.call(messageCalls.inbox)).results).toMatchObject([{ body: "Another" }]);
  const answered = await staff.call(messageCalls.inbox, { query: { folder: "answered" } });
  expect(answered.results).toMatchObject([{ id: params.id, patron: { id: ana.id } }]);

  await ana.call(accountCalls.remove);
  expect(await db.selectFrom("messages").selectAll().execute()).toEqual([]);
});

test("one patron's flood of messages is stopped without stopping another's", async () => {
  const { patron } = await testLibrary({ rateLimits: true });
  const [ana, ben, hello] = [await patron(), await patron(), { body: { body: "Hello" } }];
  for (let sent = 0; sent < 20; sent++) await ana.call(messageCalls.send, hello);
  expect(await ana.refusal(messageCalls.send, hello)).toBe("rate_limited");
  await ben.call(messageCalls.send, hello);
});
