import { program } from "commander";
import { version } from "../../../package.json";
import { addStaffCommand } from "./commands/addStaff";
import { backupCommand, restoreCommand } from "./commands/backup";
import { demoCommand } from "./commands/demo";
import { importCommand } from "./commands/import";
import { serveCommand } from "./commands/serve";
import { standInCommand } from "./commands/standIn";
import { withEnvironment } from "./environment";
import { failureText } from "./failures";

program
  .name("library-patron")
  .description("The server of the Library Patron app")
  .version(version)
  .addCommand(withEnvironment(serveCommand))
  .addCommand(withEnvironment(importCommand))
  .addCommand(withEnvironment(addStaffCommand))
  .addCommand(withEnvironment(backupCommand))
  .addCommand(withEnvironment(restoreCommand))
  // These two must never pick up a real library's variables.
  .addCommand(withEnvironment(demoCommand, "LIBRARY_PATRON_DEMO"))
  .addCommand(withEnvironment(standInCommand, "LIBRARY_PATRON_STAND_IN"));

await program.parseAsync().catch((error: unknown) => program.error(`error: ${failureText(error)}`));
