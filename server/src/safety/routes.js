import { block } from "./block.js";
import { deleteBlock, listBlocks } from "./queries.js";
import { fileReport } from "./reports.js";

export const routes = {
  blocks: async (ctx) => ({ items: await listBlocks(ctx) }),
  block,
  unblock: deleteBlock,
  async report(ctx, report) {
    await ctx.limit("reports", ctx.me);
    await fileReport(ctx, report);
  },
};
