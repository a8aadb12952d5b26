import { type Command, program } from "commander";
import { version } from "../../../package.json";
import { withEnvironment } from "./environment";
import { failureText } from "./failures";

const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => withEnvironment((await import("./commands/serve")).serveCommand),
  import: async () => withEnvironment((await import("./commands/import")).importCommand),
  "add-staff": async () => withEnvironment((await import("./commands/addStaff")).addStaffCommand),
  backup: async () => withEnvironment((await import("./commands/backup")).backupCommand),
  restore: async () => withEnvironment((await import("./commands/backup")).restoreCommand),
  // These two must never pick up a real library's variables.
  demo: async () =>
    withEnvironment((await import("./commands/demo")).demoCommand, "LIBRARY_PATRON_DEMO"),
  "stand-in": async () =>
    withEnvironment((await import("./commands/standIn")).standInCommand, "LIBRARY_PATRON_STAND_IN"),
};

program.name("library-patron").description("The server of the Library Patron app").version(version);

// The web server's libraries take half a second and 60 MB, which an import or a backup can spare.
const named = Object.entries(COMMANDS).filter(([name]) => name === process.argv[2]);
for (const [, load] of named.length ? named : Object.entries(COMMANDS))
  program.addCommand(await load());

await program.parseAsync().catch((error: unknown) => program.error(`error: ${failureText(error)}`));
