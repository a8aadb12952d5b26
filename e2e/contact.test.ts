import { expect, test } from "vitest";
import { button, field, inspect, openApp, see, startLibrary, tab } from "./support";

test("staff publish their hours, and answer a patron's message", async () => {
  const library = await startLibrary();
  const desk = await openApp(library, { as: library.staff, path: "/staff/contact" });
  await field(desk, "Opening hours").fill("Weekdays 08:00–22:00\nWeekends 10:00–18:00");
  await field(desk, "Phone").fill("+49 30 23125 000");
  await field(desk, "E-mail").fill("desk@example.org");
  await inspect(desk, "contact-settings");
  await button(desk, "Save").click();
  await see(desk, "Saved");

  const page = await openApp(library, { as: await library.patron(), path: "/contact" });
  await see(page, "Weekends 10:00–18:00");
  await see(page.getByRole("link", { name: "Call the library" }), "+49 30 23125 000");
  await see(page, "No messages yet");
  await inspect(page, "contact");
  await field(page, "Your message").fill("Is there a scanner for <b>large</b> maps?");
  await button(page, "Send").click();
  await see(page, "Awaiting a reply");

  await desk.goto(`${library.url}/staff/messages`);
  await see(desk, "<b>large</b>");
  await inspect(desk, "contact-inbox");
  await button(desk, "Reply").click();
  await field(desk, "Your reply").fill("Yes, on the second floor.");
  await button(desk.getByRole("dialog"), "Close").click();
  await button(desk, "Reply").click();
  expect(await field(desk, "Your reply").inputValue()).toBe("Yes, on the second floor.");
  await inspect(desk, "contact-reply");
  await button(desk, "Send reply").click();
  await see(desk, "No message is waiting");
  await tab(desk, "Answered").click();
  await see(desk, "second floor");

  await page.reload();
  await page.getByText("Yes, on the second floor.").scrollIntoViewIfNeeded();
  await inspect(page, "contact-answered");
});
