import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "@twonoons/common";
import { waitUntil } from "../support/waitUntil.js";
import { book, holdMeeting, join, newsOf, request, rule, slotStarts } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const pair = () => Promise.all([world.member("Gus"), world.member("Hana")]);
const friday = (hour) => `2027-06-04T${hour}:00:00.000Z`;
const statusOf = async (person, { id }) => (await person.meeting({ id })).status;

test("cancelling frees the slot and tells the partner why", async () => {
  const [gus, hana] = await pair();
  await hana.saveRule(rule([5], "10:00", "11:00"));
  const { id } = await hana.acceptRequest((await request(gus, hana, [friday(10)]))[0]);
  const socket = await hana.connect();

  await gus.cancelMeeting({ id, reason: "Flu" });
  await waitUntil(() => socket.heard("meeting:update").some((news) => news.meeting_id === id));
  const [past] = (await hana.meetings({ when: "past" })).items;
  assert.deepEqual([past.status, past.reason, past.cancelled_by_me], ["cancelled", "Flu", false]);
  assert.equal((await newsOf(hana, "meeting_cancelled")).length, 1);
  assert.equal((await newsOf(gus, "meeting_cancelled")).length, 0);
  assert.equal((await slotStarts(gus, hana))[0], "2027-06-04T10:00");
  await hana.acceptRequest((await request(gus, hana, [friday(10)]))[0]);
});

test("cancelling works after an early join and closes the room, but not from the start on", async () => {
  const [gus, hana] = await pair();
  const [early, late] = [await book(gus, hana, friday(10)), await book(gus, hana, friday(11))];
  world.clock.set(early.start_at, -5 * MINUTE);
  const socket = await join(gus, early);
  assert.equal(await statusOf(hana, early), "live");

  await hana.cancelMeeting({ id: early.id });
  await waitUntil(() => socket.heard("call:closed").length === 1);
  world.clock.set(late.start_at);
  await refused(hana.cancelMeeting({ id: late.id }), "meeting_started");
});

test("the outcome is right at the end, before and after the job stores it", async () => {
  const [gus, hana] = await pair();
  for (const [present, outcome] of [
    [[gus, hana], "completed"],
    [[gus], "missed"],
    [[], "missed"],
  ]) {
    const meeting = await holdMeeting(world, gus, hana, { present });
    assert.equal(await statusOf(gus, meeting), outcome);
    assert.deepEqual((await gus.meetings({ when: "upcoming" })).items, []);
    await Promise.all([world.sweep(), world.sweep()]);
    const stored = await world.db.row`select status from meetings where id = ${meeting.id}`;
    assert.equal(stored.status, outcome);
  }
  assert.equal((await newsOf(hana, "review_invited")).length, 1);
  const recordOf = async ({ id }) => {
    const { meetings_held, attendance } = await gus.profile({ id });
    return [meetings_held, attendance];
  };
  assert.deepEqual(await recordOf(gus), [1, 67]);
  assert.deepEqual(await recordOf(hana), [1, 33]);
});

test("attendance leaves out short notice, and needs more than an early look", async () => {
  const [gus, hana] = await pair();
  await holdMeeting(world, gus, hana);
  await holdMeeting(world, gus, hana);
  const rushed = await book(gus, hana, world.clock.now().getTime() + HOUR);
  world.clock.set(rushed.end_at);
  assert.equal((await gus.me()).attendance, null);

  const meeting = await book(gus, hana, world.clock.now().getTime() + 2 * HOUR);
  world.clock.set(meeting.start_at, -8 * MINUTE);
  await (await join(gus, meeting)).ask("call:leave");
  const waiting = await join(hana, meeting);
  world.clock.set(meeting.start_at, MINUTE);
  await waiting.ask("call:stay");
  world.clock.set(meeting.end_at);
  assert.deepEqual([(await gus.me()).attendance, (await hana.me()).attendance], [67, 100]);
});

test("a suggested time holds nothing until the other person accepts it", async () => {
  const [gus, hana] = await pair();
  await hana.saveRule(rule([5], "14:00", "15:00"));
  const { id } = await book(gus, hana, friday(10));
  const suggestion = { id, start_at: friday(14) };

  assert.equal((await gus.suggestTime(suggestion)).start_at, friday(10));
  assert.equal((await slotStarts(gus, hana))[0], "2027-06-04T14:00");
  await refused(gus.acceptTime(suggestion), "suggestion_closed");
  await refused(hana.acceptTime({ id, start_at: friday(15) }), "suggestion_closed");

  const moved = await hana.acceptTime(suggestion);
  assert.deepEqual(
    [moved.start_at, moved.end_at, moved.suggestion],
    [friday(14), friday(15), null],
  );
  assert.equal((await newsOf(gus, "meeting_moved")).length, 1);
});

test("a suggestion can lose its time, be turned down, or lapse", async () => {
  const [gus, hana] = await pair();
  const { id } = await book(gus, hana, friday(16));
  await gus.suggestTime({ id, start_at: friday(12) });
  await book(await world.member("Ola"), gus, friday(12));
  await refused(hana.acceptTime({ id, start_at: friday(12) }), "slot_taken");

  assert.equal((await hana.dropSuggestion({ id })).suggestion, null);
  assert.equal((await newsOf(gus, "time_declined")).length, 1);

  await hana.suggestTime({ id, start_at: friday(10) });
  world.clock.set(friday(10));
  assert.equal((await gus.meeting({ id })).suggestion, null);
  await refused(gus.acceptTime({ id, start_at: friday(10) }), "suggestion_closed");
});

test("upcoming and past meetings page in opposite orders", async () => {
  const [gus, hana] = await pair();
  const starts = Array.from({ length: 23 }, (_, hour) => friday(String(hour).padStart(2, "0")));
  for (const start of starts) await book(gus, hana, start);
  async function all(when) {
    const first = await gus.meetings({ when });
    const second = await gus.meetings({ when, cursor: first.next_cursor });
    return [...first.items, ...second.items].map(({ start_at }) => start_at);
  }
  assert.deepEqual(await all("upcoming"), starts);
  world.clock.set(friday(23));
  assert.deepEqual(await all("past"), starts.toReversed());
});
