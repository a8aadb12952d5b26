import { expect, test } from "vitest";
import { libraryWithLoan } from "../../testing/situations";

const JSON_TYPE = "application/json";

test.each([
  ["broken JSON", "/api/loans", JSON_TYPE, "{", 400, "invalid_input"],
  ["no body", "/api/loans", JSON_TYPE, "", 400, "invalid_input"],
  ["a form", "/api/loans", "application/x-www-form-urlencoded", "a=1", 400, "invalid_input"],
  [
    "deep nesting",
    "/api/loans",
    JSON_TYPE,
    "[".repeat(100_000) + "]".repeat(100_000),
    400,
    "invalid_input",
  ],
  ["over a mebibyte", "/api/loans", JSON_TYPE, `"${"a".repeat(1 << 20)}"`, 413, "too_large"],
  ["a NUL in an id", "/api/loans/a%00/renew", JSON_TYPE, "", 400, "invalid_input"],
  ["a broken escape", "/api/loans/%zz/renew", JSON_TYPE, "", 400, "invalid_input"],
  ["an unknown id", "/api/loans/1/renew", JSON_TYPE, "", 404, "not_found"],
  ["an unknown route", "/api/nothing", JSON_TYPE, "{}", 404, "not_found"],
])("%s gets a coded refusal", async (_name, url, type, body, status, code) => {
  const { app, ana } = await libraryWithLoan();
  const headers = { authorization: `Bearer ${ana.token}`, "content-type": type };
  const response = await app.inject({ method: "POST", url, headers, body });
  expect([response.statusCode, response.json().error.code]).toEqual([status, code]);
});

test.each([JSON_TYPE, "application/x-www-form-urlencoded"])(
  "an action without a body may call it %s",
  async (type) => {
    const { app, ana, loan } = await libraryWithLoan();
    const headers = { authorization: `Bearer ${ana.token}`, "content-type": type };
    const response = await app.inject({
      method: "POST",
      url: `/api/loans/${loan.id}/renew`,
      headers,
    });
    expect(response.json()).toMatchObject({ renewCount: 1 });
  },
);
