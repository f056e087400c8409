// Two release servers run under load while one is killed, their database connections are
// terminated and SMTP is unavailable. Each test then checks one guarantee.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, HOUR, MINUTE, SECOND } from "@twonoons/common";
import { addMeeting } from "@twonoons/dev/sample/history.js";
import { skillIdsByName } from "@twonoons/dev/sample/members.js";
import { seededRandom } from "@twonoons/dev/sample/random.js";
import { doubleBookings } from "../support/invariants.js";
import { join } from "../support/stories.js";
import { waitUntil } from "../support/waitUntil.js";
import { startCluster } from "./cluster.js";
import { startWorkload } from "./workload.js";

const USER_COUNT = 8;
const REVIEWS_PER_USER = 30;
const PHASE_DURATION = 3 * SECOND;
const MAIL_TIMEOUT = 5 * MINUTE;

const cluster = await startCluster(USER_COUNT);
const {
  ctx,
  users,
  servers: [survivingServer, killedServer],
} = cluster;
const { db } = ctx;
const skillId = (await skillIdsByName(ctx)).Spanish;

async function addCompletedMeetings() {
  const meetingIdsByUser = new Map(users.map((user) => [user, []]));
  for (let index = 0; index < USER_COUNT * REVIEWS_PER_USER; index += 1) {
    const [guest, host] = [users[index % USER_COUNT], users[(index + 1) % USER_COUNT]];
    const { id } = await addMeeting(ctx, {
      host: host.id,
      guest: guest.id,
      skill: skillId,
      start: ctx.now - DAY - index * HOUR,
      joined: [host.id, guest.id],
    });
    meetingIdsByUser.get(guest).push(id);
  }
  return meetingIdsByUser;
}

/** Sends a call signal from a user on one server, and returns it as received on the other. */
async function sendSignalAcrossServers() {
  const [host, guest] = users;
  const meeting = await addMeeting(ctx, {
    host: host.id,
    guest: guest.id,
    skill: skillId,
    start: Date.now(),
  });
  const hostSocket = await join(cluster.createDevice(host, survivingServer), meeting);
  const guestSocket = await join(cluster.createDevice(guest, killedServer), meeting);
  await hostSocket.ask("call:signal", {
    to: guestSocket.seat,
    signal: { type: "offer", attempt: 1, sdp: "v=0" },
  });
  return (await waitUntil(() => guestSocket.heard("call:signal")[0])).signal;
}

/** Cancels a meeting on one server, and returns the notification as received on the other. */
async function sendNotificationAcrossServers() {
  const [host, guest] = users;
  const { id } = await addMeeting(ctx, {
    host: host.id,
    guest: guest.id,
    skill: skillId,
    start: Date.now() + 2 * HOUR,
  });
  const guestSocket = await cluster.createDevice(guest, killedServer).connect();
  await cluster.createDevice(host, survivingServer).cancelMeeting({ id });
  const findNotification = () =>
    guestSocket
      .heard("notification:new")
      .find(({ notification }) => notification.meeting_id === id);
  return (await waitUntil(findNotification)).notification;
}

async function listAllNotifications(user) {
  const notifications = [];
  let cursor;
  do {
    const page = await user.notifications({ cursor });
    notifications.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return notifications;
}

const countRequestsTo = (user) =>
  acknowledged.requests.filter(({ host_id }) => host_id === user.id).length;
const getSortedValues = (rows, name) => rows.map((row) => row[name]).sort();

async function runFaultScenario() {
  const workload = startWorkload({
    users,
    skillId,
    completedMeetings: await addCompletedMeetings(),
    fallbackUrl: survivingServer.url,
    random: seededRandom(3),
  });
  try {
    await sleep(PHASE_DURATION);
    await cluster.terminateDatabaseConnections();
    await cluster.stopMail();
    await sleep(2 * PHASE_DURATION);
    const signal = await sendSignalAcrossServers();
    const notification = await sendNotificationAcrossServers();
    await killedServer.stopProcess("SIGKILL");
    await sleep(PHASE_DURATION);
    await cluster.terminateDatabaseConnections();
    await sleep(PHASE_DURATION);
    await cluster.resumeMail();
    return { acknowledged: workload.acknowledged, crossServer: { signal, notification } };
  } finally {
    await workload.stopLoad();
  }
}

const { acknowledged, crossServer } = await runFaultScenario().catch(async (error) => {
  await cluster.stopCluster();
  throw error;
});
after(cluster.stopCluster);

test("the load exercised every kind of operation", (t) => {
  for (const [kind, operations] of Object.entries(acknowledged)) {
    t.diagnostic(`${kind}: ${operations.length}`);
    assert.ok(operations.length >= 20, `Only ${operations.length} ${kind} were acknowledged`);
  }
});

test("every acknowledged message exists exactly once", async () => {
  assert.deepEqual(
    getSortedValues(await db.rows`select body from messages`, "body"),
    getSortedValues(acknowledged.messages, "body"),
  );
});

test("every acknowledged request exists exactly once", async () => {
  assert.deepEqual(
    getSortedValues(await db.rows`select note from meet_requests`, "note"),
    getSortedValues(acknowledged.requests, "note"),
  );
});

test("every acknowledged meeting exists exactly once", async () => {
  assert.deepEqual(
    getSortedValues(await db.rows`select id from meetings where request_id is not null`, "id"),
    getSortedValues(acknowledged.meetings, "id"),
  );
});

test("every acknowledged review exists", async () => {
  const expectedIds = getSortedValues(acknowledged.reviews, "id");
  assert.deepEqual(
    getSortedValues(await db.rows`select id from reviews where id = any (${expectedIds})`, "id"),
    expectedIds,
  );
});

test("every rating counts each review once", async () => {
  const mismatches = await db.rows`
    select id from profiles p
    where rating_count <> (select count(distinct meeting_id) from reviews where subject_id = p.id)`;
  assert.deepEqual(mismatches, []);
});

test("nobody is booked twice", async () => {
  assert.deepEqual(await doubleBookings(db), []);
});

test("each request produced exactly one notification", async () => {
  for (const user of users) {
    user.url = survivingServer.url;
    const notifications = (await listAllNotifications(user)).filter(
      ({ kind }) => kind === "request_received",
    );
    assert.equal(notifications.length, countRequestsTo(user));
  }
});

test("every notification is dispatched", async () => {
  await assert.doesNotReject(
    waitUntil(
      () => db.row`select where not exists (select from notifications where not is_sent)`,
      MINUTE,
    ),
  );
});

test("the mail for every request arrives once SMTP is back", async () => {
  await cluster.ageJobLocks();
  const countMailsTo = (user) =>
    cluster.inbox.filter(
      ({ to, subject }) => to.text === user.email && subject.endsWith("wants to meet"),
    ).length;
  await assert.doesNotReject(
    waitUntil(
      () => users.every((user) => countMailsTo(user) >= countRequestsTo(user)),
      MAIL_TIMEOUT,
    ),
  );
});

test("call signaling crosses servers after their database connections were terminated", () => {
  assert.deepEqual(crossServer.signal, { type: "offer", attempt: 1, sdp: "v=0" });
});

test("a notification reaches a socket on the other server", () => {
  assert.equal(crossServer.notification.kind, "meeting_cancelled");
});

test("the surviving server is ready", async () => {
  assert.equal((await fetch(`${survivingServer.url}/ready`)).status, 204);
});

test("the surviving server exits cleanly on SIGTERM", async () => {
  assert.equal(await survivingServer.stopProcess("SIGTERM"), 0);
});
