import { createLatch, OUT_OF_VIEW_MS } from "./latch";

function reportsOf(reads: [code: string, at: number, listening?: boolean][]) {
  const latch = createLatch();
  return reads.flatMap(([code, at, listening = true]) =>
    latch(code, at, listening) ? [`${code}@${at}`] : [],
  );
}

it("reports a code once, however long it stays in view", () => {
  const reads = Array.from({ length: 50 }, (_, i): [string, number] => ["A", i * 500]);
  expect(reportsOf(reads)).toEqual(["A@500"]);
});

it("ignores a partial value that is read once", () => {
  expect(
    reportsOf([
      ["3999", 0],
      ["39999001", 50],
      ["39999001", 100],
    ]),
  ).toEqual(["39999001@100"]);
});

it("reports a code again only after it has left the picture", () => {
  const after = (gap: number) =>
    reportsOf([
      ["A", 0],
      ["A", 1],
      ["A", 1 + gap],
      ["A", 2 + gap],
    ]);
  expect(after(OUT_OF_VIEW_MS)).toHaveLength(1);
  expect(after(OUT_OF_VIEW_MS + 1)).toHaveLength(2);
});

it("after a pause, reports the next code but not the last", () => {
  expect(
    reportsOf([
      ["A", 0],
      ["A", 1],
      ["A", 2000, false],
      ["B", 3000, false],
      ["B", 3500, false],
      ["A", 4000],
      ["B", 4001],
    ]),
  ).toEqual(["A@1", "B@4001"]);
});
