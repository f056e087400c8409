import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@twonoons/common";
import { book, request, rule, slotStarts } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const pair = (host) => Promise.all([world.member("Hana", host), world.member("Gus")]);
const weekOf = (host, from = "2027-06-07") => host.calendarWeek({ from });
const rulesOf = async (host) =>
  (await weekOf(host)).rules.map((r) => `${r.weekday} ${r.start_time}-${r.end_time}`);

test("a blocked Monday is empty and the next one is not, on whichever day one asks", async () => {
  for (let day = 0; day < 7; day += 1) {
    world.clock.set("2027-06-07T09:30Z", day * DAY);
    const [hana, gus] = await pair();
    await hana.saveRule(rule([1], "10:00", "12:00"));
    await hana.blockDates({ from: "2027-06-14", to: "2027-06-14" });
    assert.deepEqual(await slotStarts(gus, hana), ["2027-06-21T10:00", "2027-06-21T11:00"]);
  }
});

test("a rule across midnight is saved as two, for each weekday", async () => {
  const [hana] = await pair();
  await hana.saveRule(rule([1, 6], "22:00", "01:00"));
  const expected = ["0 00:00-01:00", "1 22:00-24:00", "2 00:00-01:00", "6 22:00-24:00"];
  assert.deepEqual(await rulesOf(hana), expected);
});

test("a rule that holds no slot or overlaps another is refused, and changes nothing", async () => {
  const [hana] = await pair();
  await hana.saveRule(rule([1, 2], "10:00", "12:00"));
  const [monday] = (await weekOf(hana)).rules;
  await refused(hana.saveRule(rule([3], "10:00", "10:30")), "rule_holds_no_slot");
  const widened = { ...rule([1, 2], "11:00", "13:00"), replaces: [monday.id] };
  await refused(hana.saveRule(widened), "rule_overlaps");
  await hana.saveRule(rule([1], "12:00", "13:00"));
  assert.deepEqual(await rulesOf(hana), ["1 10:00-12:00", "1 12:00-13:00", "2 10:00-12:00"]);
});

test("taking time away cancels nothing, and names what remains", async () => {
  const [hana, gus] = await pair();
  await hana.saveRule(rule([1], "10:00", "12:00"));
  const [first] = await request(gus, hana, ["2027-06-07T10:00Z", "2027-06-14T11:00Z"]);
  await hana.acceptRequest({ id: first.id });
  const kindsIn = ({ remaining }) => remaining.map(({ kind, date }) => `${kind} ${date}`);

  const blocked = await hana.blockDates({ from: "2027-06-06", to: "2027-06-08" });
  assert.deepEqual(kindsIn(blocked), ["meeting 2027-06-07"]);
  const deleted = await hana.deleteRules({ ids: (await weekOf(hana)).rules[0].id });
  assert.deepEqual(kindsIn(deleted), ["meeting 2027-06-07", "request 2027-06-14"]);
  assert.equal((await gus.meetings({ when: "upcoming" })).items.length, 1);
  assert.equal((await gus.requests()).items[0].status, "pending");
});

test("a single slot shows until its date is blocked, and again when it is unblocked", async () => {
  const [hana, gus] = await pair({ time_zone: "America/New_York" });
  const dates = { from: "2027-06-11", to: "2027-06-11" };
  await hana.addSingleSlot({ date: "2027-06-11", start_time: "23:15", slot_minutes: 45 });
  await hana.blockDates(dates);
  assert.deepEqual(await slotStarts(gus, hana), []);
  await hana.unblockDates(dates);
  assert.deepEqual(await slotStarts(gus, hana), ["2027-06-12T03:15"]);
  await hana.deleteSingleSlot({ id: (await weekOf(hana)).exceptions[0].id });
  assert.deepEqual(await slotStarts(gus, hana), []);
});

test("a single slot that nobody could book says why", async () => {
  const [hana] = await pair({ time_zone: "Europe/Berlin" });
  const add = (date, start_time) => hana.addSingleSlot({ date, start_time, slot_minutes: 60 });
  await refused(add("2027-06-01", "10:00"), "date_out_of_range");
  await refused(add("2027-06-02", "15:00"), "too_soon");
  await refused(add("2027-06-03", "23:30"), "slot_past_midnight");
  await refused(add("2028-03-26", "02:15"), "slot_in_clock_change");
});

test("rules follow a new zone, and meetings keep their instants", async () => {
  const [hana, gus] = await pair({ time_zone: "Europe/Berlin" });
  await hana.saveRule(rule([1], "23:00", "24:00"));
  await book(gus, hana, "2027-06-08T14:30Z");
  assert.equal((await slotStarts(gus, hana))[0], "2027-06-07T21:00");

  await hana.updateMe({ time_zone: "Asia/Tokyo" });
  assert.equal((await slotStarts(gus, hana))[0], "2027-06-07T14:00");
  const { entries, free_count } = await weekOf(hana);
  const drawn = entries.map((entry) => `${entry.date} ${entry.start_time}-${entry.end_time}`);
  assert.deepEqual(drawn, ["2027-06-08 23:30-24:00", "2027-06-09 00:00-00:30"]);
  assert.equal(free_count, 1);
});

test("slots carry the host's offset, and say when the viewer is busy", async () => {
  const [hana, gus] = await pair({ time_zone: "Asia/Kathmandu" });
  await hana.saveRule(rule([1], "10:00", "12:00"));
  await book(gus, await world.member("Ola"), "2027-06-07T05:30Z");
  const { items } = await gus.freeSlots({ id: hana.id });
  const shown = items.slice(0, 2).map((slot) => `${slot.host_offset} ${slot.viewer_busy}`);
  assert.deepEqual(shown, ["345 false", "345 true"]);
});

test("a host's break and daily limit hide slots, and hold when accepting", async () => {
  const [hana, gus] = await pair();
  await hana.saveRule(rule([4], "09:00", "15:00"));
  const day = (hour) => `2027-06-03T${hour}:00Z`;
  const [nine, ten, noon, two] = await request(gus, hana, ["09", "10", "12", "14"].map(day));
  await hana.updateMe({ break_minutes: 15, daily_limit: 2 });

  await hana.acceptRequest({ id: nine.id });
  await refused(hana.acceptRequest({ id: ten.id }), "break_too_short");
  await hana.acceptRequest({ id: noon.id });
  await refused(hana.acceptRequest({ id: two.id }), "daily_limit_reached");
  assert.match((await slotStarts(gus, hana))[0], /^2027-06-10/);
});
