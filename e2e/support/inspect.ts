import type { Page } from "playwright-core";
import { expect } from "vitest";
import { accessibilityFaults } from "./accessibility";
import { layoutFaults } from "./layout";
import { photograph } from "./photographs";
import { settle } from "./settling";
import { SMALL_PHONE } from "./viewports";

/**
 * Checks what is on screen with axe-core in light and dark, and that it fits a small phone.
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
  expect.soft(await layoutFaults(page), `${name}, at 320 dp`).toEqual([]);

  if (viewport) await page.setViewportSize(viewport);
  await settle(page);
}
