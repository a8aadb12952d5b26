import { eResourceCalls, guideCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../testing/testLibrary";

const url = "https://example.org/";

test("staff keep two separate lists, which patrons read in alphabetical order", async () => {
  const { patron, staff } = await testLibrary();
  const ana = await patron();
  const params = await staff.call(eResourceCalls.add, { body: { name: "Zoology", url } });
  await staff.call(eResourceCalls.add, { body: { name: "arXiv", url, subjects: ["Physics"] } });
  const guide = await staff.call(guideCalls.add, { body: { title: "Citing", url } });
  await staff.call(eResourceCalls.change, { params, body: { name: "Ökonomie", url } });

  expect((await ana.call(eResourceCalls.list)).results).toMatchObject([
    { name: "arXiv", subjects: ["Physics"] },
    { name: "Ökonomie", subjects: [] },
  ]);
  expect((await ana.call(guideCalls.list)).results).toEqual([
    { id: guide.id, title: "Citing", url },
  ]);
  expect(await ana.refusal(guideCalls.remove, { params: guide })).toBe("forbidden");
  expect(await staff.refusal(guideCalls.remove, { params })).toBe("not_found");
  await staff.call(guideCalls.remove, { params: guide });
  expect((await ana.call(guideCalls.list)).results).toEqual([]);
});

test("only web addresses are taken", async () => {
  const { staff } = await testLibrary();
  for (const url of [
    "javascript:void(0)",
    "file:///guide.pdf",
    "ftp://example.org",
    "example.org",
  ]) {
    expect(await staff.refusal(guideCalls.add, { body: { title: "Guide", url } })).toBe(
      "invalid_input",
    );
  }
});
