import { expect, test } from "vitest";
import { button, card, field, gone, inspect, openApp, see, startLibrary } from "./support";
import { cameraShowing } from "./support/camera";
import { SHELF } from "./support/shelf";

const essays = Array.from({ length: 45 }, (_, i) => ({
  title: `Essays ${i + 1}`,
  year: 2000 - i,
  barcode: `S${i}`,
}));

test("search follows typing, filters, further pages and a scanned ISBN", async () => {
  const library = await startLibrary({
    catalogue: [
      ...SHELF,
      ...essays,
      { title: "Essays online", format: "ebook", online_url: "https://example.org/essays" },
    ],
  });
  const patron = await library.patron();
  await patron.borrow("S1");
  const page = await openApp(library, {
    as: patron,
    path: "/search",
    ...(await cameraShowing("ean13", "9780441172719")),
  });
  await see(page, "What are you looking for?");
  await inspect(page, "search-start");

  await field(page, "Search the catalogue").pressSequentially("essa");
  await see(page, "46 results");
  await inspect(page, "search");
  await page.mouse.move(195, 500);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 600);
      return card(page, "Essays 45").count();
    })
    .toBe(1);

  await button(page, /^Filters/).click();
  await field(page, "From year").fill("2000");
  await field(page, "To year").fill("1998");
  await page.getByRole("switch", { name: "Available now" }).click();
  await inspect(page, "search-filters");
  await button(page, "Show results").click();
  await see(page, /^2 results/);
  await see(page, "1998 – 2000");
  await inspect(page, "search-filtered");
  await button(page, "Clear filters").click();
  await button(page, /^Filters/).click();
  await page.getByRole("radio", { name: "E-book" }).click();
  await button(page, "Show results").click();
  await see(card(page, "Essays online"), /^Online$/);
  await see(page, /^1 result/);
  await button(page, "Clear filters").click();

  await button(page, "Scan an ISBN").click();
  await see(card(page, "Dune"), "1 of 1 available");

  await field(page, "Search the catalogue").fill("zzyzx");
  await see(page, "No results");
  await button(page, "Request from another library").waitFor();
  await inspect(page, "search-none");
  await button(page, /^Clear/).click();
  await gone(page, "No results");

  await field(page, "Search the catalogue").fill("9780306406157");
  await button(page, "Request from another library").click();
  expect(await field(page, /^ISBN/).inputValue()).toBe("9780306406157");
  expect(await field(page, "Title").inputValue()).toBe("");
});

test("a result opens online, or lists its many copies a part at a time", async () => {
  const copies = Array.from({ length: 60 }, (_, i) => ({
    record_id: "c",
    title: "Calculus",
    barcode: `C${i + 1}`,
  }));
  const library = await startLibrary({
    catalogue: [
      { title: "Open Logic", format: "ebook", online_url: "https://example.org/logic" },
      ...copies,
    ],
  });
  const page = await openApp(library, { as: await library.patron(), path: "/search?q=logic" });
  await button(card(page, "Open Logic"), "Open Logic").click();
  await page.evaluate(() => {
    window.open = (url) => ((window.name = String(url)), null);
  });
  await button(page, "Open online").click();
  expect(await page.evaluate(() => window.name)).toBe("https://example.org/logic");
  expect(await button(page, /^(Borrow|Reserve)/).count()).toBe(0);
  await inspect(page, "item-online");

  await page.goto("/items/2");
  await button(page, "More copies (54)").click();
  await button(page, "More copies (4)").click();
  await see(page, "C60");
});
