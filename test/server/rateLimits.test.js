import assert from "node:assert/strict";
import { after, test } from "node:test";
import { api } from "@twonoons/common";
import { startDevServer } from "@twonoons/dev/server/devServer.js";
import { createClient } from "../support/client.js";
import { propose, say } from "../support/stories.js";
import { plainPhoto, startWorld } from "../support/world.js";
import { refused } from "./setup.js";

const world = await startWorld({ env: { RATE_LIMIT_FACTOR: "0.05" } });
const { log, clock } = world.ctx;
const second = await startDevServer({ ...world.env, PORT: "0" }, { log, clock });
after(() => second.stop().then(world.stop));

test("two servers share one count, by the client address that the proxy gives", async () => {
  const ask = (url, forwarded, count) =>
    Object.assign(createClient(url), { headers: { "X-Forwarded-For": forwarded } }).fetch(
      api.sendCode,
      { email: `n${count}@example.com`, purpose: "signup" },
    );
  const urls = [world.url, `http://127.0.0.1:${second.port}`];
  for (const count of [0, 1, 2]) assert.ok((await ask(urls[count % 2], "192.0.2.1", count)).ok);

  const limited = await ask(urls[1], "192.0.2.99, 192.0.2.1", 3);
  assert.equal(limited.status, 429);
  assert.ok(Number(limited.headers.get("retry-after")) > 3000);
  assert.match((await limited.json()).error.message, /Try again in 60 min/);
  assert.ok((await ask(urls[0], "192.0.2.2", 4)).ok);
});

const [ben, photo] = [await world.member("Ben"), await plainPhoto()];
const ACTS = {
  uploads: [6, (ana) => ana.uploadPhoto({ purpose: "messages" }, photo)],
  requests: [3, (ana, count) => propose(ana, ben, `2027-06-04T1${count}:00Z`)],
  messages: [6, (ana) => say(ana, ben, "Hi")],
  "new conversations": [2, async (ana) => say(ana, await world.member("New"), "Hi")],
  "new skills": [1, (ana, count) => ana.addSkill({ name: `Kazoo ${count}`, category: "music" })],
  reports: [2, (ana) => ana.report({ about: "profile", id: ben.id, reason: "spam" })],
  "wrong passwords": [
    1,
    ({ email, signIn }) =>
      signIn({ email, password: "guess" }).catch((error) => {
        if (error.code !== "wrong_credentials") throw error;
      }),
  ],
};

for (const [name, [allowed, act]] of Object.entries(ACTS)) {
  test(`${name} are limited`, async () => {
    const ana = await world.member("Ana");
    for (let count = 0; count < allowed; count += 1) await act(ana, count);
    await refused(act(ana, allowed), "rate_limited");
  });
}
