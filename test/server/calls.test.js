import assert from "node:assert/strict";
import { createHmac } from "node:crypto";
import { test } from "node:test";
import { MINUTE } from "@twonoons/common";
import { relayIce } from "@twonoons/server/calls/ice.js";
import { waitUntil } from "../support/waitUntil.js";
import { book, join, newsOf } from "../support/stories.js";
import { refused, worldForFile } from "./setup.js";

const relay = { TURN_URLS: ["turn:127.0.0.1"], TURN_SECRET: "relay secret", CALL_ROUTE: "relay" };
const world = await worldForFile({ ice: relayIce(relay) });
const offer = { type: "offer", attempt: 1, sdp: "v=0" };

async function meetingNow() {
  const [gus, hana] = [await world.member("Gus"), await world.member("Hana")];
  const meeting = await book(gus, hana, "2027-06-04T10:00Z");
  world.clock.set(meeting.start_at);
  return { gus, hana, meeting };
}

test("the room opens ten minutes early, to its two people, with relay credentials", async () => {
  const { gus, hana, meeting } = await meetingNow();
  world.clock.advance(-10 * MINUTE - 1);
  await refused(join(gus, meeting), "call_not_open");
  world.clock.advance(1);
  await refused(join(await world.member("Eve"), meeting), "not_found");

  const { iceServers, iceTransportPolicy } = (await join(gus, meeting)).welcome.ice;
  const [{ username, credential }] = iceServers;
  assert.equal(iceTransportPolicy, "relay");
  assert.equal(credential, createHmac("sha1", relay.TURN_SECRET).update(username).digest("base64"));
  assert.equal(Math.round((parseInt(username) - Date.now() / 1000) / 60), 75);
  assert.equal((await hana.meeting({ id: meeting.id })).partner_in_room, true);
  assert.equal((await newsOf(hana, "partner_waiting")).length, 1);
});

test("signals pass between the two seats, checked and limited in size", async () => {
  const { gus, hana, meeting } = await meetingNow();
  const first = await join(gus, meeting);
  const send = (socket, signal) => socket.ask("call:signal", { to: first.seat, signal });
  await refused(send(await hana.connect(), offer), "not_in_call");

  const second = await join(hana, meeting);
  assert.equal(second.welcome.partner_seat, first.seat);
  await refused(send(second, { ...offer, sdp: "a".repeat(32_001) }), "invalid_input");
  await refused(send(second, { type: "other" }), "invalid_input");
  await send(second, { ...offer, smuggled: true });
  const heard = await waitUntil(() => first.heard("call:signal")[0]);
  assert.deepEqual(heard, { from: second.seat, to: first.seat, signal: offer });

  second.close();
  const left = await waitUntil(() => first.heard("call:left")[0]);
  assert.deepEqual(left, { seat: second.seat, for_good: false });
});

test("a second device takes the seat, and the first cannot slip back into it", async () => {
  const { gus, meeting } = await meetingNow();
  const phone = await join(gus, meeting);
  const tablet = await join(await world.deviceOf(gus), meeting);
  await waitUntil(() => phone.heard("call:replaced")[0]);
  await refused(phone.ask("call:stay"), "not_in_call");
  await refused(join(gus, meeting, { seat: phone.seat, resume: true }), "seat_taken");
  assert.deepEqual(await tablet.ask("call:stay"), { partner_seat: null });
});

test("a call in progress may reconnect for five minutes past the end, and no other", async () => {
  const { gus, hana, meeting } = await meetingNow();
  const next = await book(gus, hana, "2027-06-04T15:00Z");
  const [staying] = [await join(hana, meeting), await join(gus, meeting)];
  world.clock.set(meeting.end_at, 4 * MINUTE);
  await world.sweep();
  await join(gus, meeting);
  world.clock.advance(MINUTE);
  await refused(join(gus, meeting), "call_over");
  await refused(staying.ask("call:stay"), "call_over");

  world.clock.set(next.start_at);
  await join(hana, next);
  world.clock.set(next.end_at);
  await refused(join(gus, next), "call_over");
});

test("a block ends the call for good, and leaves the right to review", async () => {
  const { gus, hana, meeting } = await meetingNow();
  const [socket] = [await join(gus, meeting), await join(hana, meeting)];
  await hana.block({ id: gus.id });
  await waitUntil(() => socket.heard("call:closed")[0]);
  await hana.unblock({ id: gus.id });
  await refused(join(gus, meeting), "call_over");
  await hana.writeReview({ id: meeting.id, stars: 1 });
});
