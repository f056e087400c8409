import { calendarFile } from "./calendarFile.js";
import { acceptTime, cancelMeeting, dropSuggestion, suggestTime } from "./change.js";
import { listMeetings, requireMeeting, showMeeting } from "./view.js";

export const routes = {
  meetings: listMeetings,
  meeting: showMeeting,
  cancelMeeting,
  async suggestTime(ctx, input) {
    await ctx.limit("requests", ctx.me);
    return suggestTime(ctx, input);
  },
  acceptTime,
  dropSuggestion,
  async meetingCalendar(ctx, { id }, { response, language }) {
    const { content } = calendarFile(ctx, await requireMeeting(ctx, id), { language });
    response.attachment("twonoons.ics").send(content);
  },
};
