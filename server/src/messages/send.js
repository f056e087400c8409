import { Refusal } from "@twonoons/common";
import { findSendSetting, findSent, insertMessage } from "./queries.js";

async function deliver(ctx, draft) {
  const { partner_id, image_key, corrects_id } = draft;
  if (partner_id === ctx.me) throw new Refusal("not_yourself");
  const [setting] = await Promise.all([findSendSetting(ctx, draft), ctx.limit("messages", ctx.me)]);
  if (!setting) throw new Refusal("not_available");
  if (image_key && !setting.images_allowed) throw new Refusal("images_not_allowed");
  if (image_key && !setting.has_image) throw new Refusal("not_found");
  if (corrects_id && !setting.corrected_text) throw new Refusal("not_found");
  if (setting.is_first) await ctx.limit("conversations", ctx.me);

  const message = await insertMessage(ctx, { ...draft, corrected_text: setting.corrected_text });
  ctx.realtime.emit([partner_id, ctx.me], "message:new", { recipient_id: partner_id, message });
  ctx.dispatcher.wake();
  return message;
}

/** A message that is already stored fails to store again, and is then acknowledged as it stands. */
export async function sendMessage(ctx, draft) {
  try {
    return await deliver(ctx, draft);
  } catch (error) {
    const stored = await findSent(ctx, draft.client_id);
    if (stored) return stored;
    throw error;
  }
}
