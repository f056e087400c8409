import { LIMITS } from "./limits.js";

const CODES_BY_STATUS = {
  400: ["malformed_request", "bad_cursor"],
  401: ["signed_out", "token_expired", "wrong_credentials"],
  403: ["account_suspended", "onboarding_needed", "review_not_yours", "images_not_allowed"],
  404: ["not_found", "not_available"],
  409: [
    "conflict",
    "email_in_use",
    "identity_in_use",
    "slot_taken",
    "you_are_busy",
    "already_requested",
    "request_closed",
    "request_expired",
    "meeting_started",
    "meeting_closed",
    "suggestion_closed",
    "call_not_open",
    "call_over",
    "not_in_call",
    "seat_taken",
    "already_reviewed",
    "already_replied",
  ],
  413: ["request_too_large", "photo_too_large"],
  415: ["photo_wrong_type"],
  422: [
    "invalid_input",
    "wrong_code",
    "wrong_password",
    "platform_refused",
    "platform_email_needed",
    "too_young",
    "birthday_needed",
    "unlikely_birth_year",
    "age_group_locked",
    "profile_incomplete",
    "photo_needed",
    "photo_missing",
    "photo_damaged",
    "photo_too_many_pixels",
    "gallery_full",
    "gallery_changed",
    "skill_needs_letters",
    "rule_holds_no_slot",
    "rule_overlaps",
    "slot_past_midnight",
    "slot_in_clock_change",
    "date_out_of_range",
    "date_blocked",
    "too_soon",
    "time_out_of_range",
    "same_time",
    "not_yourself",
    "unknown_topic",
    "unknown_swap_topic",
    "host_request_limit",
    "total_request_limit",
    "daily_limit_reached",
    "break_too_short",
    "review_too_early",
    "review_of_missed",
    "review_of_cancelled",
    "review_too_late",
  ],
  429: ["rate_limited"],
  500: ["server_error"],
  503: ["server_busy", "mail_unavailable", "platform_unavailable"],
  // Raised by the app itself, when no answer came or none could be used.
  0: ["offline", "timed_out", "bad_response", "photo_gone", "camera_denied"],
};

export const ERROR_STATUS = Object.fromEntries(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

/** A refusal with a stable code. Its text is `errors.<code>`, filled in from `details`. */
export class Refusal extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }

  /** Whether the same call may succeed later without anyone changing it. */
  get isPassing() {
    return this.status >= 500 || this.code === "offline" || this.code === "timed_out";
  }
}

export function describeError(t, error) {
  if (!(error instanceof Refusal && error.code in ERROR_STATUS)) return t("errors.server_error");
  return t(`errors.${error.code}`, { replace: { ...LIMITS, ...error.details } });
}

/** Words for one zod issue, the same beside a form field and in the API's answer. */
export function describeIssue(t, issue) {
  const ofList = issue.origin === "array";
  switch (issue.code) {
    case "custom":
      return t(`invalid.${issue.params.problem}`, { limit: issue.params.limit });
    case "invalid_type":
      return issue.input == null
        ? t("invalid.required")
        : t("invalid.type", { expected: issue.expected });
    case "too_big":
      return t(ofList ? "invalid.too_many" : "invalid.too_big", { limit: issue.maximum });
    case "too_small":
      return t(ofList ? "invalid.too_few" : "invalid.too_small", { limit: issue.minimum });
    case "invalid_value":
      return t(issue.input == null ? "invalid.required" : "invalid.choice");
    default:
      return t("invalid.format");
  }
}
