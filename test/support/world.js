import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { addMember, skillIdsByName } from "@twonoons/dev/sample/members.js";
import { databaseNamed, dropDatabase } from "@twonoons/dev/server/database.js";
import { startDevServer } from "@twonoons/dev/server/devServer.js";
import { startIdentityProvider } from "@twonoons/dev/server/identityProvider.js";
import { startMailCatcher } from "@twonoons/dev/server/mailCatcher.js";
import { startSession } from "@twonoons/server/auth/sessions.js";
import { contextOf } from "@twonoons/server/context.js";
import { sweep } from "@twonoons/server/jobs/sweep.js";
import { createLog } from "@twonoons/server/log.js";
import sharp from "sharp";
import { createClient } from "./client.js";
import { createTestClock } from "./clock.js";
import { findUnusedPort } from "./ports.js";
import { waitUntil } from "./waitUntil.js";

/** A Wednesday. */
export const START = "2027-06-02T12:00:00Z";

export const plainPhoto = (background = "teal") =>
  sharp({ create: { width: 48, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A real server with a database, a media folder, an inbox and a clock of its own. */
export async function startWorld({ at = START, ticking, env: extraEnv, ...parts } = {}) {
  const inbox = [];
  const clients = [];
  const clock = createTestClock(at, { ticking });
  const identity = await startIdentityProvider();
  let catcher = await startMailCatcher((mail) => inbox.push(mail));
  const port = await findUnusedPort();
  const env = {
    DATABASE_URL: databaseNamed(`twonoons_test_${randomBytes(6).toString("hex")}`),
    APP_SECRET: randomBytes(32).toString("hex"),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "twonoons-")),
    SMTP_URL: catcher.url,
    RATE_LIMIT_FACTOR: "1000",
    ...identity.settings,
    ...extraEnv,
  };
  const start = () => startDevServer(env, { log: createLog("error"), clock, ...parts });
  let server = await start();

  // The provider's tokens have to be valid by the server's clock.
  identity.server.service.prependListener("beforeTokenSigning", ({ payload }) => {
    const now = Math.floor(clock.now() / 1000);
    Object.assign(payload, { iat: now, nbf: now - 10, exp: now + 600 });
  });

  const world = {
    env,
    clock,
    inbox,
    identity,
    url: env.PUBLIC_URL,
    skills: await skillIdsByName(server.services),
    get ctx() {
      return contextOf(server.services);
    },
    get db() {
      return server.services.db;
    },
    sweep: () => sweep(world.ctx),

    device(tokens) {
      clients.push(createClient(world.url, tokens));
      return clients.at(-1);
    },
    deviceOf: async ({ id }) => world.device(await startSession(world.ctx, id)),

    /** A signed-in adult who has finished onboarding, unless told otherwise. */
    async member(name, { offers = ["Spanish"], wants = ["Guitar"], photo, ...profile } = {}) {
      const email = `${randomUUID()}@example.com`;
      const defaults = { display_name: name, birth_year: 1987, country: "DE", languages: ["en"] };
      const member = await addMember(world.ctx, {
        email,
        offers,
        wants,
        profile: { ...defaults, ...profile },
        photos: [photo ?? plainPhoto()],
      });
      return Object.assign(await world.deviceOf(member), { name, email });
    },

    mailsTo: (address) => inbox.filter((mail) => mail.to.text === address),
    /** Waits for a mail to an address, and takes it out of the inbox. */
    async takeMail(address, subject = /./) {
      const find = () => world.mailsTo(address).find((mail) => subject.test(mail.subject));
      return inbox.splice(inbox.indexOf(await waitUntil(find)), 1)[0];
    },
    takeCode: async (address) => (await world.takeMail(address)).text.match(/\b\d{6}\b/)[0],
    /** Waits until every notification is sent and every job that is due has run. */
    settled: () =>
      waitUntil(
        () => world.db.row`
          select where not exists (select from notifications where not is_sent)
            and not exists (select from graphile_worker.jobs where run_at <= now())`,
      ),

    stopMail: () => catcher.stop(),
    async resumeMail() {
      catcher = await startMailCatcher((mail) => inbox.push(mail), catcher.port);
    },
    async restartServer(meanwhile) {
      await server.stop();
      await meanwhile?.();
      server = await start();
    },
    async stop() {
      for (const socket of clients.flatMap((client) => client.sockets)) socket.close();
      await server.stop();
      await Promise.all([catcher.stop(), identity.stop(), dropDatabase(env.DATABASE_URL)]);
      await rm(env.MEDIA_DIR, { recursive: true });
    },
  };
  return world;
}
