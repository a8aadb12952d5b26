export const en = {
  deleteTitle: "Delete “{{name}}”?",
  deleted: "Deleted",
  pickFailed: "This file could not be opened.",
  period: {
    date: "Date",
    from: "Start",
    to: "End",
    lastDate: "Last day, if it runs longer",
    endFirst: "Enter an end after the start.",
  },
};

export const de: typeof en = {
  deleteTitle: "„{{name}}“ löschen?",
  deleted: "Gelöscht",
  pickFailed: "Diese Datei ließ sich nicht öffnen.",
  period: {
    date: "Datum",
    from: "Beginn",
    to: "Ende",
    lastDate: "Letzter Tag, falls mehrtägig",
    endFirst: "Geben Sie ein Ende nach dem Beginn an.",
  },
};
