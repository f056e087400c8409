import { Refusal, SECOND } from "@twonoons/common";
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from "jose";

async function askProvider(url, options) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(10 * SECOND) });
    if (response.status >= 500) throw new Error(`${url} answered ${response.status}`);
    return await response.json();
  } catch (cause) {
    throw new Refusal("platform_unavailable", {}, { cause });
  }
}

/** Apple has no fixed client secret: it wants a short-lived token signed with the team's key. */
async function clientSecretOf({ CLIENT_SECRET, PRIVATE_KEY, KEY_ID, TEAM_ID, CLIENT_ID, ISSUER }) {
  if (!PRIVATE_KEY) return CLIENT_SECRET;
  return new SignJWT({ iss: TEAM_ID, sub: CLIENT_ID, aud: ISSUER })
    .setProtectedHeader({ alg: "ES256", kid: KEY_ID })
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(PRIVATE_KEY, "ES256"));
}

function createProvider(config, redirect_uri) {
  let discovered;

  async function discover() {
    if (discovered) return discovered;
    const base = config.ISSUER.replace(/\/$/, "");
    const found = await askProvider(`${base}/.well-known/openid-configuration`);
    if (!found.jwks_uri) throw new Refusal("platform_unavailable");
    return (discovered = { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri)) });
  }

  return {
    authorization: async (nonce) => ({
      client_id: config.CLIENT_ID,
      authorization_endpoint: (await discover()).authorization_endpoint,
      redirect_uri,
      // Apple answers only by form when the e-mail address is asked for.
      extra_params: config.PRIVATE_KEY ? { nonce, response_mode: "form_post" } : { nonce },
    }),

    async exchange({ code, code_verifier }) {
      const client_secret = await clientSecretOf(config);
      const body = new URLSearchParams({
        grant_type: "authorization_code",
        client_id: config.CLIENT_ID,
        ...(client_secret && { client_secret }),
        code,
        code_verifier,
        redirect_uri,
      });
      const { token_endpoint } = await discover();
      const { id_token } = await askProvider(token_endpoint, { method: "POST", body });
      if (!id_token) throw new Refusal("platform_refused");
      return { id_token };
    },

    async claimsOf(idToken, currentDate) {
      const { keys } = await discover();
      try {
        const { payload } = await jwtVerify(idToken, keys, {
          // Google's tokens name their issuer with or without the scheme.
          issuer: [config.ISSUER, config.ISSUER.replace("https://", "")],
          audience: config.CLIENT_ID,
          requiredClaims: ["sub", "exp", "nonce"],
          currentDate,
        });
        return payload;
      } catch (cause) {
        const isVerdict =
          cause instanceof errors.JOSEError && !(cause instanceof errors.JWKSTimeout);
        throw new Refusal(isVerdict ? "platform_refused" : "platform_unavailable", {}, { cause });
      }
    },
  };
}

/** The OpenID Connect providers that the settings name. */
export function createProviders({ providers, PUBLIC_URL }) {
  const callback = `${PUBLIC_URL}/auth/platform/callback`;
  const byId = new Map(providers.map((config) => [config.id, createProvider(config, callback)]));
  return {
    get(id) {
      if (!byId.has(id)) throw new Refusal("not_found");
      return byId.get(id);
    },
  };
}
