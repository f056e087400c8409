import { MINUTE, Refusal } from "@twonoons/common";
import { markActive } from "../profiles/queries.js";
import { deleteSessions, findSession, insertSession, rotateSession } from "./sessionQueries.js";
import { issueTokens, readRefreshToken } from "./tokens.js";

const RACE_GRACE = MINUTE;

export async function startSession(ctx, accountId) {
  const session = await insertSession(ctx, accountId);
  if (!session) throw new Refusal("account_suspended", { contact: ctx.settings.CONTACT_EMAIL });
  await markActive(ctx, accountId);
  return issueTokens(ctx, session);
}

/** Other processes hear of this from the database; this one need not wait for that. */
export async function endSessions(ctx, which) {
  for (const { id } of await deleteSessions(ctx, which)) ctx.guard.end(id);
}

export async function refreshSession(ctx, refreshToken) {
  const claim = readRefreshToken(ctx, refreshToken);
  const session = (await rotateSession(ctx, claim)) ?? (await excuseOldToken(ctx, claim));
  await markActive(ctx, session.account_id);
  return issueTokens(ctx, session);
}

/**
 * The token before the current one is innocent if the reply that replaced it was never used, or if
 * two tabs refreshed together. Any other old token is a copy, and ends the sign-in.
 */
async function excuseOldToken(ctx, claim) {
  const session = await findSession(ctx, claim.id);
  if (!session) throw new Refusal("signed_out");
  const isUnsettled = !session.received_at || ctx.now - session.received_at < RACE_GRACE;
  if (claim.generation === session.generation - 1 && isUnsettled) return session;
  await endSessions(ctx, { accountId: session.account_id, only: session.id });
  throw new Refusal("signed_out");
}
