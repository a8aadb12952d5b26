import { accountCalls, type Language } from "@library-patron/contract";
import type { Page, ViewportSize } from "playwright-core";
import { expect, onTestFinished } from "vitest";
import type { Person } from "../../server/src/testing/person";
import { launchChromium } from "./chromium";
import { trackCalls } from "./settling";
import { PHONE } from "./viewports";

export interface AppOptions {
  /** Who is signed in; without it the app opens on Sign in. */
  as?: Person;
  path?: string;
  theme?: "light" | "dark";
  language?: Language;
  viewport?: ViewportSize;
  /** The browser's font size, as a factor of the usual one. */
  textScale?: number;
  /** Where the phone is. Without it, the page is denied its location. */
  geolocation?: { latitude: number; longitude: number; accuracy?: number };
  permissions?: string[];
  /** For Chromium's command line, such as a fake camera's. */
  flags?: string[];
}

const LOCALES = { en: "en-GB", de: "de-DE" };

/**
 * Opens the web build in a browser of its own, which is closed when the test ends.
 * The test fails if the page throws, breaks its security policy or reaches for another host.
 */
export async function openApp({ url }: { url: string }, options: AppOptions = {}): Promise<Page> {
  const {
    as,
    path = "/",
    language,
    geolocation,
    permissions = [],
    flags = [],
    textScale = 1,
  } = options;
  if (as && language) await as.call(accountCalls.change, { body: { language } });

  const faults: string[] = [];
  const browser = await launchChromium(flags);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === "fail" && !page.isClosed())
      console.error(`${page.url()} showed:\n${await page.locator("body").ariaSnapshot()}`);
    await browser.close();
    expect(faults, "faults of the page").toEqual([]);
  });

  const session = as && JSON.stringify({ token: as.token, userId: as.id });
  const context = await browser.newContext({
    baseURL: url,
    viewport: options.viewport ?? PHONE,
    colorScheme: options.theme ?? "light",
    locale: LOCALES[language ?? "en"],
    geolocation,
    permissions: geolocation ? ["geolocation", ...permissions] : permissions,
    storageState: {
      cookies: [],
      origins: session
        ? [{ origin: url, localStorage: [{ name: "session", value: session }] }]
        : [],
    },
  });
  context.setDefaultTimeout(20_000);
  await context.route(
    (address) => address.origin !== url,
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) faults.push(message.text());
  });
  if (textScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send("Page.enable");
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
  }
  trackCalls(page);
  await page.goto(path);
  return page;
}
