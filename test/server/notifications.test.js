import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { DAY, MINUTE } from "@twonoons/common";
import ICAL from "ical.js";
import { waitUntil } from "../support/waitUntil.js";
import { book, newsOf, propose } from "../support/stories.js";
import { worldForFile } from "./setup.js";

const posts = [];
const webhook = createServer(async (request, response) => {
  posts.push(await json(request));
  response.end();
});
await once(webhook.listen(0, "127.0.0.1"), "listening");
after(() => webhook.close());

const PUSH_WEBHOOK_URL = `http://127.0.0.1:${webhook.address().port}`;
const world = await worldForFile({ env: { PUSH_WEBHOOK_URL } });
const pair = (guest) => Promise.all([world.member("Gus", guest), world.member("Hana")]);
const [FRIDAY, MONDAY] = ["2027-06-04T10:00:00.000Z", "2027-06-07T10:00:00.000Z"];

function readCalendar(bytes) {
  const calendar = new ICAL.Component(ICAL.parse(String(bytes)));
  const { uid, sequence, startDate, summary, description } = new ICAL.Event(
    calendar.getFirstSubcomponent("vevent"),
  );
  const state = [
    calendar.getFirstPropertyValue("method"),
    sequence,
    startDate.toJSDate().toISOString(),
  ];
  return { uid, state, summary, description };
}

async function move(gus, hana, { id }) {
  await gus.suggestTime({ id, start_at: MONDAY });
  await hana.acceptTime({ id, start_at: MONDAY });
}

async function sweepTwiceAt(instant, shift) {
  world.clock.set(instant, shift);
  await Promise.all([world.sweep(), world.sweep()]);
  await world.sweep();
}

test("another parser reads the invitation, its move and its cancellation as one event", async () => {
  const [gus, hana] = await pair();
  const invitation = async (subject) =>
    readCalendar((await world.takeMail(gus.email, subject)).attachments[0].content);
  const meeting = await book(gus, hana, FRIDAY);
  const events = [await invitation(/meeting Hana/)];
  await move(gus, hana, meeting);
  events.push(
    await invitation(/moved/),
    readCalendar(await gus.meetingCalendar({ id: meeting.id })),
  );
  await gus.cancelMeeting({ id: meeting.id });
  events.push(await invitation(/cancelled/));

  assert.equal(new Set(events.map(({ uid }) => uid)).size, 1);
  assert.deepEqual(
    events.map(({ state }) => state),
    [
      ["REQUEST", 0, FRIDAY],
      ["REQUEST", 1, MONDAY],
      ["PUBLISH", 1, MONDAY],
      ["CANCEL", 2, MONDAY],
    ],
  );
});

test("mail is in the reader's language and zone, and people's text stays text", async () => {
  const [gus, hana] = await pair({ app_language: "es", time_zone: "America/Mexico_City" });
  const [name, note] = ["<b>{{when}}</b>; $t(mail.open)", "a\r\nEND:VEVENT\rb;c"];
  await hana.updateMe({ display_name: name });
  await book(gus, hana, FRIDAY, { note });

  const mail = await world.takeMail(gus.email);
  assert.equal(mail.subject, `Tienes un encuentro con ${name}`);
  assert.match(mail.text, /viernes, 4 de junio de 2027, 4:00 \(America\/Mexico City\)/);
  assert.ok(mail.html.includes("&lt;b&gt;") && !mail.html.includes("<b>"));
  const { summary, description } = readCalendar(mail.attachments[0].content);
  assert.equal(summary, `Español con ${name}`);
  assert.ok(description.startsWith("a\nEND:VEVENT\nb;c"));
});

test("each reminder goes once, for the time that holds, and none after cancelling", async () => {
  const [[gus, hana], [ola, ines]] = [await pair(), await pair()];
  await move(gus, hana, await book(gus, hana, FRIDAY));
  await ola.cancelMeeting(await book(ola, ines, MONDAY));
  const remindersOf = async (person) =>
    [...(await newsOf(person, "reminder_day")), ...(await newsOf(person, "reminder_soon"))].map(
      ({ data }) => data.start_at,
    );

  await sweepTwiceAt(FRIDAY, -10 * MINUTE);
  assert.deepEqual(await remindersOf(gus), []);
  await sweepTwiceAt(MONDAY, -DAY);
  await sweepTwiceAt(MONDAY, -10 * MINUTE);
  await world.settled();
  assert.deepEqual([await remindersOf(gus), await remindersOf(ola)], [[MONDAY, MONDAY], []]);
  assert.equal(world.mailsTo(hana.email).filter(({ subject }) => /soon/.test(subject)).length, 1);
});

test("an SMTP outage neither fails a booking nor loses its mail", async () => {
  const [gus, hana] = await pair();
  await world.settled();
  await world.stopMail();
  assert.equal((await book(gus, hana, FRIDAY)).status, "scheduled");
  await waitUntil(
    () => world.db.row`select from graphile_worker.jobs where last_error is not null`,
  );
  await world.resumeMail();
  assert.match((await world.takeMail(gus.email)).subject, /meeting Hana/);
});

test("the webhook gets each notification with the stored tokens", async () => {
  const [gus, hana] = await pair();
  await hana.savePushToken({ token: "old", platform: "ios" });
  await hana.savePushToken({ token: "new", platform: "ios" });
  await propose(gus, hana, FRIDAY);
  const { tokens, title, link } = await waitUntil(() => posts[0]);
  assert.deepEqual(tokens, [{ token: "new", platform: "ios" }]);
  assert.deepEqual([title, link], ["Gus wants to meet", "/meets?segment=requests"]);
});

test("a group that is switched off is quiet and unmailed, but Meets still updates", async () => {
  const [gus, hana] = await pair();
  await hana.updateMe({ muted: ["app:requests", "mail:requests"] });
  const socket = await hana.connect();
  await propose(gus, hana, FRIDAY);
  const { notification, quiet } = await waitUntil(() => socket.heard("notification:new")[0]);
  await world.settled();
  assert.deepEqual([quiet, world.mailsTo(hana.email)], [true, []]);
  assert.equal(socket.heard("meeting:update").length, 1);

  await hana.readNotifications({ until: notification.created_at });
  assert.equal((await hana.badges()).notifications, 0);
});
