// The release entry: reads the settings and hands the real parts to the server.
import { fileURLToPath } from "node:url";
import { relayIce } from "./calls/ice.js";
import { migrate } from "./db/migrate.js";
import { createPool } from "./db/pool.js";
import { createLog } from "./log.js";
import { createMailer } from "./mail/mailer.js";
import { createMediaStore } from "./photos/mediaStore.js";
import { startServer } from "./server.js";
import { readSettings } from "./settings.js";

const { settings, faults } = readSettings(process.env);
if (faults) {
  console.error(["Twonoons cannot start. See docs/deployment.md.", ...faults].join("\n  "));
  process.exit(1);
}

const log = createLog(settings.LOG_LEVEL);
const pool = createPool(settings.DATABASE_URL, { log, max: settings.DATABASE_POOL_SIZE });

// graphile-worker leaves the rejection unhandled if the connection is lost while it records a job's
// result. That job stays locked until releaseAbandonedJobs retries it, so the process can continue.
process.on("unhandledRejection", (err) => log.error({ err }, "unhandled promise rejection"));

try {
  await migrate(settings.DATABASE_URL, log);
  const server = await startServer({
    settings,
    log,
    pool,
    clock: { now: () => new Date() },
    mailer: createMailer(settings),
    media: await createMediaStore(settings.MEDIA_DIR),
    ice: relayIce(settings),
    webRoot: fileURLToPath(new URL("../../dist/web", import.meta.url)),
  });
  log.info({ port: server.port }, "listening");

  const signal = await new Promise((resolve) => {
    process.once("SIGTERM", resolve).once("SIGINT", resolve);
  });
  log.info({ signal }, "stopping");
  await server.stop();
  await pool.end();
} catch (err) {
  log.fatal({ err }, "the server failed");
  process.exit(1);
}
