import assert from "node:assert/strict";
import { test } from "node:test";
import { holdMeeting, namesIn, propose, say } from "../support/stories.js";
import { plainPhoto } from "../support/world.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const minor = (name, more) => world.member(name, { birth_year: 2012, ...more });

test("minors find minors, and adults only when they ask; adults never find minors", async () => {
  const [tia, , ana] = [await minor("Tia"), await minor("Tom"), await world.member("Ana")];
  for (const list of ["feed", "search"]) {
    assert.deepEqual(namesIn(await tia[list]()), ["Tom"]);
    assert.deepEqual(namesIn(await tia[list]({ include_adults: true })), ["Ana", "Tom"]);
  }
  await say(tia, ana, "Hello");
  assert.deepEqual(namesIn(await ana.feed({ include_adults: true })), []);
  assert.deepEqual(namesIn(await ana.search({ q: "tia" })), []);
});

test("an adult may answer a minor who wrote first, but no images pass either way", async () => {
  const [tia, ana] = [await minor("Tia"), await world.member("Ana")];
  await refused(say(ana, tia, "Hi"), "not_available");
  await say(tia, ana, "Hello");
  await say(ana, tia, "Hi");
  assert.equal((await ana.profile({ id: tia.id })).is_minor, true);
  assert.equal((await ana.conversation({ partner_id: tia.id })).images_allowed, false);

  for (const [from, to] of [
    [ana, tia],
    [tia, ana],
  ]) {
    const { storage_key } = await from.uploadPhoto({ purpose: "messages" }, await plainPhoto());
    await refused(say(from, to, null, { image_key: storage_key }), "images_not_allowed");
  }
});

test("a minor's request opens the door only while it is pending", async () => {
  const [tia, ana] = [await minor("Tia"), await world.member("Ana")];
  const { id } = await propose(tia, ana, "2027-06-04T10:00Z");
  await propose(ana, tia, "2027-06-20T10:00Z");
  await tia.cancelRequest({ id });
  await refused(ana.profile({ id: tia.id }), "not_available");
});

test("to other adults, a minor's review shows no name or photo", async () => {
  const [tia, ana, ben] = [
    await minor("Tia"),
    await world.member("Ana"),
    await world.member("Ben"),
  ];
  const { id } = await holdMeeting(world, tia, ana);
  await tia.writeReview({ id, stars: 5 });
  const authorFor = async (viewer) => (await viewer.reviews({ id: ana.id })).items[0].person;
  assert.deepEqual(await authorFor(ben), { status: "unavailable" });
  assert.equal((await authorFor(ana)).display_name, "Tia");
});

test("at New Year someone who has turned 18 leaves the minors' lists at once", async () => {
  world.clock.set("2027-12-31T23:00Z");
  const country = "FJ";
  await minor("Almost", { birth_year: 2009, country });
  const [tia, ana] = [await minor("Tia"), await world.member("Ana")];
  assert.deepEqual(namesIn(await tia.feed({ country })), ["Almost"]);
  world.clock.set("2028-01-01T00:00Z");
  assert.deepEqual(namesIn(await tia.feed({ country })), []);
  await world.sweep();
  assert.deepEqual(namesIn(await ana.feed({ country })), ["Almost"]);
});
