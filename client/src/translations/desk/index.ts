import * as lists from "./lists";
import * as patrons from "./patrons";
import * as scanning from "./scanning";
import * as setup from "./setup";

export const en = {
  ...lists.en,
  ...patrons.en,
  ...scanning.en,
  ...setup.en,
  screens: {
    Patrons: "Find a patron",
    Patron: "Patron",
    Copy: "Look up a copy",
    PendingReturns: "Pending returns",
    OverdueLoans: "Overdue loans",
    HoldShelf: "Hold shelf",
    HoldTasks: "Hold-shelf tasks",
    ReshelveTasks: "To reshelve",
    DropPointTasks: "Drop-point problems",
    DeskActivity: "Staff activity",
    DeskSettings: "Circulation settings",
    MachineTokens: "Machine tokens",
    CatalogueImport: "Import the catalogue",
  },
  groups: { circulation: "Circulation", services: "Services", administration: "Administration" },
};

export const de: typeof en = {
  ...lists.de,
  ...patrons.de,
  ...scanning.de,
  ...setup.de,
  screens: {
    Patrons: "Person suchen",
    Patron: "Nutzerkonto",
    Copy: "Exemplar nachschlagen",
    PendingReturns: "Angekündigte Rückgaben",
    OverdueLoans: "Überfällige Ausleihen",
    HoldShelf: "Abholregal",
    HoldTasks: "Aufgaben am Abholregal",
    ReshelveTasks: "Zurück ins Regal",
    DropPointTasks: "Unklare Rückgaben",
    DeskActivity: "Protokoll",
    DeskSettings: "Einstellungen",
    MachineTokens: "Geräte-Token",
    CatalogueImport: "Katalog importieren",
  },
  groups: { circulation: "Ausleihe", services: "Angebote", administration: "Verwaltung" },
};
