import { Refusal } from "@twonoons/common";
import { LRUCache } from "lru-cache";
import { contextOf } from "../context.js";
import { confirmSession } from "./sessionQueries.js";
import { ACCESS_TOKEN_LIFE, readAccessToken } from "./tokens.js";

/**
 * Turns an access token into its session. A token is looked up once and then remembered, which is
 * safe only while this process hears of ended sessions; without that link every use is looked up.
 */
export function createSessionGuard(services) {
  const known = new LRUCache({ max: 50_000 });
  const ended = new LRUCache({ max: 200_000, ttl: ACCESS_TOKEN_LIFE });
  let isCacheTrusted = false;

  async function lookUp(token) {
    const ctx = contextOf(services);
    const { id, generation, expiresAt } = await readAccessToken(ctx, token);
    const row = await confirmSession(ctx, id, generation);
    if (!row) throw new Refusal("signed_out");
    const session = { id, expiresAt, profileId: row.account_id, isMember: row.is_member };
    if (isCacheTrusted && session.isMember) known.set(token, session);
    return session;
  }

  return {
    async check(token) {
      const session = known.get(token) ?? (await lookUp(token));
      if (ended.has(session.id)) throw new Refusal("signed_out");
      if (session.expiresAt <= services.clock.now()) throw new Refusal("token_expired");
      return session;
    },
    end: (sessionId) => ended.set(sessionId, true),
    trustCache(isTrusted) {
      isCacheTrusted = isTrusted;
      known.clear();
    },
  };
}
