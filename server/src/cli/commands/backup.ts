import { Command } from "commander";
import { backUp, restore } from "../../models/backup";
import type { StoreLocation } from "../../models/openStore";
import { withLocation } from "../options";

export const backupCommand = withLocation(new Command("backup"))
  .description("copy the whole library to one file, also while the server runs")
  .argument("<file>", "the backup to write; it must not exist")
  .action(async (file: string, location: StoreLocation) => {
    await backUp(location, file);
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = withLocation(new Command("restore"))
  .description("make a library from a backup, in a new folder or an empty database")
  .argument("<file>", "a file that `backup` wrote")
  .action(async (file: string, location: StoreLocation) => {
    await restore(location, file);
    console.log(`Restored from ${file}.`);
  });
