import * as SecureStore from "expo-secure-store";

const KEY = "session";

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value: string) => SecureStore.setItemAsync(KEY, value),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
