import assert from "node:assert/strict";
import { test } from "node:test";
import { api, clientEvents } from "@twonoons/common";
import { strFromU8, unzipSync } from "fflate";
import { waitUntil } from "../support/waitUntil.js";
import { callsAimedAt, furnish } from "./everyRoute.js";
import { worldForFile } from "./setup.js";

const world = await worldForFile();

async function attempt(actor, name, input) {
  if (name in clientEvents) {
    const asking = actor.connect().then((socket) => socket.ask(name, input));
    const outcome = await asking.then((data) => ({ status: 200, data })).catch((error) => error);
    return { status: outcome.status, text: JSON.stringify(outcome) };
  }
  const response = await actor.fetch(api[name], input);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const isArchive = name === "exportData" && response.ok;
  return {
    status: response.status,
    text: strFromU8(isArchive ? unzipSync(bytes)["data.json"] : bytes),
  };
}

async function shutOut(actor, statement) {
  const socket = await actor.connect();
  await statement();
  await waitUntil(() => socket.disconnected);
}

const ACTORS = {
  "a stranger": { sees: true },
  "a blocked person": { prepare: (actor, target) => target.block({ id: actor.id }) },
  "an adult toward a minor": { birth_year: 2012 },
  "a signed-out visitor": { isOut: true, prepare: (actor) => (actor.tokens = {}) },
  "a deleted account": { isOut: true, prepare: (actor) => shutOut(actor, actor.deleteAccount) },
  "a suspended account": {
    isOut: true,
    prepare: (actor) => shutOut(actor, () => world.db.run`select moderation.suspend(${actor.id})`),
  },
};

for (const [who, { sees, isOut, prepare, birth_year = 1961 }] of Object.entries(ACTORS)) {
  test(`every route and event treats ${who} rightly, and leaks nothing`, async () => {
    const target = await world.member(`Target of ${who}`, { birth_year });
    const friend = await world.member("Friend", { birth_year });
    const calls = callsAimedAt(await furnish(world, target, friend));
    assert.deepEqual(Object.keys(calls).sort(), Object.keys({ ...api, ...clientEvents }).sort());

    let actor = await world.member("Actor");
    const { email } = actor;
    await prepare?.(actor, target);
    const secrets = new RegExp(`${target.email}|[": ](${birth_year}|51\\.3|12\\.4)[",\\s}]`);

    for (const [name, [input, forStranger, forUnseeing = forStranger]] of Object.entries(calls)) {
      if (name === "deleteAccount" && !isOut) actor = await world.deviceOf(actor);
      const { status, text } = await attempt(actor, name, input);
      const needsSignIn = isOut && api[name]?.access !== "public";
      assert.equal(
        status,
        needsSignIn ? 401 : sees ? forStranger : forUnseeing,
        `${name}: ${text}`,
      );
      assert.doesNotMatch(text, secrets, name);
      if (!sees) assert.ok(!text.includes(target.name), name);
    }

    await world.settled();
    const mails = [friend.email, email, "moderator@twonoons.example"].flatMap(world.mailsTo);
    assert.ok(mails.length > 0);
    for (const { text, html, attachments } of mails) {
      assert.doesNotMatch(
        [text, html, ...attachments.map(({ content }) => content)].join(),
        secrets,
      );
    }
    assert.equal((await target.calendarWeek({ from: "2027-07-01" })).rules.length, 1);
  });
}
