export const en = {
  patron: {
    search: "Name, e-mail or card",
    scanCard: "Scan a card",
    scanCardHint: "Point the camera at the library card",
    noMatch: "No patron matches",
    noMatchText: "Try a part of the name. A typed card number works only once it is verified.",
    narrow: "There may be more. Type more of the name.",
    staff: "Library staff",
    loans: "Loans ({{open}} of {{limit}})",
    noLoans: "Nothing is on loan.",
    reservations: "Reservations",
    noReservations: "Nothing is reserved.",
    waiting: "Number {{position}} in the queue",
  },
  standing: {
    title: "Account",
    verifyHint: "You have seen their ID",
    withCard: "You have seen their ID and card {{cardNumber}}",
    grant: {
      title: "Make {{name}} library staff?",
      message:
        "Staff see every patron's loans, and can change the settings and other people's roles.",
      confirm: "Grant",
    },
    remove: {
      title: "Remove {{name}} from the staff?",
      message: "They keep their account as a patron.",
      confirm: "Remove",
    },
  },
  reset: {
    issue: "Give a password-reset code",
    help: "It works once, for {{email}}, until {{time}}. The patron enters it under “Forgot your password?”.",
  },
};

export const de: typeof en = {
  patron: {
    search: "Name, E-Mail, Ausweis",
    scanCard: "Ausweis scannen",
    scanCardHint: "Richten Sie die Kamera auf den Ausweis",
    noMatch: "Niemand gefunden",
    noMatchText:
      "Versuchen Sie einen Teil des Namens. Eine selbst eingetragene Ausweisnummer gilt erst nach der Bestätigung.",
    narrow: "Es gibt vielleicht weitere. Geben Sie mehr vom Namen ein.",
    staff: "Personal",
    loans: "Ausleihen ({{open}}\u00a0von\u00a0{{limit}})",
    noLoans: "Es ist nichts ausgeliehen.",
    reservations: "Vormerkungen",
    noReservations: "Es ist nichts vorgemerkt.",
    waiting: "Platz {{position}} in der Warteschlange",
  },
  standing: {
    title: "Konto",
    verifyHint: "Sie haben den Lichtbild\u00adausweis gesehen",
    withCard: "Sie haben Lichtbild\u00adausweis und Karte {{cardNumber}} gesehen",
    grant: {
      title: "{{name}} zum Personal hinzufügen?",
      message: "Das Personal sieht alle Ausleihen und kann Einstellungen und Rollen ändern.",
      confirm: "Hinzufügen",
    },
    remove: {
      title: "{{name}} aus dem Personal entfernen?",
      message: "Das Nutzerkonto bleibt bestehen.",
      confirm: "Entfernen",
    },
  },
  reset: {
    issue: "Code für neues Passwort ausgeben",
    help: "Der Code für {{email}} gilt einmalig bis {{time}}. Er wird unter „Passwort vergessen?“ eingegeben.",
  },
};
