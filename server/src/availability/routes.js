import { requireVisible } from "../profiles/view.js";
import { calendarWeek } from "./calendar.js";
import * as edits from "./edit.js";
import { listSlots } from "./listSlots.js";
import { offsetAt } from "./zones.js";

export const routes = {
  ...edits,
  calendarWeek,
  freeSlots: listSlots,
  async clockOf(ctx, { id, at }) {
    const { time_zone } = await requireVisible(ctx, id);
    return { utc_offset: offsetAt(time_zone, at) };
  },
};
