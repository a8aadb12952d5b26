import { expect, test } from "vitest";
import { button, card, field, inspect, openApp, see, startLibrary, tab } from "./support";

test("checks 4 and 5: a fruitless search becomes a request, which staff approve", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: await library.patron(), path: "/search" });
  await page.getByRole("searchbox").fill("Zxqv Blorft");
  await page.keyboard.press("Enter");
  await see(page, "No results");
  await button(page, "Request from another library").click();
  await see(page, "No requests yet");
  expect(await field(page, "Title").inputValue()).toBe("Zxqv Blorft");

  await field(page, "ISBN (optional)").fill("978-0-306-40615-8");
  await button(page, "Submit request").click();
  await see(page, "not a valid ISBN");
  await field(page, "ISBN (optional)").fill("978-0-306-40615-7");
  await field(page, "Needed by (optional)").fill("2030-01-07");
  await button(page, "Submit request").click();
  await see(page, "Choose a date after today");
  await inspect(page, "requests-form");
  await field(page, "Needed by (optional)").fill("2030-01-08");
  await button(page, "Submit request").click();
  await see(card(page, "Zxqv Blorft"), "Submitted");

  await tab(page, "Recommend").click();
  await field(page, "Title").fill("Orlando");
  await page.getByRole("radio", { name: "E-book" }).click();
  await field(page, "Reason (optional)").fill("For our reading group");
  await inspect(page, "requests-purchase");
  await button(page, "Submit recommendation").click();
  await see(card(page, "Orlando"), "For our reading group");

  const desk = await openApp(library, { as: library.staff, path: "/staff" });
  await button(desk, "Requests for titles").click();
  await see(card(desk, "Orlando"), "E-book");
  await inspect(desk, "requests-queue");
  await button(card(desk, "Zxqv Blorft"), "Approve").click();
  await field(desk, "Note to the patron (optional)").fill("Here by Friday");
  await inspect(desk, "requests-decision");
  await button(desk.getByRole("dialog"), "Approve").click();
  await see(desk, "Decision saved");

  await page.goto(`${library.url}/notices`);
  await button(page, "Zxqv Blorft").click();
  await see(card(page, "Zxqv Blorft"), "Approved");
  await see(card(page, "Zxqv Blorft"), "Here by Friday");
  await card(page, "Zxqv Blorft").scrollIntoViewIfNeeded();
  await inspect(page, "requests-list");
});

test("a fruitless search for an ISBN fills in the ISBN, and leaves the title empty", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: await library.patron(), path: "/search" });
  await page.getByRole("searchbox").fill("9780306406157");
  await button(page, "Request from another library").click();
  expect(await field(page, "ISBN (optional)").inputValue()).toBe("9780306406157");
  expect(await field(page, "Title").inputValue()).toBe("");
});
