import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { waitUntil } from "../support/waitUntil.js";
import { ALL_WEEK, book, newsOf, propose, request, rule, slotStarts } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const friday = (hour) => `2027-06-04T${hour}:00Z`;
const statusesOf = async (person) => (await person.requests()).items.map(({ status }) => status);

async function host(name = "Hana") {
  const person = await world.member(name, { offers: ["Spanish"], wants: ["Guitar"] });
  await person.saveRule(rule(ALL_WEEK, "10:00", "18:00"));
  return person;
}
const guest = (name = "Gus") => world.member(name, { offers: ["Guitar"], wants: ["Spanish"] });

test("one sheet makes a request a slot and one notification, however often it is sent", async () => {
  const [hana, gus] = [await host(), await guest()];
  const socket = await hana.connect();
  const sheet = { client_id: randomUUID(), note: "  Hola  " };
  const send = () => request(gus, hana, [friday(10), friday(11)], sheet);
  const [first, again] = await Promise.all([send(), send()]);

  assert.deepEqual(again, first);
  const { items } = await hana.requests();
  const shown = items.map(({ section, note, partner }) => [section, note, partner.display_name]);
  assert.deepEqual(shown, Array(2).fill(["incoming", "Hola", "Gus"]));
  const { notification } = await waitUntil(() => socket.heard("notification:new")[0]);
  assert.deepEqual([notification.kind, notification.data.count], ["request_received", 2]);
  assert.deepEqual(await hana.badges(), { requests: 2, messages: 0, notifications: 1 });
});

test("accepting declines the others who wanted the slot, and repeats harmlessly", async () => {
  const [hana, gus, ola] = [await host(), await guest(), await guest("Ola")];
  const [gusAsks] = await request(gus, hana, [friday(10)]);
  assert.ok(!(await slotStarts(ola, hana)).includes("2027-06-04T10:00"));
  const [olaAsks] = await request(ola, hana, [friday(10)]);

  const meeting = await hana.acceptRequest({ id: gusAsks.id });
  assert.equal(meeting.status, "scheduled");
  assert.equal((await hana.acceptRequest({ id: gusAsks.id })).id, meeting.id);
  assert.deepEqual(await statusesOf(ola), ["declined"]);
  assert.equal((await newsOf(ola, "request_declined")).length, 1);
  await refused(
    hana.acceptRequest({ id: olaAsks.id }),
    "slot_taken",
    "This slot is no longer free",
  );
  await refused(request(ola, hana, [friday(10)]), "slot_taken");
  await refused(gus.acceptRequest({ id: gusAsks.id }), "not_found");
});

test("accepting also clears the guest's own overlapping requests, in and out", async () => {
  const [hana, ines, gus, ola] = [
    await host(),
    await host("Ines"),
    await host("Gus"),
    await guest(),
  ];
  const [toHana] = await request(gus, hana, [friday(10)]);
  const [toInes] = await request(gus, ines, [friday(10)]);
  await request(ola, gus, [friday(10), friday(11)]);

  await hana.acceptRequest({ id: toHana.id });
  assert.deepEqual(await statusesOf(ines), []);
  assert.deepEqual(await statusesOf(ola), ["pending", "declined"]);
  await refused(ines.acceptRequest({ id: toInes.id }), "slot_taken");
  await refused(request(gus, ines, [friday(10)]), "you_are_busy");
});

test("with 'any one of these', accepting one cancels the rest", async () => {
  const [hana, gus] = [await host(), await guest()];
  const [, second] = await request(gus, hana, [10, 12, 14].map(friday), { any_one: true });
  await hana.acceptRequest({ id: second.id });
  assert.deepEqual([await statusesOf(gus), await statusesOf(hana)], [[], []]);
});

test("two more on top of four pending are both refused, and a sixth after five", async () => {
  const [hana, gus] = [await host(), await guest()];
  await request(gus, hana, [10, 11, 12, 13].map(friday));
  await refused(request(gus, hana, [14, 15].map(friday)), "host_request_limit", /limit of 5/);
  assert.equal((await statusesOf(gus)).length, 4);
  await request(gus, hana, [friday(14)]);
  await refused(propose(gus, hana, friday(20)), "host_request_limit");
});

