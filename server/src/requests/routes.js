import { field } from "@twonoons/common";
import * as z from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { partnerOffset } from "../meetings/view.js";
import { acceptRequest } from "./accept.js";
import { cancelRequest, declineRequest } from "./close.js";
import { listRequests } from "./queries.js";
import { sendRequests } from "./send.js";

const SECTIONS = ["incoming", "outgoing", "closed"];
const sectionCursor = z.tuple([z.int32(), field.instant, field.id]);

const keyOf = (row) => [row.section, row.start_at, row.id];
const present = (row) => ({
  ...row,
  section: SECTIONS[row.section],
  partner_offset: partnerOffset(row, row.start_at),
});

export const routes = {
  async sendRequests(ctx, sheet) {
    await ctx.limit("requests", ctx.me);
    return sendRequests(ctx, sheet);
  },
  requests: async (ctx, { cursor }) =>
    toPage(await listRequests(ctx, readCursor(cursor, sectionCursor)), keyOf, present),
  acceptRequest,
  declineRequest,
  cancelRequest,
};
