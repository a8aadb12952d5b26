import {
  machineTokenCalls,
  settingsCalls,
  type MachineRole,
  type SettingsChange,
} from "@library-patron/contract";
import { onTestFinished } from "vitest";
import { SettableClock } from "../config/clock";
import type { Library } from "../controllers/library";
import { openStore } from "../models/openStore";
import { buildApp } from "../routes/http/app";
import { addAccount, addTitle, type TitlePlan } from "./builders";
import { Client, type Transport } from "./client";
import { scratchDatabase } from "./databases";
import { IN_LIBRARY, Person } from "./person";

/** A Monday morning, when every test library's clock starts. */
export const START = "2030-01-07T10:00:00.000Z";

interface Options extends Pick<Library, "rooms" | "printer"> {
  now?: string;
  settings?: SettingsChange;
  rateLimits?: boolean;
}

/** The real server on an empty database with a frozen clock. It is closed when the test ends. */
export async function testLibrary({
  now = START,
  settings,
  rateLimits = false,
  ...devices
}: Options = {}) {
  const { databaseUrl, drop } = await scratchDatabase();
  const clock = new SettableClock();
  clock.set(now);
  const library: Library = { store: await openStore({ databaseUrl }), clock, ...devices };
  const app = await buildApp(library, { rateLimits, fastify: { logger: { level: "error" } } });
  onTestFinished(async () => {
    await app.close();
    await library.store.close();
    await drop();
  });

  const transport: Transport = async ({ url, ...request }) => {
    const response = await app.inject({ ...request, url: `/api${url}` });
    return { status: response.statusCode, body: response.json() };
  };
  const patron = async (wanted?: Parameters<typeof addAccount>[1]) =>
    new Person(transport, await addAccount(library, wanted));
  const staff = await patron({ role: "staff" });
  await staff.call(settingsCalls.change, { body: { ...IN_LIBRARY, ...settings } });

  return {
    app,
    library,
    db: library.store.db,
    clock,
    transport,
    nobody: new Client(transport),
    staff,
    patron,
    title: (plan?: TitlePlan) => addTitle(library, plan),
    advance: (ms: number) => clock.set(clock.now() + ms),
    async machine(role: MachineRole) {
      const { token } = await staff.call(machineTokenCalls.issue, { body: { name: role, role } });
      return new Client(transport, token);
    },
  };
}

export type TestLibrary = Awaited<ReturnType<typeof testLibrary>>;
