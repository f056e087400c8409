import { Image } from "expo-image";
import { callApi } from "../api/client";
import { clearCredentials, initializeCredentials, saveTokens } from "../api/credentials";
import { queryClient } from "../api/queryClient";
import { clearQueryCache } from "../api/queryPersistence";
import { i18n } from "../locales/i18n";
import { createPersistentStore, runSignOutListeners } from "./persistence";
import { showToast } from "./toasts";

export const useSession = createPersistentStore("session", { profileId: null }, ({ profileId }) => {
  if (profileId) initializeCredentials(profileId, handleSessionExpired);
});

function handleSessionExpired() {
  clearSession();
  showToast({ variant: "info", title: i18n.t("auth.ended") });
}

export async function startSession(tokens) {
  queryClient.clear();
  initializeCredentials(tokens.profile_id, handleSessionExpired);
  await saveTokens(tokens);
  useSession.setState({ profileId: tokens.profile_id });
}

/** Deletes the user's tokens, caches, stores and reminders from this device. */
export async function clearSession() {
  useSession.setState({ profileId: null });
  await Promise.all([
    clearCredentials(),
    clearQueryCache(),
    runSignOutListeners(),
    Image.clearDiskCache(),
  ]);
}

/** Clears the local session even if the server is unreachable. */
export async function signOut() {
  await callApi("signOut").catch(() => {});
  await clearSession();
}
