import { expect, test } from "vitest";
import { button, card, inspect, openApp, see, startDemo, tab, field } from "./support";
import { BLANK_CAMERA } from "./support/camera";

const LISBON = { latitude: 38.72, longitude: -9.14 };
const OSLO = { latitude: 59.91, longitude: 10.75 };

test("a newcomer anywhere borrows in the demo, through the real location check", async () => {
  const demo = await startDemo();
  const [account] = demo.accounts;
  if (!account) throw new Error("The demo offers no sign-in");
  const patron = await demo.signIn(account);
  const before = (await patron.loans()).length;
  const page = await openApp(demo, { geolocation: LISBON, ...BLANK_CAMERA });
  await button(page, account.name).click();
  await button(page, "Scan to borrow").waitFor();
  await inspect(page, "demo-home");

  await button(page, "Scan to borrow").click();
  await see(page, "The demo library needs a place");
  await inspect(page, "demo-move");
  await button(page, "Move the library here").click();
  await see(page, "You are in the library");
  await inspect(page, "demo-borrow");
  await button(page, "Use this label").click();
  await button(page, "Scan another").waitFor();
  await inspect(page, "demo-receipt");
  await button(page, "Scan another").click();
  expect(await patron.loans()).toHaveLength(before + 1);

  await page.context().setGeolocation(OSLO);
  await button(page, "Use this label").click();
  await see(page, /The demo library is 2,7\d\d km away/);
  expect(await patron.loans()).toHaveLength(before + 1);
  await button(page, "Move the library here").click();
  await button(page, "Done").click();
  expect(await patron.loans()).toHaveLength(before + 2);

  await tab(page, "My Loans").click();
  await button(page, "Renew all").waitFor();
  await inspect(page, "demo-loans");
  await tab(page, "Search").click();
  await field(page, "Search the catalogue").fill("frankenstein");
  await button(card(page, "Frankenstein"), "Frankenstein").click();
  await see(page, "Copies");
  await inspect(page, "demo-item");
});

test("the demo can be tried by someone who gives no position", async () => {
  const demo = await startDemo();
  const patron = await demo.patron();
  const page = await openApp(demo, { as: patron, ...BLANK_CAMERA });

  // The second time, the library has its position already.
  for (const loans of [1, 2]) {
    await page.goto("/borrow");
    await button(page, "Pretend I am there").waitFor();
    if (loans === 1) await inspect(page, "demo-pretend");
    await button(page, "Pretend I am there").click();
    await button(page, "Use this label").click();
    await button(page, "Done").click();
    expect(await patron.loans()).toHaveLength(loans);
  }
});
