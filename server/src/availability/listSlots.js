import { Refusal } from "@twonoons/common";
import { LRUCache } from "lru-cache";
import { busyCheck, freeSlots } from "./freeSlots.js";
import { findSchedule } from "./queries.js";
import { readBusy, readSchedule } from "./schedule.js";
import { offsetAt } from "./zones.js";

// Serializing a Date is slow, and most hosts' slots share the same instants.
const isoStrings = new LRUCache({
  max: 5000,
  memoMethod: (timestamp) => new Date(timestamp).toISOString(),
});

export async function listSlots(ctx, { id }) {
  const found = await findSchedule(ctx, id);
  if (!found) throw new Refusal("not_available");
  const schedule = readSchedule(found.schedule, ctx.now);
  const isViewerBusy = busyCheck(readBusy(found.viewer_busy));
  return {
    items: freeSlots(schedule).map(({ start_at, end_at }) => ({
      start_at: isoStrings.memo(start_at.getTime()),
      end_at: isoStrings.memo(end_at.getTime()),
      host_offset: offsetAt(schedule.timeZone, start_at.getTime()),
      viewer_busy: isViewerBusy(start_at.getTime(), end_at.getTime()),
    })),
  };
}
