import { readCursor, timeCursor, toPage } from "../http/paging.js";
import * as queries from "./queries.js";

export const routes = {
  badges: queries.countBadges,
  async notifications(ctx, { cursor }) {
    const rows = await queries.listNotifications(ctx, readCursor(cursor, timeCursor));
    return toPage(rows, (row) => [row.created_at, row.id]);
  },
  readNotifications: queries.markNotificationsRead,
  savePushToken: queries.savePushToken,
  deletePushToken: queries.deletePushToken,
};
