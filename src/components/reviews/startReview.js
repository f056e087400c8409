import { i18n } from "../../locales/i18n";
import { showSheet } from "../../store/sheets";
import ReportSheet from "../safety/ReportSheet";
import { askConfirmation } from "../ui/dialogs";
import ReviewSheet from "./ReviewSheet";

const MAX_STARS_FOR_REPORT_PROMPT = 2;

/** Opens the review sheet for `meeting`. After a low rating, offers to report the meeting. */
export async function startReview(meeting) {
  const stars = await showSheet(ReviewSheet, { meeting });
  if (!stars || stars > MAX_STARS_FOR_REPORT_PROMPT) return;

  const shouldReport = await askConfirmation({
    title: i18n.t("reviews.lowTitle"),
    body: i18n.t("reviews.lowBody"),
    confirmLabel: i18n.t("safety.report"),
    cancelLabel: i18n.t("reviews.noReport"),
  });
  if (shouldReport) await showSheet(ReportSheet, { about: "meeting", id: meeting.id });
}
