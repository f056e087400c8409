import assert from "node:assert/strict";
import { test } from "node:test";
import { insertAccount } from "@twonoons/server/auth/queries.js";
import { plainPhoto } from "../support/world.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const newcomer = async (email) =>
  world.deviceOf(await insertAccount(world.ctx, { email, language: "en" }));
const skillNames = async (person, query) =>
  (await person.skills(query)).items.map(({ name }) => name);

test("onboarding needs a whole profile and a photo, and nobody is visible before", async () => {
  const [zoe, ben] = [await newcomer("zoe@example.com"), await world.member("Ben")];
  await zoe.updateMe({ display_name: "  Zoë \n  Ng\u202e ", wants: [{ id: world.skills.Yoga }] });
  await refused(zoe.finishOnboarding(), "photo_needed");
  await zoe.uploadPhoto({}, await plainPhoto());
  await refused(zoe.finishOnboarding(), "profile_incomplete");
  await zoe.updateMe({
    birth_year: 1990,
    country: "vn",
    languages: ["vi"],
    time_zone: "Asia/Kolkata",
  });
  await refused(ben.profile({ id: zoe.id }), "not_available");

  await zoe.finishOnboarding();
  const { display_name, country, utc_offset } = await ben.profile({ id: zoe.id });
  assert.deepEqual([display_name, country, utc_offset], ["Zoë Ng", "VN", 330]);
});

test("limits count code points, and a wrong value names its field", async () => {
  const ana = await world.member("Ana");
  assert.equal((await ana.updateMe({ bio: "🌞".repeat(500) })).bio.length, 1000);
  await refused(ana.updateMe({ bio: "x".repeat(501) }), "invalid_input", /^bio: .*500/);
  await refused(ana.updateMe({ time_zone: "Mars/Base" }), "invalid_input", /not a known time zone/);
  const eleven = Object.values(world.skills).slice(0, 11);
  await refused(
    ana.updateMe({ wants: eleven.map((id) => ({ id })) }),
    "invalid_input",
    /at most 10/,
  );
  ana.headers["Accept-Language"] = "es-MX";
  await refused(ana.updateMe({ display_name: "A" }), "invalid_input", /al menos 2 caracteres/);
});

test("someone who turns 13 this year has to have had their birthday", async () => {
  const kid = await newcomer("kid@example.com");
  await refused(kid.updateMe({ birth_year: 94 }), "unlikely_birth_year");
  await refused(kid.updateMe({ birth_year: 2015, birthday_passed: true }), "too_young");
  await refused(kid.updateMe({ birth_year: 2014 }), "birthday_needed");
  assert.equal((await kid.updateMe({ birth_year: 2014, birthday_passed: true })).is_minor, true);
});

test("a birthday makes an adult, an edited birth year never does, nor the reverse", async () => {
  const almost = await world.member("Almost", { birth_year: 2009 });
  assert.equal((await almost.me()).is_minor, true);
  assert.equal((await almost.updateMe({ birthday_passed: true })).is_minor, false);
  assert.equal((await almost.updateMe({ birthday_passed: false })).is_minor, false);
  await refused(almost.updateMe({ birth_year: 2011 }), "age_group_locked");

  const teen = await world.member("Teen", { birth_year: 2012 });
  await refused(teen.updateMe({ birth_year: 2009 }), "age_group_locked");
  assert.equal((await teen.updateMe({ birth_year: 2011 })).birth_year, 2011);
});

test("a position is rounded, gives a country, and goes when another is chosen", async () => {
  const ana = await world.member("Ana");
  const stored = () =>
    world.db.row`select coarse_lat, coarse_lng from profiles where id = ${ana.id}`;
  assert.deepEqual(await ana.locate({ latitude: 18.2208, longitude: -66.5901 }), { country: "PR" });
  assert.deepEqual(await stored(), { coarse_lat: 18.2, coarse_lng: -66.6 });
  assert.deepEqual(await ana.locate({ latitude: -45, longitude: -130 }), { country: null });
  await ana.updateMe({ country: "MX" });
  assert.deepEqual(await stored(), { coarse_lat: null, coarse_lng: null });
});

test("the catalogue is found by any of its names, however they are typed", async () => {
  const ana = await world.member("Ana");
  assert.ok((await skillNames(ana, { category: "languages" })).length >= 50);
  const expected = {
    espanol: "Spanish",
    日本語: "Japanese",
    РУССКИЙ: "Russian",
    " gui TAR ": "Guitar",
    guitr: "Guitar",
    ajedrez: "Chess",
    ｙｏｇａ: "Yoga",
    "c++": "C++",
    "%": undefined,
  };
  for (const [q, name] of Object.entries(expected)) {
    assert.equal((await skillNames(ana, { q }))[0], name, q);
  }
});

test("adding a skill that exists gives that skill, and offers are counted", async () => {
  const ana = await world.member("Ana");
  const add = (name) => ana.addSkill({ name, category: "life" });
  assert.equal((await add(" GUITAR ")).id, world.skills.Guitar);
  assert.equal((await add("Español")).id, world.skills.Spanish);
  await refused(add("..."), "skill_needs_letters");
  const [one, other] = await Promise.all([add("Bee keeping"), add("beekeeping")]);
  assert.equal(one.id, other.id);

  const offers = [one.id, world.skills.Tea].map((id) => ({ id, level: "expert", note: "Ask me" }));
  const { skills } = await ana.updateMe({ offers });
  assert.deepEqual(
    skills.offers.map(({ id, level, note }) => ({ id, level, note })),
    offers,
  );
  const offeredBy = async () => (await ana.skills({ q: "beekeeping" })).items[0].offered_by;
  assert.equal(await offeredBy(), 1);
  await ana.deleteAccount();
  assert.equal(
    (await world.db.row`select offered_by from skills where id = ${one.id}`).offered_by,
    0,
  );
});
