import { userInfo } from "node:os";
import { SECOND } from "@twonoons/common";
import pg from "pg";

const { DATE, NUMERIC, TIME } = pg.types.builtins;
pg.types.setTypeParser(DATE, (date) => date);
pg.types.setTypeParser(TIME, (time) => time.slice(0, 5));
pg.types.setTypeParser(NUMERIC, Number);
// pg reads $USER, which a service may not have. psql asks the system, as this does.
pg.defaults.user ??= userInfo().username;

// Every query here is short. Compiling one or starting workers for it costs more than it saves.
const SESSION_SETTINGS = [
  "timezone=UTC",
  "jit=off",
  "max_parallel_workers_per_gather=0",
  "random_page_cost=1.1",
];

export function createPool(connectionString, { log, ...options }) {
  const pool = new pg.Pool({
    connectionString,
    application_name: "twonoons",
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
    connectionTimeoutMillis: 5 * SECOND,
    idleTimeoutMillis: 300 * SECOND,
    statement_timeout: 10 * SECOND,
    idle_in_transaction_session_timeout: 30 * SECOND,
    keepAlive: true,
    ...options,
  });
  pool.on("error", (err) => log.warn({ err }, "an idle database connection was lost"));
  // A connection in use fails its query. Without a listener it would also end the process.
  pool.on("connect", (client) =>
    client.on("error", (err) => log.debug({ err }, "connection lost")),
  );
  return pool;
}
