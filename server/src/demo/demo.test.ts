import { DAY, demoCalls, isDueSoon, DEFAULT_SETTINGS } from "@library-patron/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { loadUserByEmail } from "../controllers/accounts/profile";
import { signIn } from "../controllers/accounts/sessions";
import { settleExpiries } from "../controllers/circulation/expiry";
import { listOpenLoans } from "../controllers/circulation/loans";
import { listLiveReservations } from "../controllers/circulation/reservations";
import { readScope } from "../controllers/library";
import { openStore } from "../models/openStore";
import { emptyFolder, runCommand, startCommand } from "../testing/command";
import { IN_LIBRARY } from "../testing/person";
import { openDemo } from "./openDemo";
import { issueSignIns } from "./people";

const FIRST_START = Date.parse("2030-03-20T15:10:00Z");

async function demoAt(folder: string, now: number) {
  const store = await openDemo(folder, now);
  onTestFinished(() => store.close());
  return { store, clock: { now: () => now } };
}

test.each([0, 0.9, 45.9])("every state of a loan shows %d days after seeding", async (days) => {
  const folder = emptyFolder();
  await (await openDemo(folder, FIRST_START)).close();
  const library = await demoAt(folder, FIRST_START + days * DAY);
  await settleExpiries(library);
  const scope = await readScope(library);
  const idOf = async (name: string) => (await loadUserByEmail(scope, `${name}@demo.test`))!.id;

  const loans = await listOpenLoans(scope, await idOf("alex"));
  expect(loans.map((loan) => loan.renewal.refusal)).toEqual([
    null,
    "return_pending",
    "reserved_by_others",
    "renewal_limit",
    null,
  ]);
  expect(isDueSoon(Date.parse(loans[0]!.dueAt), scope.now, DEFAULT_SETTINGS)).toBe(true);
  expect(await listOpenLoans(scope, await idOf("sam"))).toMatchObject([
    { overdue: true, renewal: { refusal: "too_overdue" } },
    { overdue: true, renewal: { refusal: null } },
  ]);
  const reservations = await listLiveReservations(scope, await idOf("alex"));
  expect(reservations.map(({ status }) => status)).toEqual(["ready", "waiting"]);
  const titles = await scope.db.selectFrom("items").select("id").execute();
  expect(titles.length).toBeGreaterThanOrEqual(200);
});

test.each([
  ["Europe/Berlin", "2030-03-30T22:55:00Z"],
  ["Asia/Kathmandu", "2030-06-01T18:20:00Z"],
  ["America/Los_Angeles", "2030-11-03T08:45:00Z"],
  ["Pacific/Auckland", "2030-01-06T21:00:00Z"],
])("the demo can be made in %s at %s", async (timeZone, at) => {
  vi.stubEnv("TZ", timeZone);
  onTestFinished(() => void vi.unstubAllEnvs());
  const { settings } = await readScope(await demoAt(emptyFolder(), Date.parse(at)));
  // Node may know a zone by an older name.
  const known = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  expect(settings.timeZone).toBe(known);
});

test("a demo that others can reach no longer takes the known passwords", async () => {
  const library = await demoAt(emptyFolder(), FIRST_START);
  const [known] = await issueSignIns(library, { secret: false });
  const random = await issueSignIns(library, { secret: true });
  expect(new Set(random.map(({ password }) => password)).size).toBe(random.length);
  await expect(signIn(library, known!)).rejects.toMatchObject({ code: "wrong_credentials" });
  expect((await signIn(library, random[0]!)).user.email).toBe(known!.email);
});

test("the demo leaves a real library alone, even when told to reset", async () => {
  const data = emptyFolder();
  await (await openStore({ data })).close();
  await expect(openDemo(data, FIRST_START, true)).rejects.toThrow("real library");
});

test("a visitor's loan outlasts a restart, and the folder is never served as real", async () => {
  const data = ["--data", emptyFolder()];
  const first = await startCommand(["demo", ...data]);
  const account = (await first.nobody.call(demoCalls.accounts)).results[0]!;
  const visitor = await first.signIn(account);
  const [held, shelved] = (await visitor.call(demoCalls.copies)).results;
  expect(held).toMatchObject({ title: "Dune", status: "on_hold" });
  await visitor.call(demoCalls.moveLibrary, { body: IN_LIBRARY });
  const loan = await visitor.borrow(shelved!.barcode);
  expect((await first.stop()).stdout).toMatch(/alex@demo.test +demo-library/);

  const second = await startCommand(["demo", ...data]);
  const loans = await (await second.signIn(account)).loans();
  expect(loans.find(({ id }) => id === loan.id)?.dueAt).toBe(loan.dueAt);
  expect((await runCommand(["serve", ...data])).stderr).toContain("holds a demo");
}, 120_000);
