import * as z from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { requireVisible } from "../profiles/view.js";
import { listReceived, listWritten } from "./queries.js";
import { replyToReview, writeReview } from "./write.js";

const keyCursor = z.tuple([z.int()]);
const keyIn = (cursor) => readCursor(cursor, keyCursor)[0];

const pageOf = (rows) =>
  toPage(
    rows,
    (row) => [row.sort_key],
    ({ sort_key, ...review }) => review,
  );

export const routes = {
  writeReview,
  replyToReview,
  async reviews(ctx, input) {
    const rows = await listReceived(ctx, input, keyIn(input.cursor));
    if (rows.length === 0 && input.id !== ctx.me) await requireVisible(ctx, input.id);
    return pageOf(rows);
  },
  writtenReviews: async (ctx, { cursor }) => pageOf(await listWritten(ctx, keyIn(cursor))),
};
