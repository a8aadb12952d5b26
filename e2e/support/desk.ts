import type { SettingsChange } from "@library-patron/contract";
import type { Page } from "playwright-core";
import { expect } from "vitest";
import { startLibrary } from "./library";
import { field } from "./locators";

const TITLES = ["Dune", "Emma", "Middlemarch", "Solaris", "Ulysses", "Walden"];

/** A library whose copies B1 to B6 are those titles, with two patrons. */
export async function startDesk(settings?: SettingsChange) {
  const library = await startLibrary({
    catalogue: TITLES.map((title, index) => ({
      title,
      barcode: `B${index + 1}`,
      location: "Fiction",
      shelf_mark: `823 ${title.slice(0, 3).toUpperCase()}`,
    })),
    settings,
  });
  const ana = await library.patron({ name: "Ana Lindqvist", email: "ana@example.org" });
  const ben = await library.patron({ name: "Ben Adeyemi", email: "ben@example.org" });
  return { library, staff: library.staff, ana, ben };
}

/** As a USB scanner does: it types wherever the focus is, and presses Enter. */
export async function scan(page: Page, ...barcodes: string[]): Promise<void> {
  for (const barcode of barcodes) await page.keyboard.type(`${barcode}\n`);
}

export const hasFocus = (page: Page, label: string) =>
  expect.poll(() => field(page, label).evaluate((input) => input.matches(":focus"))).toBe(true);

/** The results of the scans on screen, newest first. */
export const scanResults = (page: Page) =>
  page.getByRole("list", { name: "Scans" }).getByRole("listitem");
