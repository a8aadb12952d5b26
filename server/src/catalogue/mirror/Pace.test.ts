import { dirname } from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";
import { systemClock } from "../../config/clock";
import { openStore } from "../../models/openStore";
import { addTitle } from "../../testing/builders";
import { fileWith } from "../testing/files";
import { Pace } from "./Pace";

it("takes small portions while another connection writes, and large ones when idle", async () => {
  const data = dirname(fileWith(""));
  const open = async () => {
    const store = await openStore({ data });
    onTestFinished(() => store.close());
    return { store, clock: systemClock };
  };
  const [importer, server] = [await open(), await open()];
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const pace = new Pace(importer);
  async function sizesAfter(ms: number) {
    vi.advanceTimersByTime(ms);
    const sizes: number[] = [];
    const records = Array.from({ length: 300 }, () => ({ copies: ["one"] }));
    for await (const portion of pace.portions(records)) sizes.push(portion.length);
    return sizes;
  }

  expect(await sizesAfter(1000)).toEqual([300]);
  await addTitle(server);
  expect(await sizesAfter(0)).toEqual([125, 125, 50]);
  expect(await sizesAfter(31_000)).toEqual([300]);
});
