import { CopyScreen } from "../../screens/desk/copies/CopyScreen";
import { ActivityScreen } from "../../screens/desk/lists/ActivityScreen";
import { HoldShelfScreen } from "../../screens/desk/lists/HoldShelfScreen";
import { LoanListScreen } from "../../screens/desk/lists/LoanListScreen";
import { TaskListScreen } from "../../screens/desk/lists/TaskListScreen";
import { PatronScreen } from "../../screens/desk/patrons/PatronScreen";
import { PatronsScreen } from "../../screens/desk/patrons/PatronsScreen";
import { CatalogueImportScreen } from "../../screens/desk/setup/CatalogueImportScreen";
import { MachineTokensScreen } from "../../screens/desk/setup/MachineTokensScreen";
import { SettingsScreen } from "../../screens/desk/setup/SettingsScreen";
import type { ScreenEntry, ScreenTable } from "../screenTable";

export type DeskParams = {
  Patrons: undefined;
  Patron: { id: string };
  Copy: { barcode?: string } | undefined;
  PendingReturns: undefined;
  OverdueLoans: undefined;
  HoldShelf: undefined;
  HoldTasks: undefined;
  ReshelveTasks: undefined;
  DropPointTasks: undefined;
  DeskActivity: undefined;
  DeskSettings: undefined;
  MachineTokens: undefined;
  CatalogueImport: undefined;
};

const entry = (
  name: keyof DeskParams,
  component: ScreenEntry["component"],
  path: string,
  width: ScreenEntry["width"] = "wide",
): ScreenEntry => ({
  component,
  title: `desk.screens.${name}`,
  path: `desk/${path}`,
  width,
  staff: true,
});

export const deskScreens: ScreenTable<DeskParams> = {
  Patrons: entry("Patrons", PatronsScreen, "patrons", "normal"),
  Patron: entry("Patron", PatronScreen, "patrons/:id"),
  Copy: entry("Copy", CopyScreen, "copy"),
  PendingReturns: entry("PendingReturns", LoanListScreen, "returns"),
  OverdueLoans: entry("OverdueLoans", LoanListScreen, "overdue"),
  HoldShelf: entry("HoldShelf", HoldShelfScreen, "holds"),
  HoldTasks: entry("HoldTasks", TaskListScreen, "hold-tasks"),
  ReshelveTasks: entry("ReshelveTasks", TaskListScreen, "reshelve"),
  DropPointTasks: entry("DropPointTasks", TaskListScreen, "drop-points"),
  DeskActivity: entry("DeskActivity", ActivityScreen, "activity"),
  DeskSettings: entry("DeskSettings", SettingsScreen, "settings"),
  MachineTokens: entry("MachineTokens", MachineTokensScreen, "tokens", "normal"),
  CatalogueImport: entry("CatalogueImport", CatalogueImportScreen, "import", "normal"),
};
