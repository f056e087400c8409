// The access token is kept in memory only. The refresh token is kept in tokenStore.
import { api, Refusal } from "@twonoons/common";
import { tokenStore } from "../services/tokenStore";
import { sendRequest } from "./http";

let activeCredentials = null;

/** `onExpired` is called when the server rejects the session with status 401. */
export function initializeCredentials(profileId, onExpired) {
  activeCredentials = { profileId, onExpired, accessToken: null, pendingRefresh: null };
}

export async function saveTokens({ access_token, refresh_token }) {
  activeCredentials.accessToken = access_token;
  await tokenStore.writeToken(refresh_token);
}

export function clearCredentials() {
  activeCredentials = null;
  return tokenStore.deleteToken();
}

async function refreshAccessToken(credentials) {
  const tokens = await sendRequest(api.refresh, { refresh_token: await tokenStore.readToken() });
  // The user may have signed out meanwhile, or another tab may have switched accounts.
  if (credentials !== activeCredentials || tokens.profile_id !== credentials.profileId) {
    throw new Refusal("signed_out");
  }
  await saveTokens(tokens);
  return tokens.access_token;
}

/** Returns an access token other than `expiredToken`. Concurrent callers share one refresh. */
function getAccessToken(credentials, expiredToken = null) {
  if (credentials.accessToken !== expiredToken) return credentials.accessToken;
  credentials.pendingRefresh ??= refreshAccessToken(credentials).finally(() => {
    credentials.pendingRefresh = null;
  });
  return credentials.pendingRefresh;
}

/** Runs `request(accessToken)`, and retries it once with a new token after "token_expired". */
export async function runWithAccessToken(request) {
  const credentials = activeCredentials;
  if (!credentials) throw new Refusal("signed_out");
  try {
    const accessToken = await getAccessToken(credentials);
    const result = await request(accessToken).catch(async (error) => {
      if (error.code !== "token_expired") throw error;
      return request(await getAccessToken(credentials, accessToken));
    });
    if (credentials !== activeCredentials) throw new Refusal("signed_out");
    return result;
  } catch (error) {
    if (error.status === 401 && credentials === activeCredentials) credentials.onExpired();
    throw error;
  }
}
