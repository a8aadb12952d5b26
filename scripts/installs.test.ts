import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { accountCalls, demoCalls, loanCalls, settingsCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { emptyFolder, outputOf, startCommand } from "../server/src/testing/command";
import { IN_LIBRARY } from "../server/src/testing/person";

const CHECKOUT = join(import.meta.dirname, "..");
const STAFF = { email: "desk@example.org", password: "a long staff password" };
/** Enough for an import to use its reading thread, which is a file of its own in the package. */
const TITLES = 20_000;

/** The environment of an operator's shell, without what `npm run` adds. */
const env = Object.fromEntries(
  Object.keys(process.env)
    .filter((name) => /^npm_(package|lifecycle|config_(local_)?prefix)/.test(name))
    .map((name) => [name, undefined]),
);
const npm = (cwd: string, ...args: string[]) => outputOf(args, { program: ["npm"], cwd, env });

async function tarball() {
  const folder = emptyFolder();
  await npm(CHECKOUT, "pack", "--pack-destination", folder);
  return join(folder, readdirSync(folder)[0]!);
}

async function expectWebApp(origin: string) {
  const page = await (await fetch(origin)).text();
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)![1]!, origin));
  expect(script.status).toBe(200);
  expect(script.headers.get("content-encoding")).toMatch(/br|gzip/);
  expect(script.headers.get("cache-control")).toContain("immutable");
  expect(await script.text()).toContain("Scan to borrow");
}

test.each([
  ["a tarball", tarball],
  // This installs the last commit, not the working files.
  ["a git URL", async () => `git+${pathToFileURL(CHECKOUT).href}`],
])("installed from %s, a library lends, renews and takes back", async (_source, locate) => {
  const cwd = emptyFolder();
  await npm(cwd, "install", "--prefix", cwd, "--no-audit", "--no-fund", await locate());
  const installed = { program: [join(cwd, "node_modules/.bin/library-patron")], cwd };

  const rows = Array.from({ length: TITLES }, (_, n) => `Book ${n},B${n},${"Topic ".repeat(40)}`);
  writeFileSync(join(cwd, "export.csv"), ["title,barcode,subjects", ...rows].join("\n"));
  const data = ["--data", "library"];
  await outputOf(["add-staff", STAFF.email, ...data], { ...installed, input: STAFF.password });
  const report = await outputOf(["import", "export.csv", "--json", ...data], installed);
  expect(JSON.parse(report)).toMatchObject({ items: TITLES, copies: TITLES });

  const server = await startCommand(["serve", ...data], installed);
  await expectWebApp(server.origin);
  const staff = await server.signIn(STAFF);
  await staff.call(settingsCalls.change, { body: IN_LIBRARY });
  const patron = await server.register({ email: "ada@example.org", password: "ada's password" });
  await patron.call(accountCalls.change, { body: { name: "Ada", patronType: "student" } });
  const loan = await patron.borrow("B7");
  expect(await patron.renew(loan)).toMatchObject({ title: "Book 7", renewCount: 1 });
  const returning = await patron.call(loanCalls.requestReturn, { params: { id: loan.id } });
  expect(returning.status).toBe("return_pending");
  expect(await staff.checkIn("B7")).toMatchObject({ outcome: "reshelve", closedLoan: true });
  expect(await patron.loans()).toEqual([]);
  expect(await server.stop()).toMatchObject({ status: 0 });

  const demo = await startCommand(["demo"], installed);
  await expectWebApp(demo.origin);
  const visitor = await demo.signIn((await demo.nobody.call(demoCalls.accounts)).results[0]!);
  await visitor.call(demoCalls.moveLibrary, { body: IN_LIBRARY });
  const [copy] = (await visitor.call(demoCalls.copies)).results;
  expect(await visitor.borrow(copy!.barcode)).toMatchObject({ status: "active" });
});
