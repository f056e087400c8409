import * as SecureStore from "expo-secure-store";

const STORAGE_KEY = "refresh_token";
// A call continues while the phone is locked, and must still be able to refresh its token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  headers: {},
  readToken: async () => (await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)) ?? undefined,
  writeToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
