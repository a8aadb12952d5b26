import { expect, test, vi } from "vitest";
import { testLibrary } from "../testing/testLibrary";
import { prebuilt } from "./prebuilt";
import type { Db } from "./store";

test("a query is written once for each shape of its values, and runs with each call's own", async () => {
  const { db } = await testLibrary();
  await db
    .insertInto("failedSignIns")
    .values(["a", "b"].map((emailHash) => ({ emailHash, count: 0, lastAt: 0 })))
    .execute();
  const build = vi.fn((on: Db, emailHash: string, change: { count?: number; lastAt?: number }) =>
    on.updateTable("failedSignIns").set(change).where("emailHash", "=", emailHash).returningAll(),
  );
  const update = prebuilt(build);

  expect(await update(db, "a", { count: 1 })).toEqual([{ emailHash: "a", count: 1, lastAt: 0 }]);
  expect(await update(db, "b", { count: 2 })).toEqual([{ emailHash: "b", count: 2, lastAt: 0 }]);
  expect(build).toHaveBeenCalledOnce();
  expect(await update(db, "a", { lastAt: 3 })).toEqual([{ emailHash: "a", count: 1, lastAt: 3 }]);
});
