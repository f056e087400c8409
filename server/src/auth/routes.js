import { sendCode } from "./codes.js";
import { changePassword, resetPassword, signIn, signUp } from "./passwords.js";
import { beginPlatform, linkIdentity, platformSignIn, returnAddress } from "./platform.js";
import { deleteIdentity } from "./queries.js";
import { clearRefreshCookie, handOver, readRefreshCookie } from "./refreshCookie.js";
import { endSessions, refreshSession } from "./sessions.js";

const limited = (handler) => async (ctx, input, http) => {
  await ctx.limit("signInsFromClient", http.request.ip);
  return handler(ctx, input, http);
};

const givingTokens = (handler) => async (ctx, input, http) =>
  handOver(ctx, http, await handler(ctx, input, http));

export const routes = {
  async sendCode(ctx, input, { request, language }) {
    await ctx.limit("codesFromClient", request.ip);
    await ctx.limit("codesForAddress", input.email);
    await sendCode(ctx, input, language);
  },
  signUp: limited(givingTokens(signUp)),
  signIn: limited(givingTokens(signIn)),
  resetPassword: limited(givingTokens(resetPassword)),
  refresh: givingTokens((ctx, { refresh_token }, { request }) =>
    refreshSession(ctx, refresh_token ?? readRefreshCookie(request)),
  ),
  async signOut(ctx, { everywhere }, { response }) {
    await endSessions(ctx, { accountId: ctx.me, only: everywhere ? null : ctx.sessionId });
    clearRefreshCookie(ctx, response);
  },
  changePassword,

  beginPlatform: limited(beginPlatform),
  platformReturn: returnAddress,
  platformFormReturn: returnAddress,
  exchangePlatformCode: limited((ctx, input) => ctx.providers.get(input.provider).exchange(input)),
  platformSignIn: limited(givingTokens(platformSignIn)),
  linkIdentity,
  unlinkIdentity: deleteIdentity,
};
