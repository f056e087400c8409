import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "@twonoons/common";
import { redeemCode } from "./codes.js";
import { createAccount } from "./createAccount.js";
import { findAccount, ownAccount, savePassword } from "./queries.js";
import { endSessions, startSession } from "./sessions.js";

// Checked in place of a missing password, so that an unknown address takes just as long.
const DECOY_HASH = await hash(randomUUID());
const isPasswordOf = (account, password) => verify(account?.password_hash ?? DECOY_HASH, password);

export async function signUp(ctx, input, { language }) {
  await redeemCode(ctx, "signup", input);
  const passwordHash = await hash(input.password);
  const account = await createAccount(ctx, { email: input.email, passwordHash, language });
  return startSession(ctx, account.id);
}

export async function signIn(ctx, { email, password }, { request }) {
  // The tighter limit is per client, so that one stranger cannot lock the owner out.
  await ctx.limit("passwordsFromClient", `${request.ip} ${email}`);
  await ctx.limit("passwordsForAddress", email);
  const account = await findAccount(ctx, email);
  if (!(await isPasswordOf(account, password))) throw new Refusal("wrong_credentials");
  return startSession(ctx, account.id);
}

export async function resetPassword(ctx, input) {
  await redeemCode(ctx, "reset", input);
  const account = await findAccount(ctx, input.email);
  if (!account) throw new Refusal("wrong_code");
  await savePassword(ctx, account.id, await hash(input.password));
  await endSessions(ctx, { accountId: account.id });
  return startSession(ctx, account.id);
}

export async function changePassword(ctx, { current_password, password }) {
  const account = await ownAccount(ctx);
  await ctx.limit("passwordsForAddress", account.email);
  if (!(await isPasswordOf(account, current_password))) throw new Refusal("wrong_password");
  await savePassword(ctx, ctx.me, await hash(password));
  await endSessions(ctx, { accountId: ctx.me, except: ctx.sessionId });
}
