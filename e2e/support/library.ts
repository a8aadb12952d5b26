import {
  accountCalls,
  demoCalls,
  machineTokenCalls,
  settingsCalls,
  standInCalls,
  type AccountChange,
  type MachineRole,
  type SettingsChange,
} from "@library-patron/contract";
import { Client, overHttp } from "../../server/src/testing/client";
import { IN_LIBRARY, Person } from "../../server/src/testing/person";
import { writeCatalogue, type CatalogueRow } from "./catalogue";
import { scratchFolder } from "./scratch";
import { startServer } from "./serverProcess";

/** A Monday morning, where the stand-in's clock is frozen until a test moves it. */
export const START = "2030-01-07T10:00:00.000Z";

const PASSWORD = "correct horse battery";

function clientsOf(url: string) {
  const transport = overHttp(`${url}/api`);
  const nobody = new Client(transport);
  let registered = 0;

  return {
    url,
    transport,
    nobody,
    /** The password of every account that `patron` makes. */
    password: PASSWORD,
    async signIn({ email, password }: { email: string; password: string }) {
      const session = await nobody.call(accountCalls.signIn, { body: { email, password } });
      return new Person(transport, session);
    },
    /** A new account with a complete profile. */
    async patron({ email, ...profile }: AccountChange & { email?: string } = {}) {
      const number = ++registered;
      const { token } = await nobody.call(accountCalls.register, {
        body: { email: email ?? `reader${number}@example.org`, password: PASSWORD },
      });
      const user = await new Client(transport, token).call(accountCalls.change, {
        body: { name: `Reader ${number}`, patronType: "student", ...profile },
      });
      return new Person(transport, { token, user });
    },
  };
}

interface LibraryOptions {
  /** The path of an export, or rows of the catalogue CSV. */
  catalogue?: string | CatalogueRow[];
  /** The default places the library at `IN_LIBRARY`. */
  settings?: SettingsChange;
  now?: string;
}

/** The real server as a stand-in process, stopped when the test ends. */
export async function startLibrary({ catalogue, settings, now = START }: LibraryOptions = {}) {
  const file = Array.isArray(catalogue) ? await writeCatalogue(catalogue) : catalogue;
  const clients = clientsOf(
    await startServer(["stand-in", ...(file ? ["--catalogue", file] : [])]),
  );

  const setClock = async (time: string | number) => {
    now = new Date(time).toISOString();
    await clients.nobody.call(standInCalls.setClock, { body: { now } });
  };
  await setClock(now);

  const staff = await clients.signIn({ email: "staff@library.test", password: "stand-in-staff" });
  await staff.call(accountCalls.change, { body: { name: "Sam Okafor", patronType: "staff" } });
  await staff.call(settingsCalls.change, { body: { ...IN_LIBRARY, ...settings } });

  return {
    ...clients,
    staff,
    setClock,
    advance: (ms: number) => setClock(Date.parse(now) + ms),
    async machine(role: MachineRole, name: string = role) {
      const { token } = await staff.call(machineTokenCalls.issue, { body: { name, role } });
      return new Client(clients.transport, token);
    },
  };
}

/** The demo library in a folder of its own, on the real clock. */
export async function startDemo() {
  const clients = clientsOf(await startServer(["demo", "--data", await scratchFolder()]));
  return { ...clients, accounts: (await clients.nobody.call(demoCalls.accounts)).results };
}
