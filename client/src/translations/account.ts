export const en = {
  signOut: "Sign out",
  refusals: {},
};

export const de: typeof en = {
  signOut: "Abmelden",
  refusals: {},
};
