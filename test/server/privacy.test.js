import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { DAY } from "@twonoons/common";
import { strFromU8, unzipSync } from "fflate";
import { book, holdMeeting, namesIn, newsOf, propose, rule, say } from "../support/stories.js";
import { plainPhoto } from "../support/world.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const files = () => readdir(world.env.MEDIA_DIR, { recursive: true });

/** A person who has used every part of the app together with `ana`. */
async function busyMember(ana, name) {
  const zed = await world.member(`${name}ine`);
  await zed.updateMe({ display_name: name, bio: `Bio of ${name}` });
  await zed.saveRule(rule([1], "10:00", "11:00"));
  await zed.savePushToken({ token: `token of ${name}`, platform: "android" });
  await Promise.all([zed.addFavorite({ id: ana.id }), ana.addFavorite({ id: zed.id })]);
  const { id } = await holdMeeting(world, zed, ana, { note: `Note of ${name}` });
  await zed.writeReview({ id, stars: 4, text: "Good lesson" });
  await zed.replyToReview({
    ...(await ana.writeReview({ id, stars: 5 })),
    text: `Reply of ${name}`,
  });
  await zed.cancelMeeting({
    ...(await book(zed, ana, "2027-06-19T10:00Z")),
    reason: `Reason of ${name}`,
  });
  await say(zed, ana, `Message of ${name}`);
  const image = await zed.uploadPhoto({ purpose: "messages" }, await plainPhoto());
  await say(zed, ana, null, { image_key: image.storage_key });
  await ana.report({ about: "profile", id: zed.id, reason: "spam", details: "Secret complaint" });
  await propose(ana, zed, "2027-06-21T10:00Z");
  return Object.assign(zed, { upcoming: await book(zed, ana, "2027-06-20T10:00Z") });
}

async function signUpAgain({ email }) {
  const visitor = world.device();
  await visitor.sendCode({ email, purpose: "signup" });
  const [code] = (await world.takeMail(email, /Welcome/)).text.match(/\d{6}/);
  return visitor.signUp({ email, code, password: "a fresh start" });
}

test("the download holds one's own data and images, and no report about one", async () => {
  const zed = await busyMember(await world.member("Ana"), "Quentin");
  const archive = unzipSync(await zed.exportData());
  const data = strFromU8(archive["data.json"]);
  assert.equal(Object.keys(archive).length, 3);
  for (const own of ["Bio", "Note", "Reply", "Reason", "Message", "token"]) {
    assert.ok(data.includes(`${own} of Quentin`), own);
  }
  assert.ok(data.includes(zed.email) && !data.includes("Secret complaint"));
});

test("deletion leaves partners their history, and the purge leaves no trace", async () => {
  const ana = await world.member("Ana");
  const filesBefore = await files();
  const zed = await busyMember(ana, "Zebulon");
  await zed.deleteAccount();
  await world.settled();

  assert.equal((await ana.meeting({ id: zed.upcoming.id })).status, "cancelled");
  assert.equal((await newsOf(ana, "meeting_cancelled")).length, 2);
  assert.deepEqual(namesIn(await ana.search({ q: "zebulon" })), []);
  assert.equal((await files()).length, filesBefore.length + 1, "only the report's copy is left");

  async function historyOfAna() {
    const [review] = (await ana.reviews({ id: ana.id })).items;
    const past = (await ana.meetings({ when: "past" })).items;
    const meetings = past.map((m) => [m.status, m.partner.status, m.stars_received]);
    return [(await ana.me()).rating_avg, review.person, review.text, meetings];
  }
  const history = await historyOfAna();
  assert.deepEqual(history.slice(0, 3), [4, { status: "former" }, "Good lesson"]);

  world.clock.advance(29 * DAY);
  await world.sweep();
  await world.settled();
  assert.deepEqual(await historyOfAna(), history);
  assert.deepEqual(await files(), filesBefore);

  const tables = await world.db.rows`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`;
  assert.ok(tables.length > 25);
  for (const { name } of tables) {
    const { rows } = await world.ctx.pool.query(
      `select t::text from ${name} t where t::text ~* $1`,
      [`zebulon|${zed.id}|${zed.email}`],
    );
    assert.deepEqual(rows, [], name);
  }
});

test("the address is free again at once, unless the account was suspended", async () => {
  const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
  await ana.deleteAccount();
  assert.notEqual((await signUpAgain(ana)).profile_id, ana.id);

  await world.db.run`select moderation.suspend(${ben.id}), moderation.delete_account(${ben.id})`;
  await world.settled();
  await refused(signUpAgain(ben), "account_suspended");
});
