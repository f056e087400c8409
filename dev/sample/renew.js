import { randomUUID } from "node:crypto";
import { api, DAY, HOUR, MINUTE, msOf } from "@twonoons/common";
import { listSlots } from "@twonoons/server/availability/listSlots.js";
import { acceptRequest } from "@twonoons/server/requests/accept.js";
import { sendRequests } from "@twonoons/server/requests/send.js";
import { addMeeting } from "./history.js";
import { skillIdsByName } from "./members.js";

// [requester, host, topic, note, accepted]
const BOOKINGS = [
  ["kenji", "mia", "Guitar", "I can play G, C and D. What comes next?", true],
  ["mia", "amina", "Marketing", "Our band needs a better page.", true],
  ["priya", "lucia", "Spanish", "Complete beginner here.", true],
  ["lars", "mia", "Guitar", "I just inherited a guitar and have no idea how to tune it."],
  ["omar", "mia", "German", "I would like to practise talking with patients."],
  ["mia", "giulia", "Cooking", "Tagliatelle, please!"],
  ["hannah", "lucia", "Spanish", "I am going to Oaxaca in a month."],
];

async function renewBooking(ctx, { requester, host_id, skill_id, note, accepted }) {
  const standing = await ctx.db.row`
    select from meet_requests where requester_id = ${requester} and host_id = ${host_id}
      and status in ('pending', 'accepted') and start_at > ${ctx.now}`;
  const isVisible = await ctx.db.row`
    select from visible_profiles(${requester}, ${ctx.now}) p
    where id = ${host_id} and strpos(p.skills::text, ${skill_id}) > 0`;
  if (standing || !isVisible) return;

  const as = { ...ctx, me: requester };
  const { items } = await listSlots(as, { id: host_id });
  const slot = items.find(
    ({ start_at, viewer_busy }) => !viewer_busy && msOf(start_at) - ctx.now > DAY / 2,
  );
  if (!slot) return;
  const input = { client_id: randomUUID(), host_id, skill_id, note, slots: [slot] };
  const sent = await sendRequests(as, api.sendRequests.input.parse(input));
  if (accepted) await acceptRequest({ ...ctx, me: host_id }, sent.items[0]);
}

/** Gives the two logins pending requests, a meeting to review, and one that they can join now. */
export async function renewBookings(ctx, ids) {
  const skills = await skillIdsByName(ctx);
  const pair = { host: ids.lucia, guest: ids.mia, skill: skills.Spanish };
  const logins = [ids.mia, ids.lucia];
  const start = Math.ceil(ctx.now / (5 * MINUTE)) * 5 * MINUTE + 5 * MINUTE;

  await ctx.db.run`
    delete from meetings where request_id is null and status in ('scheduled', 'live')
      and host_id = ${ids.lucia} and guest_id = ${ids.mia} and end_at > ${ctx.now}`;
  const isBusy = await ctx.db.row`
    select from participants where profile_id = any (${logins}) and is_open
      and start_at < ${new Date(start + HOUR)} and end_at > ${new Date(start)}`;
  if (!isBusy) await addMeeting(ctx, { ...pair, swapSkill: skills.Guitar, start });

  const lately = Math.floor((ctx.now - 2 * DAY) / HOUR) * HOUR;
  const metLately = await ctx.db.row`
    select from participants where profile_id = ${ids.mia} and partner_id = ${ids.lucia}
      and both_joined and start_at > ${new Date(lately - DAY)}`;
  if (!metLately) await addMeeting(ctx, { ...pair, start: lately, joined: logins });

  for (const [from, to, topic, note, accepted] of BOOKINGS) {
    const booking = { requester: ids[from], host_id: ids[to], skill_id: skills[topic] };
    if (booking.requester && booking.host_id)
      await renewBooking(ctx, { ...booking, note, accepted });
  }
}
