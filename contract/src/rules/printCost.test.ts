import { expect, test } from "vitest";
import { DEFAULT_SETTINGS } from "../topics/settings";
import { printCost } from "./printCost";

test.each([
  [3, 1, false, false, 30],
  [3, 1, true, false, 150],
  [1, 1, false, true, 10],
  [4, 1, false, true, 20],
  [3, 2, false, true, 40],
  [5, 3, true, true, 450],
])("%i pages × %i, colour %s, duplex %s cost %i cents", (pages, copies, colour, duplex, cents) => {
  expect(printCost({ pages, copies, colour, duplex }, DEFAULT_SETTINGS)).toBe(cents);
});
