import { Refusal } from "@twonoons/common";
import { busyCheck, freeSlots } from "./freeSlots.js";
import { findSchedule } from "./queries.js";
import { readBusy, readSchedule } from "./schedule.js";
import { offsetAt } from "./zones.js";

export async function listSlots(ctx, { id }) {
  const found = await findSchedule(ctx, id);
  if (!found) throw new Refusal("not_available");
  const schedule = readSchedule(found.schedule, ctx.now);
  const isViewerBusy = busyCheck(readBusy(found.viewer_busy));
  return {
    items: freeSlots(schedule).map(({ start_at, end_at }) => ({
      start_at,
      end_at,
      host_offset: offsetAt(schedule.timeZone, start_at.getTime()),
      viewer_busy: isViewerBusy(start_at.getTime(), end_at.getTime()),
    })),
  };
}
