import { createKeys } from "@twonoons/server/auth/keys.js";
import { createPool } from "@twonoons/server/db/pool.js";
import { queriesOn } from "@twonoons/server/db/queries.js";
import { createLog } from "@twonoons/server/log.js";
import { createMediaStore } from "@twonoons/server/photos/mediaStore.js";

/** Returns a server `ctx` for preparing the data of a server process that runs with `env`. */
export async function createSetupContext(env) {
  const pool = createPool(env.DATABASE_URL, {
    log: createLog("error"),
    application_name: "setup",
    statement_timeout: 0,
    connectionTimeoutMillis: 0,
  });
  return {
    pool,
    db: queriesOn(pool),
    keys: await createKeys(env.APP_SECRET),
    media: await createMediaStore(env.MEDIA_DIR),
    settings: env,
    now: new Date(),
  };
}
