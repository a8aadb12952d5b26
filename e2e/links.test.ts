import { eResourceCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { button, field, gone, inspect, openApp, see, startLibrary } from "./support";

test("staff list an e-resource and a guide, and a patron opens them without the token", async () => {
  const library = await startLibrary();
  const url = `${library.url}/api/health`;
  await library.staff.call(eResourceCalls.add, { body: { name: "Medline", url } });
  const desk = await openApp(library, { as: library.staff, path: "/staff/e-resources" });
  await button(desk, "Add an e-resource").click();
  await field(desk, "Name").fill("Économie et société");
  await field(desk, "Web address").fill("javascript:void(0)");
  await field(desk, "Description (optional)").fill("Journals of the social sciences");
  await field(desk, "Subjects (optional)").fill("Economics, Sociology,");
  await button(desk, "Save").click();
  await see(desk, "starts with https://");
  await inspect(desk, "links-e-resource-form");
  await field(desk, "Web address").fill(url);
  await button(desk, "Save").click();
  await button(desk, "Économie").waitFor();
  await inspect(desk, "links-manage");

  await desk.goto(`${library.url}/staff/guides`);
  await button(desk, "Add a guide").click();
  await field(desk, "Title").fill("Citing sources");
  await field(desk, "Web address").fill(url);
  await button(desk, "Save").click();
  await button(desk, "Citing sources").waitFor();
  await inspect(desk, "links-guides");

  const page = await openApp(library, { as: await library.patron(), path: "/e-resources" });
  await see(page, "Medline");
  await inspect(page, "links-e-resources");
  await page.getByRole("searchbox").fill("societe socio");
  await gone(page, "Medline");
  const opening = page.context().waitForEvent("request", (request) => request.url() === url);
  await button(page, "Économie").click();
  expect(Object.keys(await (await opening).allHeaders())).not.toContain("authorization");

  await page.goto(`${library.url}/support`);
  await page.getByRole("link", { name: "Citing sources" }).waitFor();
  await inspect(page, "links-support");

  await button(desk, "Citing sources").click();
  await inspect(desk, "links-guide-form");
  await button(desk, "Delete").click();
  await button(desk.getByRole("dialog"), "Delete").click();
  await see(desk, "No guides yet");
});

test("Escape leaves an editor, after asking about unsaved input; a deleted record has none", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: library.staff, path: "/staff/guides" });
  await button(page, "Add a guide").click();
  await field(page, "Title").fill("Citing");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  expect(await field(page, "Title").inputValue()).toBe("Citing");
  await page.keyboard.press("Escape");
  await button(page, "Discard").click();
  await see(page, "No guides yet");
  await page.keyboard.press("Escape");
  await see(page, "My Loans");

  await page.goto("/staff/guide/deleted");
  await see(page, "It may have been removed");
  expect(await button(page, "Save").count()).toBe(0);
});
