import { expect, test, vi } from "vitest";
import { testLibrary } from "../testing/testLibrary";
import { REMIND_AFTER, startJobs } from "./scheduler";

test("a lasting failure is reported once, and again when it changes, returns or grows old", async () => {
  const { library, advance } = await testLibrary();
  const runs: [laterBy: number, failure?: string][] = [
    [0, "off"],
    [REMIND_AFTER - 1, "off"],
    [1, "off"],
    [0, "jammed"],
    [0, "jammed"],
    [0],
    [0, "jammed"],
  ];
  const reports: string[] = [];
  let run = 0;
  const stop = startJobs(library, (error) => reports.push(`${run}: ${String(error)}`), [
    {
      name: "print",
      everyMs: 1,
      async run() {
        const [laterBy, failure] = runs[run++] ?? [0];
        advance(laterBy);
        if (failure) throw new Error(failure);
      },
    },
  ]);
  await vi.waitUntil(() => run > runs.length, { timeout: 30_000 });
  await stop();
  expect(reports).toEqual([
    "1: Error: off",
    "3: Error: off",
    "4: Error: jammed",
    "7: Error: jammed",
  ]);
});
