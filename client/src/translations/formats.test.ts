import { createFormats } from "./formats";

const formatsIn = (timeZone: string, language = "en") =>
  createFormats({ language, timeZone, currency: "EUR", thisYear: "2027" });
const berlin = formatsIn("Europe/Berlin");

it("writes an instant on the library's wall clock", () => {
  expect(berlin.dateTime("2027-03-31T22:30:00Z")).toBe("Thu 1 Apr, 00:30");
  expect(berlin.isoDate("2027-03-31T22:30:00Z")).toBe("2027-04-01");
});

it("names the year only when it is another", () => {
  expect(berlin.day("2026-12-31T22:59:00Z")).toBe("Thu 31 Dec 2026");
  expect(berlin.day("2026-12-31T23:00:00Z")).not.toMatch(/202\d/);
});

it("never moves a calendar date", () => {
  expect(formatsIn("Pacific/Honolulu").date("2027-01-27")).toBe("27 Jan 2027");
  expect(formatsIn("Pacific/Kiritimati").date("2027-01-27")).toBe("27 Jan 2027");
});

it("turns wall time into an instant on both sides of a clock change", () => {
  expect(berlin.instant("2027-03-27", "10:00")).toBe("2027-03-27T09:00:00.000Z");
  expect(berlin.instant("2027-03-28", "10:00")).toBe("2027-03-28T08:00:00.000Z");
});

it("repeats the day in a span only across midnight", () => {
  expect(berlin.span("2027-01-27T09:00:00Z", "2027-01-27T10:30:00Z")).toMatch(
    /27 Jan, 10:00–11:30$/,
  );
  expect(berlin.span("2027-01-27T22:00:00Z", "2027-01-27T23:30:00Z")).toMatch(/28 Jan, 00:30$/);
});

it("keeps a German day and its month on one line", () => {
  expect(formatsIn("UTC", "de").day("2027-01-08")).toBe("Fr., 8.\u00a0Jan.");
});

it("writes money in the user's language", () => {
  expect(berlin.money(123_450)).toBe("€1,234.50");
  expect(formatsIn("UTC", "de").money(70)).toMatch(/^0,70\s€$/);
});
