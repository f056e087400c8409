import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import { workerLog } from "../jobs/workerLog.js";
import { createPool } from "./pool.js";

const MIGRATION_LOCK = 2_1200;

/** Brings the job queue's tables and ours up to date. Processes that start together take turns. */
export async function migrate(databaseUrl, log) {
  const pool = createPool(databaseUrl, { log, statement_timeout: 0 });
  let dbClient;
  try {
    dbClient = await pool.connect();
    await dbClient.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await runMigrations({ pgPool: pool, logger: workerLog(log) });
    const applied = await runner({
      dbClient,
      dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: (line) => log.debug(line),
    });
    if (applied.length > 0) log.info({ count: applied.length }, "migrated the database");
  } finally {
    dbClient?.release();
    await pool.end();
  }
}
