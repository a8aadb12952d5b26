export const en = {
  card: "Library card",
  unread: "Notices, {{number}} unread",
  dueSoon: "Due soon",
  overdueBlocks_one: "Renew or bring this back to borrow again.",
  overdueBlocks_other: "Renew or bring these back to borrow again.",
  nothingDue: "Nothing due soon",
  nextDue: "Next, on {{when}}: {{title}}",
  noLoans: "Nothing on loan",
  noLoansText: "Find your next book in the catalogue.",
};

export const de: typeof en = {
  card: "Ausweis",
  unread: "Mitteilungen, {{number}} ungelesen",
  dueSoon: "Bald fällig",
  overdueBlocks_one: "Verlängern oder zurückbringen, um wieder auszuleihen.",
  overdueBlocks_other: "Alle verlängern oder zurückbringen, um wieder auszuleihen.",
  nothingDue: "Demnächst ist nichts fällig",
  nextDue: "Als Nächstes am {{when}}: {{title}}",
  noLoans: "Nichts ausgeliehen",
  noLoansText: "Finden Sie Ihr nächstes Buch im Katalog.",
};
