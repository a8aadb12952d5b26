import { expect, it } from "vitest";
import { cleanIsbn, toIsbn13 } from "./isbn";

it.each([
  ["0-306-40615-2", "0306406152"],
  ["ISBN-13: 978 0 306 40615 7", "9780306406157"],
  ["isbn 080442957x", "080442957X"],
  ["978‐0‐306‐40615‐7", "9780306406157"],
  ["979-10-90636-07-1", "9791090636071"],
])("reads %s", (typed, isbn) => expect(cleanIsbn(typed)).toBe(isbn));

it.each(["", "0306406153", "9780306406158", "306406152", "X306406152", "4006381333931"])(
  "refuses %j",
  (typed) => expect(cleanIsbn(typed)).toBeUndefined(),
);

it("gives an ISBN-10 and its ISBN-13 the same form", () => {
  expect(toIsbn13("080442957X")).toBe("9780804429573");
  expect(toIsbn13("978-0-8044-2957-3")).toBe("9780804429573");
});
