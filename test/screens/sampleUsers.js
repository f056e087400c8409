import { addMeeting } from "@twonoons/dev/sample/history.js";
import { prepareSamples, TEST_LOGINS, TEST_PASSWORD } from "@twonoons/dev/sample/index.js";
import { drawPortrait } from "@twonoons/dev/sample/portraits.js";
import { insertAccount } from "@twonoons/server/auth/queries.js";
import { DAY, msOf } from "@twonoons/common";
import { propose, say } from "../support/stories.js";

async function signInSample(world, email) {
  return world.device(await world.device().signIn({ email, password: TEST_PASSWORD }));
}

/** Creates a user whose content tests the layout: long names, ten skills and other scripts. */
async function createExtremeUsers(world) {
  const skillNames = Object.keys(world.skills).sort((a, b) => b.length - a.length);
  const [firstSkills, secondSkills] = [skillNames.slice(0, 10), skillNames.slice(10, 20)];
  const extreme = await world.member("Maximiliana Wolfeschlegelsteinhausenberg", {
    offers: firstSkills,
    wants: secondSkills,
    photo: drawPortrait("bun 1", 2),
  });
  const partner = await world.member("عبد الرحمن بن محمد بن خلدون الحضرمي", {
    offers: secondSkills,
    wants: firstSkills,
    country: "GS",
    time_zone: "Asia/Kathmandu",
    languages: ["ar", "ja", "en", "es", "de", "pt", "hi"],
    bio: "أدرّس اللغة العربية منذ عشر سنوات، وأحب أن أتعلم العزف على الجيتار.",
    photo: drawPortrait("turban 2 full", 1),
  });
  const now = msOf(world.clock.now());
  await say(partner, extreme, "مرحبا! كيف حالك اليوم؟ هل نلتقي غدا في الساعة الخامسة؟");
  await say(extreme, partner, "昨日は友達と一緒に映画を見に行きました。とても面白かったです。");
  await say(extreme, partner, `https://example.com/${"a".repeat(90)}`);
  await propose(partner, extreme, now + 3 * DAY, {
    note: "日本語の敬語を練習したいです。".repeat(5),
  });
  await addMeeting(world.ctx, {
    host: partner.id,
    guest: extreme.id,
    skill: world.skills[secondSkills[0]],
    swapSkill: world.skills[firstSkills[0]],
    start: now + DAY,
  });
  return { extreme, partner };
}

/** Fills `world` with the sample data. Returns the `users` and record `ids` for SCENES. */
export async function createSampleUsers(world) {
  await prepareSamples(world.ctx);
  const [mia, lucia] = await Promise.all(TEST_LOGINS.map((email) => signInSample(world, email)));
  await mia.updateMe({ time_zone: "Europe/Berlin" });
  await mia.blockDates({ from: "2027-06-04", to: "2027-06-04" });
  await mia.addSingleSlot({ date: "2027-06-06", start_time: "20:00", slot_minutes: 45 });

  await mia.block({ id: (await world.member("Rex", { offers: ["Chess"], wants: [] })).id });

  const { extreme, partner } = await createExtremeUsers(world);
  const newAccount = await insertAccount(world.ctx, { email: "new@example.com", language: "en" });
  const users = {
    mia,
    lucia,
    extreme,
    // The only minor, so the feed and search are empty too.
    empty: await world.member("Noor", { birth_year: 2011, photo: drawPortrait("long 2", 3) }),
    onboarding: await world.deviceOf(newAccount),
  };
  const [meeting] = (await mia.meetings({ when: "upcoming" })).items;
  return { users, ids: { lucia: lucia.id, partner: partner.id, meeting: meeting.id } };
}
