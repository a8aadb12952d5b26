import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { systemClock } from "../../config/clock";
import { openStore } from "../../models/openStore";
import { emptyFolder } from "../../testing/command";
import { buildApp } from "./app";

const SCRIPT = `index-${"a1".repeat(16)}.js`;

async function webServer(allowOrigin?: string) {
  const webRoot = emptyFolder();
  writeFileSync(join(webRoot, "index.html"), "<p>The app</p>");
  writeFileSync(join(webRoot, SCRIPT), "plain");
  writeFileSync(join(webRoot, `${SCRIPT}.gz`), gzipSync("compressed ahead"));
  const library = { store: await openStore({}), clock: systemClock };
  const app = await buildApp(library, { rateLimits: false, webRoot, allowOrigin });
  onTestFinished(() => app.close().then(() => library.store.close()));
  return (url: string, headers = {}) =>
    app.inject({ url, headers: { "accept-encoding": "gzip", ...headers } });
}

test("a script is sent compressed and kept for good, and the page is checked each time", async () => {
  const get = await webServer();
  const script = await get(`/${SCRIPT}`);
  expect(gunzipSync(script.rawPayload).toString()).toBe("compressed ahead");
  expect(script.headers["cache-control"]).toContain("immutable");
  expect((await get("/")).headers["cache-control"]).toBe("no-cache");
});

test("the app's own addresses get its page, and missing files and routes do not", async () => {
  const get = await webServer();
  const asPage = { accept: "text/html", "accept-encoding": "identity" };
  expect(await get("/profile/edit", asPage)).toMatchObject({
    statusCode: 200,
    body: "<p>The app</p>",
  });
  expect((await get("/gone.js")).json().error.code).toBe("not_found");
  expect((await get("/api/nothing", asPage)).json().error.code).toBe("not_found");
});

test("only a large answer is compressed", async () => {
  const get = await webServer();
  expect((await get("/api/health")).headers["content-encoding"]).toBeUndefined();
  expect((await get("/api/openapi.json")).headers["content-encoding"]).toBe("gzip");
});

test("the page may load nothing foreign, and is not forced onto HTTPS", async () => {
  const policy = (await (await webServer())("/")).headers["content-security-policy"];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/upgrade-insecure|'unsafe-eval'|https?:/);
});

test("only the named origin's pages may call the API", async () => {
  const get = await webServer("https://app.example.org/");
  const allowed = async (origin: string) =>
    (await get("/api/health", { origin })).headers["access-control-allow-origin"];
  expect(await allowed("https://app.example.org")).toBe("https://app.example.org");
  expect(await allowed("https://other.example.org")).toBeUndefined();
});
