import { join, resolve } from "node:path";
import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";
import { settle } from "./settling";
import { SMALL_PHONE } from "./viewports";

async function accessibilityFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ["violations"] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 400)}`),
  );
}

/** Texts and controls that cross a side of the window, outside anything meant to move sideways. */
const sidewaysOverflow = (page: Page) =>
  page.evaluate(() => {
    const movable = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        getComputedStyle(element).touchAction === "none" ||
        movable(element.parentElement));

    return [...document.querySelectorAll("[dir=auto], button, input, textarea, [role=button]")]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > window.innerWidth + 1);
      })
      .filter(
        (element) => !element.closest("[aria-hidden=true]") && !movable(element.parentElement),
      )
      .map((element) => element.textContent || element.outerHTML.slice(0, 200));
  });

async function photograph(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(resolve(folder), `${name}.png`) });
}

/**
 * Checks what is on screen with axe-core in light and dark, and for overflow on a small phone.
 * With SCREENSHOTS set to a folder, it saves a picture of each there.
 */
export async function inspect(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  const wasDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);

  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await photograph(page, `${name}-${colorScheme}`);
    expect.soft(await accessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }

  await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });
  await page.setViewportSize(SMALL_PHONE);
  await settle(page);
  await photograph(page, `${name}-small`);
  expect.soft(await sidewaysOverflow(page), `${name}, overflow at 320 dp`).toEqual([]);

  if (viewport) await page.setViewportSize(viewport);
  await settle(page);
}
