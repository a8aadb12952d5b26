const KEY = "session";

/** A browser has no keychain. */
export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value: string) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
