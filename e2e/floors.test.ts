import { floorCalls, itemCalls, pinCalls } from "@library-patron/contract";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { drawFloors } from "../server/src/demo/building/floors";
import { button, card, field, inspect, openApp, see, startLibrary, tab } from "./support";

const plan = (page: Page, floor: string) => page.getByRole("img", { name: `Plan of ${floor}` });
const drawnWidth = (page: Page, floor: string) =>
  plan(page, floor)
    .locator("img")
    .evaluate((image) => Math.round(image.getBoundingClientRect().width));

test("a patron finds a room upstairs, and has every plan offline", async () => {
  const library = await startLibrary();
  const { staff } = library;
  for (const { name, level, pins, png } of drawFloors()) {
    const { id } = await staff.call(floorCalls.create, { body: { name, level, widthMetres: 60 } });
    const body = new FormData();
    body.append("file", new Blob([Buffer.from(png)]), "plan.png");
    const headers = { authorization: `Bearer ${staff.token}` };
    await fetch(`${library.url}/api/floors/${id}/plan`, { method: "POST", headers, body });
    for (const pin of pins) await staff.call(pinCalls.create, { body: { ...pin, floorId: id } });
  }

  const page = await openApp(library, { as: await library.patron(), path: "/floor-plans" });
  const whole = await drawnWidth(page, "Ground floor");
  await inspect(page, "floors-plan");
  await plan(page, "Ground floor").click({ position: { x: whole * 0.2, y: whole * 0.12 } });
  await see(card(page, "Directions"), "You have reached Short loan");

  await page.getByRole("searchbox").fill("study 3");
  await button(page, "Study room 3").click();
  await see(page, "Start at Help desk (Ground floor).");
  await see(page, "Take the stairs up to First floor.");
  await button(page, "Zoom in").click();
  await button(page, "Zoom in").click();
  await expect.poll(() => drawnWidth(page, "First floor")).toBeGreaterThan(2 * whole);
  await inspect(page, "floors-directions");

  const pinLeft = async () => (await page.getByTestId("chosen-pin").boundingBox())!.x;
  const before = await pinLeft();
  await plan(page, "First floor").hover({ position: { x: 200, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(100, (await plan(page, "First floor").boundingBox())!.y + 100, {
    steps: 10,
  });
  await page.mouse.up();
  await expect.poll(pinLeft).toBeLessThan(before - 50);

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await see(page, "Offline");
  await tab(page, "Second floor").click();
  expect(await drawnWidth(page, "Second floor")).toBe(whole);
});

test("staff upload a plan, place a shelf and map shelf marks to it", async () => {
  const library = await startLibrary({
    catalogue: [{ title: "On the Origin of Species", barcode: "B1", shelf_mark: "576.8 DAR" }],
  });
  const page = await openApp(library, { as: library.staff, path: "/staff" });
  await button(page, "Floors and pins").click();
  await see(page, "No floors yet");
  await inspect(page, "floors-staff");
  await button(page, "Add a floor").click();
  await field(page, "Name").fill("Ground");
  await button(page, "Save").click();

  const choosing = page.waitForEvent("filechooser");
  await button(page, "Upload a plan").click();
  await (
    await choosing
  ).setFiles({ name: "plan.png", mimeType: "image/png", buffer: drawFloors()[0]!.png });
  const width = await drawnWidth(page, "Ground");
  await inspect(page, "floors-editor");

  await button(page, "Add a pin").click();
  await field(page, "Label").fill("Science");
  await page.getByRole("radio", { name: "Shelf" }).click();
  await plan(page, "Ground").click({ position: { x: width / 4, y: width / 4 } });
  await expect
    .poll(async () => Number(await field(page, "Pixels from the left").inputValue()))
    .toBeCloseTo(450, -1.5);
  await button(page, "Save").click();
  await button(page, "Add shelf marks").click();
  await field(page, "First shelf mark").fill("500");
  await field(page, "Last shelf mark").fill("599");
  await inspect(page, "floors-range");
  await button(page.getByRole("dialog"), /^Add$/).click();
  await see(page, "Every location: 500 – 599");
  await inspect(page, "floors-pin");

  const { itemId } = await library.staff.call(itemCalls.readCopy, { params: { barcode: "B1" } });
  await page.goto(`/items/${itemId}`);
  await button(page, "Show on floor plan").first().click();
  await see(card(page, "Directions"), "You have reached Science");
});
