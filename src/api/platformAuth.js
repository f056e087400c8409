import { requestAuthorizationCode } from "../services/platformSignIn";
import { callApi } from "./client";

/** Runs the OIDC flow of `provider`. Returns `{ provider, id_token, nonce }`, or null if dismissed. */
export async function requestIdentityProof(provider) {
  const { nonce, ...authorization } = await callApi("beginPlatform", { provider });
  const grant = await requestAuthorizationCode(authorization);
  if (!grant) return null;
  const { id_token } = await callApi("exchangePlatformCode", { provider, ...grant });
  return { provider, id_token, nonce };
}
