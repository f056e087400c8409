import { randomBytes } from "node:crypto";
import { field, Refusal } from "@twonoons/common";
import { transaction } from "../db/transaction.js";
import { createAccount } from "./createAccount.js";
import { findIdentity, insertIdentity, saveNonce, takeNonce } from "./queries.js";
import { startSession } from "./sessions.js";

/** The provider sees only the nonce's hash, so a stolen code or ID token cannot sign anyone in. */
export async function beginPlatform(ctx, { provider }) {
  const nonce = randomBytes(32).toString("base64url");
  const nonceHash = ctx.keys.hash("nonce", nonce);
  const authorization = await ctx.providers.get(provider).authorization(nonceHash);
  await saveNonce(ctx, nonceHash);
  return { nonce, ...authorization };
}

/** Providers return only to an https address, so the server passes their reply on to the app. */
export function returnAddress({ settings }, reply) {
  const app = reply.state.startsWith("web.") ? `${settings.WEB_URL}/` : "twonoons://";
  return `${app}signed-in?${new URLSearchParams(reply)}`;
}

async function proveIdentity(ctx, { provider, id_token, nonce }) {
  const claims = await ctx.providers.get(provider).claimsOf(id_token, ctx.now);
  const nonceHash = ctx.keys.hash("nonce", nonce);
  if (claims.nonce !== nonceHash || !(await takeNonce(ctx, nonceHash))) {
    throw new Refusal("platform_refused");
  }
  // Apple may send this claim as a text.
  const isConfirmed = String(claims.email_verified) === "true";
  return {
    provider,
    issuer: claims.iss.replace("https://", ""),
    subject: claims.sub,
    email: isConfirmed ? field.email.safeParse(claims.email).data : undefined,
  };
}

function signUpWith(ctx, identity, language) {
  if (!identity.email) throw new Refusal("platform_email_needed");
  return transaction(ctx, async (tx) => {
    const account = await createAccount(tx, { email: identity.email, language });
    await insertIdentity(tx, account.id, identity);
    return account;
  });
}

export async function platformSignIn(ctx, proof, { language }) {
  const identity = await proveIdentity(ctx, proof);
  const account =
    (await findIdentity(ctx, identity)) ?? (await signUpWith(ctx, identity, language));
  return startSession(ctx, account.id);
}

export async function linkIdentity(ctx, proof) {
  await insertIdentity(ctx, ctx.me, await proveIdentity(ctx, proof));
}