test("twenty pending requests are the most, and the list pages through them", async () => {
  const gus = await host("Gus");
  for (let count = 0; count < 4; count += 1) {
    await request(gus, await host(), [10, 11, 12, 13, 14].map(friday));
  }
  await refused(request(gus, await host(), [friday(16)]), "total_request_limit");

  await request(await guest(), gus, [friday(17)]);
  const first = await gus.requests();
  const second = await gus.requests({ cursor: first.next_cursor });
  const all = [...first.items, ...second.items];
  assert.equal(new Set(all.map(({ id }) => id)).size, 21);
  assert.deepEqual([all[0].section, second.next_cursor], ["incoming", null]);
});

test("a 10:00 slot can be requested at 08:00 but not at 08:01", async () => {
  const [hana, gus, ola] = [await host(), await guest(), await guest()];
  world.clock.set("2027-06-04T08:00Z");
  await request(gus, hana, [friday(10)]);
  world.clock.set("2027-06-04T08:01Z");
  await refused(request(ola, hana, [friday(10)]), "too_soon");
});

test("a time off the grid is refused together with the rest of its sheet", async () => {
  const [hana, gus] = [await host(), await guest()];
  await refused(request(gus, hana, [friday(10), "2027-06-04T11:30Z"]), "slot_taken");
  assert.deepEqual(await statusesOf(gus), []);
});

test("a proposal is any future time within 60 days that is not on a blocked date", async () => {
  const [hana, gus] = [await host(), await guest()];
  await hana.blockDates({ from: "2027-07-20", to: "2027-07-21" });
  await refused(propose(gus, hana, "2027-06-02T11:59Z"), "time_out_of_range");
  await refused(propose(gus, hana, "2027-08-01T12:01Z"), "time_out_of_range");
  await refused(propose(gus, hana, "2027-07-19T23:30Z"), "date_blocked");
  assert.equal((await propose(gus, hana, "2027-06-02T12:05Z")).status, "pending");
  assert.equal((await propose(gus, hana, "2027-07-19T23:00Z")).status, "pending");
});

test("topics are the host's, a swap adds the guest's, and later edits change nothing", async () => {
  const [hana, gus] = [await host(), await guest()];
  const { Chess, Guitar } = world.skills;
  await refused(propose(gus, hana, friday(10), { skill_id: Chess }), "unknown_topic");
  await refused(propose(gus, hana, friday(10), { swap_skill_id: Chess }), "unknown_swap_topic");
  await refused(propose(hana, hana, friday(10)), "not_yourself");
  assert.equal((await book(gus, hana, friday(12), { skill_id: Guitar })).host_teaches, false);

  const { id } = await book(gus, hana, friday(10), { swap_skill_id: Guitar });
  await hana.updateMe({ offers: [] });
  const { skill, swap_skill, host_teaches } = await gus.meeting({ id });
  assert.deepEqual([skill.name, swap_skill.name, host_teaches], ["Spanish", "Guitar", true]);
});

test("the other person sees the reason for a decline or a withdrawal", async () => {
  const [hana, gus] = [await host(), await guest()];
  const [one, two] = await request(gus, hana, [friday(10), friday(11)]);
  await refused(gus.declineRequest({ id: one.id }), "not_found");
  await hana.declineRequest({ id: one.id, reason: "Dentist" });
  await gus.cancelRequest({ id: two.id, reason: "Wrong day" });

  const reasonsOf = async (person) => (await person.requests()).items.map(({ reason }) => reason);
  assert.deepEqual([await reasonsOf(gus), await reasonsOf(hana)], [["Dentist"], ["Wrong day"]]);
  await refused(hana.acceptRequest({ id: two.id }), "request_closed");
  assert.ok((await slotStarts(gus, hana)).includes("2027-06-04T10:00"));
});

test("a request expires at its start, job or no job, and its sender is told once", async () => {
  const [hana, gus] = [await host(), await guest()];
  const [{ id }] = await request(gus, hana, [friday(10)]);
  world.clock.set(friday(10));
  assert.deepEqual([await statusesOf(gus), await statusesOf(hana)], [["expired"], []]);
  await refused(hana.acceptRequest({ id }), "request_expired");

  await Promise.all([world.sweep(), world.sweep()]);
  assert.deepEqual(await statusesOf(gus), ["expired"]);
  assert.equal((await newsOf(gus, "request_expired")).length, 1);
});
