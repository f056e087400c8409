import { Refusal } from "@twonoons/common";

const CODE_OF_CONSTRAINT = {
  accounts_email_key: "email_in_use",
  identities_pkey: "identity_in_use",
  one_identity_per_provider: "identity_in_use",
  profile_complete: "profile_incomplete",
  gallery_size: "gallery_full",
  skill_has_letters: "skill_needs_letters",
  one_meeting_at_a_time: "slot_taken",
  one_review_per_author: "already_reviewed",
};

const CODE_OF_STATE = [
  [/^23503$/, "not_found"],
  [/^(23505|40001|40P01)$/, "conflict"],
  // Lost connections, exhausted resources, time-outs and shutdowns.
  [/^(08|53|57|25P03|ECONN|EPIPE|ETIMEDOUT)/, "server_busy"],
];

// The errors that pg raises itself have no code.
const CONNECTION_TROUBLE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function refusalOfDatabaseError(error) {
  const code =
    CODE_OF_CONSTRAINT[error.constraint] ??
    CODE_OF_STATE.find(([state]) => state.test(error.code))?.[1] ??
    (CONNECTION_TROUBLE.test(error.message) ? "server_busy" : undefined);
  return code && new Refusal(code);
}
