import { randomUUID } from "node:crypto";
import { book, holdMeeting, propose, rule, say, slotAt } from "../support/stories.js";
import { plainPhoto } from "../support/world.js";

/** Gives `target` one of everything, shared with a friend, for others to try to reach. */
export async function furnish(world, target, friend) {
  await target.locate({ latitude: 51.3397, longitude: 12.3731 });
  const past = await holdMeeting(world, friend, target);
  await target.saveRule(rule([1], "10:00", "11:00"));
  await target.addSingleSlot({ date: "2027-07-01", start_time: "10:00", slot_minutes: 30 });
  const { rules, exceptions } = await target.calendarWeek({ from: "2027-07-01" });
  const image = await target.uploadPhoto({ purpose: "messages" }, await plainPhoto());
  return {
    id: target.id,
    skill_id: world.skills.Spanish,
    photo: (await target.me()).photos[0],
    image,
    past,
    rule: rules[0],
    slot: exceptions[0],
    message: await say(target, friend, "Hello", { image_key: image.storage_key }),
    review: await friend.writeReview({ id: past.id, stars: 5 }),
    request: await propose(friend, target, "2027-07-02T10:00Z"),
    meeting: await book(friend, target, "2027-07-03T10:00Z"),
  };
}

const credentials = { email: "nobody@example.com", password: "long enough", code: "123456" };
const proof = { provider: "example", id_token: "a.b.c", nonce: "n" };
const dates = { from: "2027-07-10", to: "2027-07-11" };
const start_at = "2027-07-05T10:00:00Z";
const fileOf = ({ storage_key }) => ({ name: storage_key.split("/")[1] });

/**
 * For every route and socket event: an input aimed at the target's things, the status that a
 * stranger gets, and, where it differs, the status for someone who may not see the target.
 * Those that end the caller's sign-in come last.
 */
export const callsAimedAt = ({ id, skill_id, ...owned }) => ({
  health: [{}, 204],
  ready: [{}, 204],
  about: [{}, 200],
  sendCode: [{ ...credentials, purpose: "reset" }, 204],
  signUp: [credentials, 422],
  signIn: [credentials, 401],
  resetPassword: [credentials, 422],
  refresh: [{ refresh_token: `${id}.1.x` }, 401],
  changePassword: [{ ...credentials, current_password: "x" }, 422],
  beginPlatform: [proof, 200],
  platformReturn: [{ state: "s", code: "c" }, 303],
  platformFormReturn: [{ state: "s" }, 422],
  exchangePlatformCode: [{ ...proof, code: "c", code_verifier: "v" }, 422],
  platformSignIn: [proof, 422],
  linkIdentity: [proof, 422],
  unlinkIdentity: [proof, 204],

  me: [{}, 200],
  updateMe: [{ bio: "Hi", birth_year: 1987, daily_limit: 2, wants: [{ id: skill_id }] }, 200],
  locate: [{ latitude: 40, longitude: -4 }, 200],
  finishOnboarding: [{}, 200],
  profile: [{ id }, 200, 404],
  skills: [{ q: "a", category: "life" }, 200],
  addSkill: [{ name: "Kites", category: "life" }, 200],
  uploadPhoto: [{ purpose: "gallery" }, 422],
  orderPhotos: [{ ids: [owned.photo.id] }, 422],
  deletePhoto: [{ id: owned.photo.id }, 404],
  galleryImage: [fileOf(owned.photo), 200],
  messageImage: [fileOf(owned.image), 404],
  feed: [{ skill_id, country: "DE", can_swap: false, cursor: "" }, 200],
  search: [{ q: "target", level: "beginner", cursor: "" }, 200],
  addFavorite: [{ id }, 204, 404],
  favorites: [{ cursor: "" }, 200],
  removeFavorite: [{ id }, 204],

  calendarWeek: [dates, 200],
  saveRule: [{ ...rule([2], "10:00", "11:00"), replaces: [owned.rule.id] }, 200],
  deleteRules: [{ ids: owned.rule.id }, 404],
  addSingleSlot: [{ date: dates.from, start_time: "10:00", slot_minutes: 30 }, 200],
  deleteSingleSlot: [{ id: owned.slot.id }, 404],
  blockDates: [dates, 200],
  unblockDates: [dates, 200],
  freeSlots: [{ id }, 200, 404],
  clockOf: [{ id, at: start_at }, 200, 404],
  sendRequests: [
    {
      client_id: randomUUID(),
      host_id: id,
      skill_id,
      slots: [slotAt(start_at)],
      is_proposal: true,
    },
    200,
    404,
  ],
  requests: [{ cursor: "" }, 200],
  acceptRequest: [{ id: owned.request.id }, 404],
  declineRequest: [{ id: owned.request.id, reason: "" }, 404],
  cancelRequest: [{ id: owned.request.id }, 404],
  meetings: [{ when: "past", cursor: "" }, 200],
  meeting: [{ id: owned.meeting.id }, 404],
  cancelMeeting: [{ id: owned.meeting.id }, 404],
  suggestTime: [{ id: owned.meeting.id, start_at }, 404],
  acceptTime: [{ id: owned.meeting.id, start_at }, 404],
  dropSuggestion: [{ id: owned.meeting.id }, 404],
  meetingCalendar: [{ id: owned.meeting.id }, 404],
  "call:join": [{ meeting_id: owned.meeting.id, seat: id, resume: false }, 404],
  "call:stay": [{}, 409],
  "call:signal": [{ to: id, signal: { type: "repair", attempt: 1 } }, 409],
  "call:leave": [{}, 200],

  writeReview: [{ id: owned.past.id, stars: 1, tags: ["fun"], text: "Hm" }, 403],
  reviews: [{ id, stars: 5, cursor: "" }, 200, 404],
  writtenReviews: [{ cursor: "" }, 200],
  replyToReview: [{ id: owned.review.id, text: "Hm" }, 404],
  "message:typing": [{ partner_id: id }, 200, 404],
  "message:send": [{ client_id: randomUUID(), partner_id: id, body: "Hi" }, 200, 404],
  "message:read": [{ partner_id: id, number: 1 }, 200],
  conversations: [{ cursor: "" }, 200],
  conversation: [{ partner_id: id }, 200],
  messages: [{ partner_id: id, before: 9 }, 200],
  badges: [{}, 200],
  notifications: [{ cursor: "" }, 200],
  readNotifications: [{ until: start_at }, 204],
  savePushToken: [{ token: "t", platform: "ios" }, 204],
  deletePushToken: [{}, 204],

  report: [{ about: "review", id: owned.review.id, reason: "spam", details: "" }, 204, 404],
  block: [{ id }, 204, 404],
  blocks: [{}, 200],
  unblock: [{ id }, 204],
  exportData: [{}, 200],
  signOut: [{ everywhere: false }, 204],
  deleteAccount: [{}, 204],
});
