// Runs the app's message queue against the real server.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { Refusal } from "@twonoons/common";
import { seededRandom } from "@twonoons/dev/sample/random.js";
import { createStore } from "zustand/vanilla";
import { createMessageQueue } from "../../src/store/messageQueue.js";
import { waitUntil } from "../support/waitUntil.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();

function createQueue(sendMessage) {
  const store = createStore(() => ({ items: [] }));
  const queue = createMessageQueue({ store, sendMessage, onSent() {}, retryDelay: 1 });
  const enqueueText = (partner, body) =>
    queue.enqueueMessage({ client_id: randomUUID(), partner_id: partner.id, body });
  return { enqueueText, getItems: () => store.getState().items };
}

/** Returns a `sendMessage` whose connection drops before, during or after 3 in 10 sends. */
function createUnreliableSender(sender, random) {
  let socket;
  return async function sendMessage(draft) {
    if (!socket?.connected) socket = await sender.connect();
    const fault = ["before_send", "in_flight", "lost_ack"][random.below(10)];
    if (!fault) return socket.ask("message:send", draft);

    if (fault === "in_flight") socket.emit("message:send", draft);
    if (fault === "lost_ack") await socket.ask("message:send", draft);
    socket.close();
    throw new Refusal("timed_out");
  };
}

test("500 messages arrive once and in order over an unreliable connection", async () => {
  const [ana, ben] = [await world.member("Ana"), await world.member("Ben")];
  const { enqueueText, getItems } = createQueue(createUnreliableSender(ana, seededRandom(7)));
  const expectedBodies = Array.from({ length: 500 }, (_, index) => `Message ${index}`);

  for (const body of expectedBodies) enqueueText(ben, body);
  await waitUntil(() => getItems().length === 0, 120_000);

  const rows = await world.db
    .rows`select body from messages where sender_id = ${ana.id} order by number`;
  assert.deepEqual(
    rows.map(({ body }) => body),
    expectedBodies,
  );
});

test("a rejected message stays queued with its error and does not block the next", async () => {
  const [ana, ben, blocker] = [
    await world.member("Ana"),
    await world.member("Ben"),
    await world.member("Cy"),
  ];
  await blocker.block({ id: ana.id });
  const socket = await ana.connect();
  const { enqueueText, getItems } = createQueue((draft) => socket.ask("message:send", draft));

  enqueueText(blocker, "Rejected");
  enqueueText(ben, "Delivered");
  await waitUntil(() => getItems().length === 1);

  assert.equal(getItems()[0].error.code, "not_available");
});
