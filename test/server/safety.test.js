import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { book, holdMeeting, namesIn, newsOf, propose, say } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const pair = (country) =>
  Promise.all([world.member("Ana", { country }), world.member("Ben", { country })]);
const reportsOn = ({ id }) => world.db.rows`
  select * from moderation.open_reports where target_id = ${id} order by id`;

test("a block hides both ways, cancels what is pending or booked, and can be lifted", async () => {
  const [ana, ben] = await pair("AD");
  await ben.addFavorite({ id: ana.id });
  await propose(ben, ana, "2027-06-05T10:00Z");
  const { id } = await book(ana, ben, "2027-06-04T10:00Z");
  await ana.block({ id: ben.id });

  for (const [person, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    for (const list of ["feed", "search", "favorites", "requests"]) {
      assert.deepEqual((await person[list]({ country: "AD" })).items, []);
    }
    await refused(say(person, other, "Hi"), "not_available");
  }
  const { status, partner } = await ben.meeting({ id });
  assert.deepEqual([status, partner], ["cancelled", { status: "unavailable" }]);

  assert.deepEqual(namesIn(await ana.blocks()), ["Ben"]);
  await ana.unblock({ id: ben.id });
  assert.deepEqual(namesIn(await ben.favorites()), ["Ana"]);
});

test("someone who was blocked can still report and block, and the copy outlives edits", async () => {
  const [ana, ben] = await pair("BE");
  const meeting = await holdMeeting(world, ana, ben);
  const message = await say(ben, ana, "Rude words");
  const review = await ben.writeReview({ id: meeting.id, stars: 1, text: "More rude words" });
  await ben.block({ id: ana.id });

  for (const [about, { id }] of Object.entries({ profile: ben, message, review, meeting })) {
    await ana.report({ about, id, reason: "abuse", details: "Please look" });
  }
  await ana.block({ id: ben.id });
  await ben.deleteAccount();
  await world.settled();

  const reports = await reportsOn(ben);
  assert.ok(existsSync(world.ctx.media.pathOf(reports[0].image_copies[0])));
  assert.deepEqual(
    [reports[1].evidence.body, reports[2].evidence.text],
    ["Rude words", "More rude words"],
  );
  assert.match((await world.takeMail("moderator@twonoons.example")).text, /Please look/);
  await world.db.run`select moderation.resolve_report(${reports[0].id}, 'Seen')`;
  assert.equal((await reportsOn(ben)).length, 3);
});

test("a suspension cancels meetings, tells partners, and can be undone", async () => {
  const [ana, ben] = await pair("CH");
  const { id } = await book(ana, ben, "2027-06-04T10:00Z");
  await world.db.run`select moderation.suspend(${ben.id})`;
  await world.settled();
  assert.equal((await ana.meeting({ id })).status, "cancelled");
  assert.equal((await newsOf(ana, "meeting_cancelled")).length, 1);
  await refused(world.deviceOf(ben), "account_suspended");

  await world.db.run`select moderation.restore(${ben.id})`;
  assert.deepEqual(namesIn(await ana.feed({ country: "CH" })), ["Ben"]);
  await assert.rejects(world.db.run`select moderation.suspend(${id})`, /There is no person/);
});

test("a moderator removes a reply, a review, a skill and a photo, and corrects an age", async () => {
  const [ana, ben] = await pair("DK");
  const meeting = await holdMeeting(world, ana, ben);
  const { id } = await ana.writeReview({ id: meeting.id, stars: 1 });
  await ben.replyToReview({ id, text: "Rude" });
  const skill = await ben.addSkill({ name: "Buy pills", category: "life" });
  const { photos } = await ben.updateMe({ offers: [{ id: skill.id, level: "expert" }] });

  await world.db.run`select moderation.remove_reply(${id})`;
  assert.equal((await ana.reviews({ id: ben.id })).items[0].reply, null);
  await world.db.run`
    select moderation.remove_review(${id}), moderation.remove_skill('buy pills'),
      moderation.remove_photo(${photos[0].id}), moderation.correct_birth_year(${ben.id}, 2012)`;
  const after = await ben.me();
  assert.deepEqual(
    [after.rating_avg, after.skills.offers, after.cover_key, after.is_minor],
    [null, [], null, true],
  );
  await refused(ana.writeReview({ id: meeting.id, stars: 1 }), "already_reviewed");
  await assert.rejects(world.db.run`select moderation.remove_skill('Guitar')`, /Nobody added/);
});
