import { program } from "commander";
import { importCommand } from "./commands/import";
import { standInCommand } from "./commands/standIn";

await program
  .name("library-patron")
  .addCommand(importCommand)
  .addCommand(standInCommand)
  .parseAsync();
