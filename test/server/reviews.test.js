import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, SECOND } from "@twonoons/common";
import { addMeeting } from "@twonoons/dev/sample/history.js";
import { book, holdMeeting, join, namesIn, newsOf } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const pair = () => Promise.all([world.member("Gus", { offers: ["Guitar"] }), world.member("Hana")]);
const crowd = await Promise.all(Array.from({ length: 50 }, (_, n) => world.member(`Fan ${n}`)));

/** Sends these star values at once, each for a completed meeting with its author. */
async function reviewAtOnce(host, starValues, authorOf = (index) => crowd[index]) {
  const reviews = [];
  for (const [index, stars] of starValues.entries()) {
    const author = authorOf(index);
    const { id } = await addMeeting(world.ctx, {
      host: host.id,
      guest: author.id,
      skill: world.skills.Spanish,
      start: world.clock.now() - (index + 1) * HOUR,
      joined: [host.id, author.id],
    });
    reviews.push(() => author.writeReview({ id, stars }));
  }
  await Promise.all(reviews.map((send) => send()));
  return host.me();
}

test("a review updates the rating, reaches its subject, and cannot be repeated", async () => {
  const [gus, hana] = await pair();
  const { id } = await holdMeeting(world, gus, hana);
  await gus.writeReview({ id, stars: 4, tags: ["patient", "clear"], text: " Great " });

  const profile = await gus.profile({ id: hana.id });
  assert.deepEqual([profile.rating_avg, profile.rating_count], [4, 1]);
  assert.deepEqual(profile.review_summary.stars, [0, 0, 0, 1, 0]);
  assert.equal(profile.review_summary.tags.length, 2);
  assert.equal((await hana.meeting({ id })).stars_received, 4);
  assert.equal((await newsOf(hana, "review_received")).length, 1);
  assert.equal((await gus.writtenReviews()).items[0].text, "Great");
  await refused(gus.writeReview({ id, stars: 5 }), "already_reviewed", /already reviewed/);
  await refused(crowd[0].writeReview({ id, stars: 1 }), "review_not_yours", /Only the two/);
});

test("a live, missed or cancelled meeting has no review", async () => {
  const [gus, hana] = await pair();
  const review = ({ id }) => gus.writeReview({ id, stars: 5 });
  const missed = await holdMeeting(world, gus, hana, { present: [gus] });
  await refused(review(missed), "review_of_missed", /missed/);

  const cancelled = await hana.cancelMeeting(await book(gus, hana, "2027-06-05T10:00Z"));
  await refused(review(cancelled), "review_of_cancelled", /cancelled/);

  const live = await book(gus, hana, "2027-06-05T10:00Z");
  world.clock.set(live.end_at, -SECOND);
  await Promise.all([join(gus, live), join(hana, live)]);
  await refused(review(live), "review_too_early", /once it has ended/);
});

test("reviews close 14 days after the end, to the second", async () => {
  const [gus, hana] = await pair();
  const { id, end_at } = await holdMeeting(world, gus, hana);
  world.clock.set(end_at, 14 * DAY);
  await gus.writeReview({ id, stars: 5 });
  world.clock.advance(SECOND);
  await refused(hana.writeReview({ id, stars: 5 }), "review_too_late", /14 days/);
});

test("stars are whole from 1 to 5, and text counts code points", async () => {
  const [gus, hana] = await pair();
  const { id } = await holdMeeting(world, gus, hana);
  await refused(gus.writeReview({ id, stars: 0 }), "invalid_input", "stars: The least is 1.");
  await refused(gus.writeReview({ id, stars: 6 }), "invalid_input", "stars: The most is 5.");
  await refused(gus.writeReview({ id, stars: 4.5 }), "invalid_input", "stars: Use a whole number.");
  const tooLong = { id, stars: 5, text: "a".repeat(1001) };
  await refused(gus.writeReview(tooLong), "invalid_input", /text: .*1000 characters/);
  await gus.writeReview({ id, stars: 5, text: "🎸".repeat(1000) });
  assert.equal((await gus.reviews({ id: hana.id })).items[0].text, "🎸".repeat(1000));
});

