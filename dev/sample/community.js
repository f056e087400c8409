import { hash } from "@node-rs/argon2";
import { DAY, HOUR } from "@twonoons/common";
import { saveRule } from "@twonoons/server/availability/edit.js";
import { insertFavorite } from "@twonoons/server/discovery/queries.js";
import { refreshRating } from "@twonoons/server/reviews/queries.js";
import { addMeeting, addReview } from "./history.js";
import { addMember } from "./members.js";
import { PEOPLE } from "./people.js";
import { drawPortrait } from "./portraits.js";
import { seededRandom } from "./random.js";
import { addThreads } from "./threads.js";

const HOURS = [
  { weekdays: [1, 3, 4, 6], start_time: "17:00", end_time: "21:00", slot_minutes: 60 },
  { weekdays: [0, 2, 3, 5, 6], start_time: "09:00", end_time: "15:00", slot_minutes: 60 },
  { weekdays: [2, 4], start_time: "19:00", end_time: "22:00", slot_minutes: 45 },
  { weekdays: [1, 2, 3, 4, 5], start_time: "12:00", end_time: "13:30", slot_minutes: 30 },
];
const PAST_MEETINGS = 220;

async function addPerson(ctx, person, index, passwordHash) {
  const profile = { ...person.profile, birth_year: 1999 - ((index * 7) % 30) };
  // The first login lives where this computer does, so the app has no zone to ask about.
  if (index === 0) profile.time_zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const variants = index < 4 ? [index + 5, index + 7, index + 9] : [index];
  const photos = variants.map((variant) => drawPortrait(person.look, variant));
  const member = await addMember(ctx, { ...person, profile, passwordHash, photos });
  if (index % 9 !== 8) {
    await saveRule({ ...ctx, me: member.id }, { ...HOURS[index % HOURS.length], replaces: [] });
  }
  return member;
}

async function addPast(ctx, members) {
  const random = seededRandom(12);
  // The last few people stay new, and the two logins have the most history.
  const regulars = [...members.slice(0, -5), ...Array(4).fill(members.slice(0, 2)).flat()];
  const thisHour = Math.floor(ctx.now / HOUR) * HOUR;

  for (let left = PAST_MEETINGS; left > 0; left -= 1) {
    const host = random.pick(regulars);
    const guest = random.pick(regulars.filter((member) => member !== host));
    const start = thisHour - 3 * DAY - left * 11 * HOUR;
    const joined = random.below(25) === 0 ? [host.id] : [host.id, guest.id];
    const skill = random.pick([host.skills.offers[0], ...host.skills.offers]).id;
    const { id } = await addMeeting(ctx, { host: host.id, guest: guest.id, skill, start, joined });
    if (joined.length < 2) continue;
    const afterwards = { ...ctx, now: new Date(start + 2 * HOUR) };
    await addReview(afterwards, id, guest.id, random);
    if (random.below(2)) await addReview(afterwards, id, host.id, random);
  }
  for (const { id } of members) await refreshRating(ctx, id);
}

export async function addCommunity(ctx, password) {
  const passwordHash = await hash(password);
  const members = await Promise.all(
    PEOPLE.map((person, index) => addPerson(ctx, person, index, index < 2 ? passwordHash : null)),
  );
  await addPast(ctx, members);
  await addThreads(ctx, members);
  for (const index of [2, 5, 12]) {
    await insertFavorite({ ...ctx, me: members[0].id }, members[index].id);
  }
}
