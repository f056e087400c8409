import { randomBytes } from "node:crypto";
import { addMember } from "@twonoons/dev/sample/members.js";
import { databaseNamed, dropDatabase, ensureDatabase } from "@twonoons/dev/server/database.js";
import { startMailCatcher } from "@twonoons/dev/server/mailCatcher.js";
import { startSession } from "@twonoons/server/auth/sessions.js";
import { createClient } from "../support/client.js";
import { findUnusedPort } from "../support/ports.js";
import {
  createReleaseEnv,
  removeMediaDirectory,
  startReleaseServer,
} from "../support/serverProcess.js";
import { createSetupContext } from "../support/setupContext.js";
import { plainPhoto } from "../support/world.js";

/** Starts two release servers on one new database, with `userCount` users split between them. */
export async function startCluster(userCount) {
  const inbox = [];
  const collectMail = (mail) => inbox.push(mail);
  let mailCatcher = await startMailCatcher(collectMail, await findUnusedPort());
  const env = await createReleaseEnv({
    DATABASE_URL: databaseNamed(`twonoons_test_${randomBytes(6).toString("hex")}`),
    SMTP_URL: mailCatcher.url,
    LOG_LEVEL: "silent",
  });
  await ensureDatabase(env.DATABASE_URL);
  const servers = await Promise.all([startReleaseServer(env), startReleaseServer(env)]);
  const ctx = await createSetupContext(env);

  async function createUser(_, index) {
    const email = `user${index}@example.com`;
    const profile = {
      display_name: `User ${index}`,
      birth_year: 1990,
      country: "DE",
      languages: ["en"],
    };
    const { id } = await addMember(ctx, {
      email,
      profile,
      offers: ["Spanish"],
      wants: [],
      photos: [plainPhoto()],
    });
    return Object.assign(createClient(servers[index % 2].url, await startSession(ctx, id)), {
      email,
    });
  }
  const users = await Promise.all(Array.from({ length: userCount }, createUser));
  const clients = [...users];

  return {
    ctx,
    inbox,
    servers,
    users,
    /** Returns another client of `user` that is pinned to `server`. */
    createDevice(user, server) {
      clients.push(createClient(server.url, user.tokens));
      return clients.at(-1);
    },
    stopMail: () => mailCatcher.stop(),
    async resumeMail() {
      mailCatcher = await startMailCatcher(collectMail, mailCatcher.port);
    },
    terminateDatabaseConnections: () => ctx.db.run`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'twonoons'`,
    /** Skips the 3 minutes after which the every-minute job releases an abandoned lock. */
    ageJobLocks: () => ctx.db.run`
      update graphile_worker._private_jobs set locked_at = locked_at - interval '3 minutes'
      where locked_at is not null`,
    async stopCluster() {
      for (const socket of clients.flatMap((client) => client.sockets)) socket.close();
      await Promise.all(servers.map((server) => server.stopProcess("SIGKILL")));
      await Promise.all([ctx.pool.end(), mailCatcher.stop(), removeMediaDirectory(env)]);
      await dropDatabase(env.DATABASE_URL);
    },
  };
}
