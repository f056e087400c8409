import { Refusal } from "@twonoons/common";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

// On the web, the sign-in popup runs this to post the redirect URL to its opener.
maybeCompleteAuthSession();

/** Opens the provider's sign-in page. Returns `{ code, code_verifier }`, or null if dismissed. */
export async function requestAuthorizationCode({
  client_id,
  authorization_endpoint,
  redirect_uri,
  extra_params,
}) {
  const request = new AuthRequest({
    clientId: client_id,
    redirectUri: redirect_uri,
    scopes: ["openid", "email"],
    extraParams: extra_params,
    // The server's callback route selects its redirect target by this prefix.
    state: `${Platform.OS === "web" ? "web" : "app"}.${randomUUID()}`,
  });
  const authorizationUrl = await request.makeAuthUrlAsync({
    authorizationEndpoint: authorization_endpoint,
  });
  const returnUrl = makeRedirectUri({ native: "twonoons://signed-in", path: "signed-in" });
  const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
  if (result.type !== "success") return null;

  const { type, params } = request.parseReturnUrl(result.url);
  if (type !== "success") throw new Refusal("platform_refused");
  return { code: params.code, code_verifier: request.codeVerifier };
}
