import { createInterface } from "node:readline";
import askPassword from "@inquirer/password";
import { emailInput, MIN_PASSWORD_LENGTH, newPassword } from "@library-patron/contract";
import { Command } from "commander";
import { systemClock } from "../../config/clock";
import { addStaff } from "../../controllers/accounts/sessions";
import { openStore, type StoreLocation } from "../../models/openStore";
import { withLocation } from "../options";

async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    for await (const line of createInterface(process.stdin)) return line;
    return "";
  }
  const password = await askPassword({ message: "Password:" });
  if (password === (await askPassword({ message: "Once more:" }))) return password;
  throw new Error("The two passwords differ.");
}

export const addStaffCommand = withLocation(new Command("add-staff"))
  .summary("create a staff account")
  .description("Create a staff account. The password is asked for, or read from standard input.")
  .argument("<email>", "the address to sign in with")
  .action(async (typed: string, location: StoreLocation) => {
    const email = emailInput.safeParse(typed).data;
    if (!email) throw new Error(`"${typed}" is not an e-mail address.`);
    const password = newPassword.safeParse(await readPassword()).data;
    if (!password) {
      throw new Error(
        `A password has ${MIN_PASSWORD_LENGTH} to ${newPassword.maxLength} characters.`,
      );
    }

    const store = await openStore(location);
    await addStaff({ store, clock: systemClock }, { email, password }).finally(() => store.close());
    console.log(`${email} can now sign in as staff.`);
    // Standard input may still be open, and would keep the process waiting.
    process.stdin.destroy();
  });
