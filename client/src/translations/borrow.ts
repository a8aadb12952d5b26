export const en = {
  borrow: "Borrow",
  scanToBorrow: "Scan to borrow",
  scanHint: "Scan the library's label, not the ISBN",
  barcode: "Barcode",
  typeIt: "Or type it here",
  atTheDesk: "Borrow at the desk",
  deskReasons: {
    denied: "Self-checkout needs your location.",
    self_checkout_off: "This library has not switched self-checkout on.",
    not_verified: "Once staff have verified your account, you can use self-checkout.",
  },
  showCard: "Show my library card",
  openLoans: "Open My Loans",
  otherTitle: "That is another title",
  otherTitleText: "This label belongs to “{{title}}”.",
  borrowOther: "Borrow it",
  receipt: "Borrowed",
  yours: "Yours to take",
  scanAnother: "Scan another",
  location: {
    checking: "Checking that you are in the library…",
    inside: "You are in the library",
    outside: {
      title: "You are not in the library",
      text: "It is about {{distance}} away. Self-checkout works only there.",
    },
    unsure: {
      title: "Your position is too rough",
      text: "It is only known to within {{accuracy}}. Turn on Wi-Fi or step towards a window, or borrow at the desk.",
    },
    denied: {
      title: "Borrow at the desk",
      text: "To borrow by yourself, allow this app to use your location. It only checks that you are in the library, and is not stored.",
    },
    servicesOff: {
      title: "Location is switched off",
      text: "Switch it on in your phone's settings, or borrow at the desk.",
    },
    approximate: {
      title: "Precise location is needed",
      text: "An approximate location can't show that you are in the building. Allow precise location for this app, or borrow at the desk.",
    },
    noFix: {
      title: "Your position could not be found",
      text: "Turn on Wi-Fi or step towards a window, or borrow at the desk.",
    },
  },
};

export const de: typeof en = {
  borrow: "Ausleihen",
  scanToBorrow: "Scannen und ausleihen",
  scanHint: "Unser Etikett scannen, nicht die ISBN",
  barcode: "Barcode",
  typeIt: "Oder eintippen",
  atTheDesk: "An der Theke ausleihen",
  deskReasons: {
    denied: "Die Selbstausleihe braucht Ihren Standort.",
    self_checkout_off: "Diese Bibliothek bietet keine Selbstausleihe an.",
    not_verified: "Sobald Ihr Konto dort bestätigt ist, können Sie selbst ausleihen.",
  },
  showCard: "Meinen Ausweis zeigen",
  openLoans: "Meine Ausleihen öffnen",
  otherTitle: "Das ist ein anderer Titel",
  otherTitleText: "Dieses Etikett gehört zu „{{title}}“.",
  borrowOther: "Ausleihen",
  receipt: "Ausgeliehen",
  yours: "Verbucht",
  scanAnother: "Weiteres scannen",
  location: {
    checking: "Wir prüfen, ob Sie in der Bibliothek sind …",
    inside: "Sie sind in der Bibliothek",
    outside: {
      title: "Sie sind nicht in der Bibliothek",
      text: "Sie ist etwa {{distance}} entfernt. Die Selbstausleihe geht nur dort.",
    },
    unsure: {
      title: "Ihr Standort ist zu ungenau",
      text: "Er ist nur auf {{accuracy}} genau. Schalten Sie WLAN ein, gehen Sie an ein Fenster oder leihen Sie an der Theke aus.",
    },
    denied: {
      title: "An der Theke ausleihen",
      text: "Um selbst auszuleihen, erlauben Sie der App den Standort. Er zeigt nur, dass Sie in der Bibliothek sind, und wird nicht gespeichert.",
    },
    servicesOff: {
      title: "Die Ortung ist ausgeschaltet",
      text: "Schalten Sie sie in den Einstellungen ein, oder leihen Sie an der Theke aus.",
    },
    approximate: {
      title: "Der genaue Standort wird gebraucht",
      text: "Ein ungefährer Standort zeigt nicht, ob Sie im Gebäude sind. Erlauben Sie den genauen Standort, oder leihen Sie an der Theke aus.",
    },
    noFix: {
      title: "Ihr Standort wurde nicht gefunden",
      text: "Schalten Sie WLAN ein, gehen Sie an ein Fenster oder leihen Sie an der Theke aus.",
    },
  },
};
