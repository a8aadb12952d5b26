import { DEFAULT_SETTINGS, type Loan } from "@library-patron/contract";
import { daysUntilDue, gainsLittle, isDueWithinAWeek, urgencyOf } from "./loanTimes";

const settings = { ...DEFAULT_SETTINGS, timeZone: "Europe/Berlin" };
const at = Date.parse;

const dueOn = (dueAt: string, refusal: Loan["renewal"]["refusal"] = null) =>
  ({ dueAt, status: "active", renewal: { left: 3, dueAt: null, refusal } }) as Loan;

const DUE = "2030-01-28T10:00:00Z";
const loan = dueOn(DUE);

it.each([
  [at("2030-01-25T10:00:00Z") - 1, "none"],
  [at("2030-01-25T10:00:00Z"), "dueSoon"],
  [at(DUE), "dueSoon"],
  [at(DUE) + 1, "overdue"],
])("a saved loan ages by the clock: at %d it is %s", (now, urgency) => {
  expect(urgencyOf(loan, now, settings)).toBe(urgency);
});

it("counts days by the library's calendar, not in 24 hours", () => {
  expect(daysUntilDue(loan, at("2030-01-27T22:59:00Z"), settings)).toBe(1);
  expect(daysUntilDue(loan, at("2030-01-27T23:00:00Z"), settings)).toBe(0);
  expect(daysUntilDue(dueOn("2030-04-01T10:00:00Z"), at("2030-03-30T12:00:00Z"), settings)).toBe(2);
});

it("questions a renewal that gains less than a day, unless it would be refused anyway", () => {
  const dayAfterBorrowing = at("2030-01-08T10:00:00Z");
  expect(gainsLittle(loan, dayAfterBorrowing - 1, settings)).toBe(true);
  expect(gainsLittle(loan, dayAfterBorrowing, settings)).toBe(false);
  expect(gainsLittle(dueOn(DUE, "renewal_limit"), dayAfterBorrowing - 1, settings)).toBe(false);
});

it("takes a week to include its last moment, and whatever is overdue", () => {
  const weekBefore = at("2030-01-21T10:00:00Z");
  const nows = [weekBefore - 1, weekBefore, at(DUE) + 1];
  expect(nows.map((now) => isDueWithinAWeek(loan, now, settings))).toEqual([false, true, true]);
});
