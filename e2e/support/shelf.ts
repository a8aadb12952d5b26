import type { Page } from "playwright-core";
import type { CatalogueRow } from "./catalogue";
import { button, field, see } from "./locators";

const book = (title: string, authors: string, year: number, barcode: string): CatalogueRow => ({
  record_id: title,
  title,
  authors,
  year,
  barcode,
  shelf_mark: `823 ${authors.slice(0, 3).toUpperCase()}`,
  location: "Fiction",
});

/** Four titles of one copy each, which the import numbers from 1. */
export const SHELF: CatalogueRow[] = [
  {
    ...book("Dune", "Herbert, Frank", 1965, "D1"),
    isbn: "9780441172719",
    subjects: "Deserts|Ecology",
  },
  book("Emma", "Austen, Jane", 1815, "E1"),
  book("Middlemarch", "Eliot, George", 1871, "M1"),
  book("Beloved", "Morrison, Toni", 1987, "B1"),
];

/** On the Borrow screen. */
export async function typeBarcode(page: Page, barcode: string): Promise<void> {
  await field(page, "Barcode").fill(barcode);
  await button(page, /^Borrow$/).click();
}

export const seeAlert = (page: Page, text: string | RegExp) => see(page.getByRole("alert"), text);

export const withoutApi = (page: Page) =>
  page.route("**/api/**", (route) => route.abort("internetdisconnected"));
