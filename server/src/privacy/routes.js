import { pipeline } from "node:stream/promises";
import { clearRefreshCookie } from "../auth/refreshCookie.js";
import { deleteAccount } from "./deletion.js";
import { exportData } from "./exportData.js";

export const routes = {
  async exportData(ctx, _input, { response }) {
    await ctx.limit("exports", ctx.me);
    await pipeline(await exportData(ctx), response.attachment("twonoons.zip"));
  },
  async deleteAccount(ctx, _input, { response }) {
    await deleteAccount(ctx);
    ctx.guard.end(ctx.sessionId);
    clearRefreshCookie(ctx, response);
  },
};
