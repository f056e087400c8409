import {
  describeError,
  meetingTitle,
  MINUTE,
  nameOf,
  shiftDate,
  skillNameIn,
  topicOf,
  toTime,
  wallClockAt,
} from "@twonoons/common";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { countDaysBetween, parseLocalDateTime, toLocalDate } from "./dates";
import { truncateText } from "./text";

const DATE_LOCALES = { en: enUS, es };
// A Sunday in a week without a DST transition in any time zone.
const REFERENCE_SUNDAY = "2023-01-08";
const MAX_SHORT_NAME_LENGTH = 12;
const RELATIVE_DAY_KEYS = new Map([
  [-1, "dates.yesterday"],
  [0, "dates.today"],
  [1, "dates.tomorrow"],
]);

/**
 * Creates the display formatters for `language`. Instants use the device's time zone. Other users'
 * local times use UTC offsets from the server, because Hermes rejects some valid time zone names.
 */
export function createFormatters({ t, language, uses24Hours, getNow }) {
  const formatPattern = (value, pattern) =>
    format(value, pattern, { locale: DATE_LOCALES[language] });
  const timePattern = uses24Hours ? "HH:mm" : "h:mm\u00a0aaa";
  const hourPattern = uses24Hours ? "HH:mm" : "h\u00a0aaa";

  const formatTime = (instant) => formatPattern(new Date(instant), timePattern);
  const formatWallTime = (time, pattern = timePattern) =>
    formatPattern(parseLocalDateTime(REFERENCE_SUNDAY, time), pattern);
  const formatDate = (date, style = "short") =>
    formatPattern(parseLocalDateTime(date), t(`dates.patterns.${style}`));

  function formatRelativeDate(date, style) {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(toLocalDate(getNow()), date));
    return key ? t(key) : formatDate(date, style);
  }

  /** Formats `instant` as a time if it is today, otherwise as a date. */
  function formatTimestamp(instant) {
    const date = toLocalDate(instant);
    const today = toLocalDate(getNow());
    if (date === today) return formatTime(instant);
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatRelativeDate(date, isCurrentYear ? "dayAndMonth" : "withYear");
  }

  function formatDuration(milliseconds) {
    const totalMinutes = Math.max(0, Math.ceil(milliseconds / MINUTE));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours >= 48) return t("dates.days", { count: Math.round(hours / 24) });
    if (hours === 0) return t("dates.minutes", { minutes });
    if (minutes === 0) return t("dates.hours", { count: hours });
    return t("dates.hoursAndMinutes", { hours, minutes });
  }

  const formatTimeAtOffset = (instant, utcOffset) =>
    formatWallTime(wallClockAt(instant, utcOffset).time);
  const formatShortName = (person) =>
    person.display_name
      ? truncateText(person.display_name, MAX_SHORT_NAME_LENGTH)
      : nameOf(t, person);

  /** Returns "10:00 for Lucía", or null if `utcOffset` is null. */
  function formatPartnerTime(instant, utcOffset, partner) {
    if (utcOffset === null) return null;
    return t("dates.partnerTime", {
      time: formatTimeAtOffset(instant, utcOffset),
      name: formatShortName(partner),
    });
  }

  /** Describes how far `utcOffset`, in minutes, is from the device's current offset. */
  function formatTimeDifference(utcOffset) {
    const minutes = utcOffset + new Date(getNow()).getTimezoneOffset();
    if (minutes === 0) return t("dates.sameTime");
    const duration = formatDuration(Math.abs(minutes) * MINUTE);
    return minutes > 0 ? t("dates.ahead", { duration }) : t("dates.behind", { duration });
  }

  return {
    formatTimeDifference,
    formatDate,
    formatDuration,
    formatShortName,
    formatPartnerTime,
    formatRelativeDate,
    formatTime,
    formatTimeAtOffset,
    formatTimestamp,
    formatWallTime,
    formatHour: (hour) => formatWallTime(toTime(hour * 60), hourPattern),
    formatTimeRange: ({ start_at, end_at }) => `${formatTime(start_at)} – ${formatTime(end_at)}`,
    formatWallTimeRange: ({ start_time, end_time }) =>
      `${formatWallTime(start_time)} – ${formatWallTime(end_time)}`,
    formatDateTime: (instant) => `${formatDate(toLocalDate(instant))}, ${formatTime(instant)}`,
    formatRelativeDateTime: (instant) =>
      `${formatRelativeDate(toLocalDate(instant))}, ${formatTime(instant)}`,
    formatWeekday: (weekday, pattern = "EEEE") =>
      formatPattern(parseLocalDateTime(shiftDate(REFERENCE_SUNDAY, weekday)), pattern),
    formatRating: (rating) => rating.toLocaleString(language, { minimumFractionDigits: 1 }),
    formatName: (person) => nameOf(t, person),
    formatSkill: (skill) => skillNameIn(language, skill),
    formatTopic: (booking) => topicOf(t, language, booking),
    formatMeetingTitle: (booking) => meetingTitle(t, language, booking),
    formatCountry: (code) => t(`countries.${code}`),
    formatLanguage: (code) => t(`languages.${code}`),
    formatError: (error) => describeError(t, error),
  };
}
