import { readCursor, timeCursor, toPage } from "../http/paging.js";
import { findVisible } from "../profiles/queries.js";
import { requireVisible } from "../profiles/view.js";
import { describeConversation, listConversations, listMessages, markRead } from "./queries.js";
import { sendMessage } from "./send.js";

export const routes = {
  async conversations(ctx, { cursor }) {
    const rows = await listConversations(ctx, readCursor(cursor, timeCursor));
    return toPage(rows, (row) => [row.last_message_at, row.partner_id]);
  },
  conversation: describeConversation,
  messages: listMessages,
};

export const events = {
  "message:send": sendMessage,

  async "message:read"(ctx, input) {
    const read = await markRead(ctx, input);
    if (!read) return;
    const { partner_id } = input;
    const told = (await findVisible(ctx, partner_id)) ? [ctx.me, partner_id] : [ctx.me];
    const receipt = { reader_id: ctx.me, sender_id: partner_id, read_at: ctx.now, ...read };
    ctx.realtime.emit(told, "message:read", receipt);
  },

  async "message:typing"(ctx, { partner_id }) {
    await requireVisible(ctx, partner_id);
    ctx.realtime.emit([partner_id], "message:typing", { partner_id: ctx.me });
  },
};
