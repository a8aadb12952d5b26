import { accountCalls, settingsCalls } from "@library-patron/contract";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { TOPICS } from "../../client/src/translations/topics";
import { IN_LIBRARY, openApp, startDemo, type Person } from "../support";
import { accessibilityFaults } from "../support/accessibility";
import { BLANK_CAMERA } from "../support/camera";
import { layoutFaults } from "../support/layout";
import { photographWhole } from "../support/photographs";
import { settle } from "../support/settling";
import { CONDITIONS, type Condition } from "./conditions";
import type { Stop, Stops, Texts, Visitor } from "./stops";

type Demo = Awaited<ReturnType<typeof startDemo>>;

const ONLY = new RegExp(process.env.SCREENS ?? "");

async function signIn(demo: Demo, visitor: Visitor): Promise<Person> {
  if (visitor === "newcomer") return demo.patron();
  const account = demo.accounts.find(({ email }) => email.startsWith(`${visitor}@`));
  if (account) return demo.signIn(account);
  const body = { email: `${visitor}@example.org`, password: demo.password };
  await demo.nobody.call(accountCalls.register, { body });
  return demo.signIn(body);
}

/** As the browser's Back button does, which takes a fraction of the time of loading the page. */
const jumpTo = (page: Page, path: string) =>
  page.evaluate((address) => {
    history.replaceState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);

async function visit(demo: Demo, visitor: Visitor, stops: Stop[], condition: Condition) {
  const texts = Object.fromEntries(
    Object.entries(TOPICS).map(([name, topic]) => [name, topic[condition.language]]),
  ) as Texts;
  const person = await signIn(demo, visitor);
  const as = visitor === "nobody" ? undefined : person;
  const page = await openApp(demo, { ...condition, ...BLANK_CAMERA, as, geolocation: IN_LIBRARY });
  const shown = page.getByRole("heading", { level: 1 }).first();

  for (const { name, path, act } of stops) {
    const label = `${name}.${condition.name}`;
    const address = typeof path === "string" ? path : await path(person);
    await shown.waitFor();
    await jumpTo(page, address);
    await settle(page);
    // The app corrects an address that it does not know.
    expect.soft(new URL(page.url()).pathname, label).toBe(new URL(address, demo.url).pathname);
    if (act) await act(page, texts).then(() => settle(page));

    expect.soft(await page.getByText(texts.common.loadFailed).count(), label).toBe(0);
    const faults = [...(await layoutFaults(page)), ...(await accessibilityFaults(page))];
    expect.soft(faults, label).toEqual([]);
    await photographWhole(page, label);
    if (act) await page.goto("/");
  }
  await page.close();
}

/** Declares a test for each condition, which looks at these screens of a demo library. */
export function walk(screens: Stops, { as }: { as: Visitor }): void {
  const stops = Object.entries(screens)
    .flatMap(([screen, states]) =>
      (Array.isArray(states) ? states : [{ path: states }]).map((stop: Stop) => ({
        as,
        ...stop,
        name: stop.name ? `${screen}-${stop.name}` : screen,
      })),
    )
    .filter(({ name }) => ONLY.test(name));

  test.for(CONDITIONS)("the screens hold at $name", { timeout: 600_000 }, async (condition) => {
    const demo = await startDemo();
    await (await signIn(demo, "staff")).call(settingsCalls.change, { body: IN_LIBRARY });
    for (const visitor of new Set(stops.map((stop) => stop.as))) {
      const theirs = stops.filter((stop) => stop.as === visitor);
      await visit(demo, visitor, theirs, condition);
    }
  });
}
