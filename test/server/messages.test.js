import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { waitUntil } from "../support/waitUntil.js";
import { book, newsOf, say } from "../support/stories.js";
import { plainPhoto } from "../support/world.js";
import { refused, worldForFile } from "./setup.js";

const world = await worldForFile();
const pair = () => Promise.all([world.member("Ana"), world.member("Ben")]);

test("a message arrives, counts as unread, and reading it shows on every device", async () => {
  const [ana, ben] = await pair();
  const [phone, tablet] = [await ben.connect(), await (await world.deviceOf(ben)).connect()];
  const first = await say(ana, ben, "مرحبا");
  await say(ana, ben, "'); drop table messages; --");
  assert.deepEqual((await waitUntil(() => phone.heard("message:new")[0])).message, first);
  assert.equal((await ben.conversations()).items[0].unread_count, 2);
  assert.equal((await newsOf(ben, "message")).length, 1);

  await phone.ask("message:typing", { partner_id: ana.id });
  await phone.ask("message:read", { partner_id: ana.id, number: 2 });
  await waitUntil(() => tablet.heard("message:read")[0] && ana.line.heard("message:read")[0]);
  assert.deepEqual(ana.line.heard("message:typing"), [{ partner_id: ben.id }]);
  assert.deepEqual(await ben.badges(), { requests: 0, messages: 0, notifications: 0 });
});

test("the same client id makes one message, even from two sockets at once", async () => {
  const [ana, ben] = await pair();
  const draft = { client_id: randomUUID(), partner_id: ben.id, body: "Once" };
  const sockets = [await ana.connect(), await ana.connect()];
  const [one, other] = await Promise.all(
    sockets.map((socket) => socket.ask("message:send", draft)),
  );
  assert.equal(one.id, other.id);
  assert.equal((await say(ana, ben, "Next")).number, 2);
});

test("a thread pages back to its start, and its heading names the next meeting", async () => {
  const [ana, ben] = await pair();
  for (let count = 1; count <= 35; count += 1) await say(ana, ben, String(count));
  const latest = (await ben.messages({ partner_id: ana.id })).items;
  const older = (await ben.messages({ partner_id: ana.id, before: latest[0].number })).items;
  const bodies = [...older, ...latest].map(({ body }) => Number(body));
  assert.deepEqual(
    bodies,
    Array.from({ length: 35 }, (_, index) => index + 1),
  );

  const meeting = await book(ana, ben, "2027-06-04T10:00Z");
  assert.equal((await ana.conversation({ partner_id: ben.id })).next_meeting.id, meeting.id);
});

test("a correction quotes the partner's own words, and nobody else's", async () => {
  const [ana, ben] = await pair();
  const { id } = await say(ana, ben, "I goed home");
  const correction = await say(ben, ana, "I went home", { corrects_id: id });
  assert.equal(correction.corrected_text, "I goed home");
  await refused(say(await world.member("Eve"), ana, "Hm", { corrects_id: id }), "not_found");
});

test("an image stays out of the gallery, and only the two people can fetch it", async () => {
  const [[ana, ben], eve] = [await pair(), await world.member("Eve")];
  const { storage_key } = await ana.uploadPhoto({ purpose: "messages" }, await plainPhoto());
  const image = { name: storage_key.split("/")[1] };
  await refused(ben.messageImage(image), "not_found");
  await refused(say(eve, ben, null, { image_key: storage_key }), "not_found");

  await say(ana, ben, null, { image_key: storage_key });
  assert.deepEqual(await ben.messageImage(image), await ana.messageImage(image));
  await refused(eve.messageImage(image), "not_found");
  await refused(eve.galleryImage(image), "not_found");
  assert.equal((await ana.me()).photos.length, 1);
});
