import { consultationCalls, eventCalls, patronCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { button, card, field, gone, inspect, openApp, see, startLibrary } from "./support";

test("the second patron for one seat is waitlisted, and gets it when the first cancels", async () => {
  const library = await startLibrary({ settings: { timeZone: "Europe/Berlin" } });
  const desk = await openApp(library, { as: library.staff, path: "/staff/events" });
  await button(desk, "Add an event").click();
  const typed = {
    Title: "Rare books tour",
    Description: "A visit to the strongroom.",
    Location: "Help desk",
    Seats: "1",
    Date: "2030-01-09",
    Start: "15:00",
    End: "16:00",
  };
  for (const [label, value] of Object.entries(typed)) await field(desk, label).fill(value);
  await button(desk, "Save").click();
  await button(desk, /Rare books tour/).waitFor();
  expect((await library.staff.call(eventCalls.list)).results).toMatchObject([
    { start: "2030-01-09T14:00:00.000Z" },
  ]);

  const first = await openApp(library, { as: await library.patron(), path: "/events" });
  await see(first, "Rare books tour");
  await inspect(first, "events");
  await button(first, /Rare books tour/).click();
  await button(first, /^Register$/).click();
  await see(first, "Registered");

  const second = await openApp(library, { as: await library.patron(), path: "/events" });
  await button(second, /Rare books tour/).click();
  await button(second, "Join waitlist").click();
  await see(second, "Waitlisted, number 1");
  await inspect(second, "event");

  await button(desk, /Rare books tour/).click();
  await see(desk, "1 registered, 1 waiting");
  await inspect(desk, "event-editor");
  await button(desk, "Who is coming").click();
  await see(desk, "reader2@example.org");
  await inspect(desk, "event-guests");

  await button(first, "Cancel registration").click();
  await button(first.getByRole("dialog"), "Cancel registration").click();
  await button(first, "Join waitlist").waitFor();
  await second.goto(library.url);
  await see(second, "Registered");
  await button(second, /Rare books tour/).click();
  await button(second, "Cancel registration").waitFor();
});

test("a consultation is offered, booked from the week calendar and cancelled", async () => {
  const library = await startLibrary();
  const desk = await openApp(library, { as: library.staff, path: "/staff/slots" });
  await button(desk, "Offer a slot").click();
  const typed = { Topic: "Citing / referencing", Date: "2030-01-08", Start: "14:00", End: "14:30" };
  for (const [label, value] of Object.entries(typed)) await field(desk, label).fill(value);
  await inspect(desk, "slot-editor");
  await button(desk, "Save").click();
  await see(desk, "Saved");
  await library.staff.call(consultationCalls.offer, {
    body: { topic: typed.Topic, start: "2030-01-14T15:00:00Z", end: "2030-01-14T16:00:00Z" },
  });

  const page = await openApp(library, { as: await library.patron(), path: "/consultations" });
  await button(page, typed.Topic).click();
  await button(page, /14:00–14:30, Free/).waitFor();
  await inspect(page, "consult-week");
  await button(page, /14:00–14:30, Free/).click();
  await field(page, "Notes").fill("Footnotes in my thesis");
  await inspect(page, "consult-confirm");
  await button(page, "Confirm").click();
  await see(page, "You can cancel until Tue 8 Jan, 12:00");
  await inspect(page, "consultations");

  await desk.goto(`${library.url}/staff/slots`);
  await see(desk, "Footnotes in my thesis");
  await inspect(desk, "slots");

  await page.goto(library.url);
  await see(page, "Coming up");
  await inspect(page, "home-bookings");
  await button(page, "Cancel consultation").click();
  await button(page.getByRole("dialog"), "Cancel consultation").click();
  await gone(page, "Coming up");
  const { results } = await library.staff.call(consultationCalls.schedule);
  expect(results.map(({ status }) => status)).toEqual(["open", "open"]);
});

test("of two advisers who offer a topic at one time, the patron chooses one", async () => {
  const library = await startLibrary();
  const colleague = await library.patron({ name: "Mira Chen" });
  await library.staff.call(patronCalls.changeStanding, {
    params: { id: colleague.id },
    body: { role: "staff" },
  });
  const body = { topic: "Citing", start: "2030-01-08T14:00:00Z", end: "2030-01-08T15:00:00Z" };
  for (const adviser of [library.staff, colleague])
    await adviser.call(consultationCalls.offer, { body });

  const page = await openApp(library, {
    as: await library.patron(),
    path: "/consultations/Citing",
  });
  await button(page, /14:00–15:00, Free/).click();
  await page.getByRole("radio", { name: "Sam Okafor" }).waitFor();
  await page.getByRole("radio", { name: "Mira Chen" }).click();
  await inspect(page, "consult-advisers");
  await button(page, "Confirm").click();
  await see(card(page, "Citing"), "Mira Chen");
});
