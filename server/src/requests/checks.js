import { HOUR, LIMITS, msOf, overlaps, Refusal } from "@twonoons/common";
import { freeSlots } from "../availability/freeSlots.js";
import { readBusy, readSchedule } from "../availability/schedule.js";
import { requireProposable } from "../meetings/proposable.js";

const includes = (skills, id) => skills.some((skill) => skill.id === id);
const meetingsIn = (busy) => busy.filter((span) => !span.is_pending);

/** Returns whether it is the host who teaches the first topic. */
export function checkTopics({ skill_id, swap_skill_id }, { host_skills, own_skills }) {
  const hostTeaches = includes(host_skills.offers, skill_id);
  if (!hostTeaches && !includes(host_skills.wants, skill_id)) throw new Refusal("unknown_topic");
  if (swap_skill_id) {
    const isOffered = swap_skill_id !== skill_id && includes(own_skills.offers, swap_skill_id);
    if (!hostTeaches || !isOffered) throw new Refusal("unknown_swap_topic");
  }
  return hostTeaches;
}

export function checkPending({ host_id, slots }, { own_pending }) {
  const withHost = own_pending
    .filter((request) => request.host_id === host_id)
    .map(({ start_at, end_at }) => ({ start_at: msOf(start_at), end_at: msOf(end_at) }));
  if (withHost.length + slots.length > LIMITS.pendingPerHost) {
    throw new Refusal("host_request_limit");
  }
  if (own_pending.length + slots.length > LIMITS.pendingInTotal) {
    throw new Refusal("total_request_limit");
  }
  const repeated = slots.find((slot) => withHost.some((request) => overlaps(request, slot)));
  if (repeated) throw new Refusal("already_requested", repeated);
}

/** Other people's pending requests hide a slot from the list, but do not refuse it here. */
export function checkTimes({ now }, { slots, is_proposal }, setting) {
  const schedule = readSchedule(setting.schedule, now);
  const hostMeetings = meetingsIn(schedule.busy);
  const ownMeetings = meetingsIn(readBusy(setting.own_busy));
  const free = is_proposal ? [] : freeSlots({ ...schedule, busy: hostMeetings });

  for (const slot of slots) {
    const clashes = (span) => overlaps(span, slot);
    const equals = (span) => +span.start_at === +slot.start_at && +span.end_at === +slot.end_at;
    if (is_proposal) requireProposable(slot, schedule);
    else if (slot.start_at - now < LIMITS.noticeHours * HOUR) throw new Refusal("too_soon", slot);
    if (ownMeetings.some(clashes)) throw new Refusal("you_are_busy", slot);
    const isFree = is_proposal ? !hostMeetings.some(clashes) : free.some(equals);
    if (!isFree) throw new Refusal("slot_taken", slot);
  }
}