test("a review counts toward the skill that its subject taught", async () => {
  const [gus, hana] = await pair();
  const { Spanish, Guitar } = world.skills;
  const lesson = await holdMeeting(world, gus, hana);
  const swap = await holdMeeting(world, gus, hana, { swap_skill_id: Guitar });
  await hana.writeReview({ id: lesson.id, stars: 1 });
  await hana.writeReview({ id: swap.id, stars: 5 });
  await gus.writeReview({ id: swap.id, stars: 3 });

  const bySkill = async (person) => (await person.me()).review_summary.skills;
  assert.deepEqual(await bySkill(gus), { [Guitar]: { rating_avg: 5, rating_count: 1 } });
  assert.deepEqual(await bySkill(hana), { [Spanish]: { rating_avg: 3, rating_count: 1 } });
  assert.equal((await hana.reviews({ id: gus.id, skill_id: Guitar })).items.length, 1);
});

test("fifty reviews at once leave the exact mean and count, and page in every order", async () => {
  const [gus, hana] = await pair();
  const given = Array.from({ length: 50 }, (_, index) => 1 + ((index * index) % 5));
  const profile = await reviewAtOnce(hana, given);
  assert.deepEqual([profile.rating_avg, profile.rating_count], [3, 50]);

  async function starsIn(query, cursor) {
    const page = await gus.reviews({ id: hana.id, ...query, cursor });
    const rest = page.next_cursor ? await starsIn(query, page.next_cursor) : [];
    return [...page.items.map(({ stars }) => stars), ...rest];
  }
  assert.deepEqual(await starsIn({ order: "lowest" }), given.toSorted());
  assert.deepEqual(await starsIn({ order: "highest" }), given.toSorted().reverse());
  assert.deepEqual(await starsIn({ stars: 2 }), Array(20).fill(2));
});

test("seven 5s and thirteen 4s give 4.4", async () => {
  const [, hana] = await pair();
  const profile = await reviewAtOnce(hana, [...Array(7).fill(5), ...Array(13).fill(4)]);
  assert.equal(profile.rating_avg, 4.4);
});

test("rank trusts many partners over one review, or many reviews by one partner", async () => {
  const teacher = (name) => world.member(name, { offers: ["Cello"] });
  world.clock.advance(-20 * DAY);
  const proven = await teacher("Proven");
  world.clock.advance(20 * DAY);
  await reviewAtOnce(proven, [...Array(36).fill(5), ...Array(4).fill(4)]);
  await reviewAtOnce(await teacher("Three fans"), [5, 5, 5]);
  const boosted = await reviewAtOnce(await teacher("One fan"), Array(30).fill(5), () => crowd[0]);
  await reviewAtOnce(await teacher("Poor"), [3, 3]);
  await teacher("New");

  assert.deepEqual([boosted.rating_count, boosted.review_summary.people], [30, 1]);
  const found = async (more) => namesIn(await crowd[0].search({ q: "cello", ...more }));
  assert.deepEqual(await found(), ["Proven", "Three fans", "One fan", "New", "Poor"]);
  assert.deepEqual(await found({ min_rating: "4.5" }), ["Proven", "Three fans", "One fan"]);
});

test("the subject alone replies, once, and a block takes no review away", async () => {
  const [gus, hana] = await pair();
  const meeting = await holdMeeting(world, gus, hana);
  await hana.block({ id: gus.id });
  const { id } = await gus.writeReview({ id: meeting.id, stars: 2 });

  await refused(gus.replyToReview({ id, text: "Me too" }), "not_found");
  await hana.replyToReview({ id, text: "Sorry" });
  await refused(hana.replyToReview({ id, text: "Again" }), "already_replied");
  const [shown] = (await crowd[0].reviews({ id: hana.id })).items;
  assert.deepEqual([shown.person.display_name, shown.reply], ["Gus", "Sorry"]);
});
