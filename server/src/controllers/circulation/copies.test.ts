import { itemCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../../testing/testLibrary";

const LABELS = [
  "CODE39",
  "00123",
  "31234000111",
  "A555666B",
  "x9",
  "X9",
  "9780306406157",
  "QA/76#1",
];

test.each([
  ["  00123\n", "00123"],
  ["code39", "CODE39"],
  ["*CODE39*", "CODE39"],
  ["CODE39W", "CODE39"],
  ["*CODE39W*", "CODE39"],
  ["3 1234 000 111", "31234000111"],
  ["A31234000111B", "31234000111"],
  ["555666", "A555666B"],
  ["x9", "x9"],
  ["X9", "X9"],
  ["qa/76#1", "QA/76#1"],
  ["9780306406157", "9780306406157"],
  ["123", "unknown_barcode"],
  ["CODE39X", "unknown_barcode"],
  ["x 9", "unknown_barcode"],
  ["978-0-14-143951-8", "barcode_is_isbn"],
  ["0141439513", "barcode_is_isbn"],
])("the scan %j gives %s", async (barcode, expected) => {
  const { staff, title } = await testLibrary();
  await title({ copies: LABELS.map((label) => ({ barcode: label })) });
  const { body } = await staff.send(itemCalls.readCopy, { params: { barcode } });
  expect(body).toMatchObject(
    LABELS.includes(expected) ? { barcode: expected } : { error: { code: expected } },
  );
});
