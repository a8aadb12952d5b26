import { once } from "node:events";
import { chmodSync, readdirSync, statSync } from "node:fs";
import { request, type IncomingMessage } from "node:http";
import { join } from "node:path";
import { demoCalls, searchCalls, standInCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { emptyFolder, outputOf, runCommand, startCommand } from "../../testing/command";

const STAFF = { email: "desk@example.org", password: "a long staff password" };
const modeOf = (path: string) => statSync(path).mode & 0o777;

test("a real library is private, has only the staff that were added, and logs no secret", async () => {
  const data = emptyFolder();
  chmodSync(data, 0o755);
  const input = `${STAFF.password}\r\n`;
  await outputOf(["add-staff", " Desk@Example.org", "--data", data], { input });
  const env = { LIBRARY_PATRON_DATA: data, LIBRARY_PATRON_LOG_LEVEL: "debug" };
  const server = await startCommand(["serve"], { env });

  expect(server.origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(modeOf(data)).toBe(0o700);
  expect(readdirSync(data).map((name) => modeOf(join(data, name)))).toEqual([0o600, 0o600, 0o600]);
  expect(await server.nobody.refusal(demoCalls.accounts)).toBe("not_found");
  const body = { now: "2030-01-01T00:00:00Z" };
  expect(await server.nobody.refusal(standInCalls.setClock, { body })).toBe("not_found");

  const staff = await server.signIn(STAFF);
  expect(staff.user.role).toBe("staff");
  await staff.call(searchCalls.search, { query: { q: "embarrassing" } });
  await staff.borrowRefusal("PRIVATE-BARCODE");
  await fetch(`${server.origin}/search?q=embarrassing`);
  const { status, stderr } = await server.stop();

  expect(status).toBe(0);
  const lines = stderr.trim().split("\n");
  expect(lines.map((line) => JSON.parse(line).req)).toContainEqual({
    method: "GET",
    route: "/api/items",
  });
  for (const secret of [staff.token!, "embarrassing", "PRIVATE", "52.5", ...Object.values(STAFF)])
    expect(stderr).not.toContain(secret);
}, 120_000);

test("a request under way when the server is told to stop is still answered", async () => {
  const server = await startCommand(["serve", "--data", emptyFolder()]);
  const registering = request(`${server.origin}/api/auth/register`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(registering, "continue");
  const stopped = server.stop();
  await expect.poll(() => server.printed.stderr, { timeout: 20_000 }).toContain("Stopping");
  registering.end(JSON.stringify(STAFF));

  const [response] = (await once(registering, "response")) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ status: 0 });
});

test.each([
  [[], 1998],
  [["--trust-proxy", "127.0.0.1"], 1999],
])("with %j, the second forwarded address has %i sign-ins left", async (options, left) => {
  const { origin } = await startCommand(["serve", "--data", emptyFolder(), ...options]);
  const signInFrom = (address: string) =>
    fetch(`${origin}/api/auth/login`, { method: "POST", headers: { "x-forwarded-for": address } });
  await signInFrom("192.0.2.1");
  const { headers } = await signInFrom("192.0.2.2");
  expect(Number(headers.get("x-ratelimit-remaining"))).toBe(left);
});

test("a port that is taken gets one plain line", async () => {
  const { port } = new URL((await startCommand(["stand-in"])).origin);
  const { status, stderr } = await runCommand(["stand-in", "--port", port]);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: That port is in use[^\n]*\n$/);
});

test.each([
  [["serve"], {}, "--data or --database-url"],
  [["serve"], { LIBRARY_PATRON_PORT: "eighty" }, "A port is a number"],
  [["serve", "--database-url", "mysql://x"], {}, "starts with postgres://"],
  [["serve", "--data", "unused", "--trust-proxy", "nginx"], {}, "Give addresses or ranges"],
  [["serve", "--data", "package.json"], {}, "A file is in the way"],
  [
    ["import", "export.csv", "--data", "unused"],
    { LIBRARY_PATRON_DATABASE_URL: "postgres://127.0.0.1:1/library" },
    "name two libraries",
  ],
  [["add-staff", "a@example.org", "--data", "unused"], {}, "A password has 8 to 256 characters"],
])("%j with %j is refused: %s", async (args, env, message) => {
  const { status, stderr } = await runCommand(args, { env });
  expect(status).toBe(1);
  expect(stderr).toContain(message);
});
