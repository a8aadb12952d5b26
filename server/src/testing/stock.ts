import { settingsCalls } from "@library-patron/contract";
import type { StoreLocation } from "../models/openStore";
import { addAccount, addTitle } from "./builders";
import type { Transport } from "./client";
import { IN_LIBRARY, Person } from "./person";
import { visit } from "./serverProcess";

/** Puts people and titles into a library that other processes serve through `transport`. */
export async function stock(
  location: StoreLocation,
  transport: Transport,
  wanted: { patrons: number; copiesOfEachTitle: number[] },
) {
  const stocked = await visit(location, async (library) => {
    const staff = new Person(transport, await addAccount(library, { role: "staff" }));
    const patrons = [];
    while (patrons.length < wanted.patrons) {
      patrons.push(new Person(transport, await addAccount(library)));
    }
    const titles = [];
    for (const copies of wanted.copiesOfEachTitle) titles.push(await addTitle(library, { copies }));
    return { staff, patrons, titles };
  });
  await stocked.staff.call(settingsCalls.change, { body: IN_LIBRARY });
  return stocked;
}
