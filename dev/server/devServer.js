// The server's dev entry: the release server, with calls that connect directly instead of a relay.
import { migrate } from "@twonoons/server/db/migrate.js";
import { createPool } from "@twonoons/server/db/pool.js";
import { createMailer } from "@twonoons/server/mail/mailer.js";
import { createMediaStore } from "@twonoons/server/photos/mediaStore.js";
import { startServer } from "@twonoons/server/server.js";
import { readSettings } from "@twonoons/server/settings.js";
import { ensureDatabase } from "./database.js";
import { SetupFault } from "./environment.js";

export const EXAMPLE_ADDRESSES = {
  MAIL_FROM: "hello@twonoons.example",
  CONTACT_EMAIL: "help@twonoons.example",
  MODERATOR_EMAIL: "moderator@twonoons.example",
};

export async function startDevServer(env, { log, ...parts }) {
  const except = ["TURN_URLS", "TURN_SECRET"];
  const { settings, faults } = readSettings({ ...EXAMPLE_ADDRESSES, ...env }, { except });
  if (faults) throw new SetupFault(`Check .env. ${faults.join("; ")}.`);

  await ensureDatabase(settings.DATABASE_URL);
  await migrate(settings.DATABASE_URL, log);
  const pool = createPool(settings.DATABASE_URL, { log, max: settings.DATABASE_POOL_SIZE });
  const server = await startServer({
    settings,
    log,
    pool,
    clock: { now: () => new Date() },
    mailer: createMailer(settings),
    media: await createMediaStore(settings.MEDIA_DIR),
    ice: () => ({ iceServers: [] }),
    ...parts,
  });

  async function stop() {
    await server.stop();
    await pool.end();
  }
  return { ...server, stop };
}
