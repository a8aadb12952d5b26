import { join, resolve } from "node:path";
import type { Page } from "playwright-core";
import { settle } from "./settling";

const FOLDER = process.env.SCREENSHOTS;
const MAX_HEIGHT = 3000;

/** Saves a picture of the window, if SCREENSHOTS names a folder. */
export async function photograph(page: Page, name: string): Promise<void> {
  if (FOLDER) await page.screenshot({ path: join(resolve(FOLDER), `${name}.png`) });
}

const heightOutOfView = (page: Page) =>
  page.evaluate(() =>
    Math.max(
      0,
      ...[...(document.querySelector("[aria-modal]") ?? document).querySelectorAll("div")]
        .filter((each) => each.checkVisibility({ visibilityProperty: true }))
        .filter((each) => /auto|scroll/.test(getComputedStyle(each).overflowY))
        .map((each) => each.scrollHeight - each.clientHeight),
    ),
  );

/** The same, in a window tall enough to need no scrolling. */
export async function photographWhole(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!FOLDER || !viewport) return;
  const height = Math.min(viewport.height + (await heightOutOfView(page)), MAX_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await settle(page);
  await photograph(page, name);
  await page.setViewportSize(viewport);
}
