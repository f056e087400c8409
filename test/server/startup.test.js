import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { databaseNamed, dropDatabase, ensureDatabase } from "@twonoons/dev/server/database.js";
import { freePort, inProject } from "@twonoons/dev/server/environment.js";
import { migrate } from "@twonoons/server/db/migrate.js";
import { createPool } from "@twonoons/server/db/pool.js";
import { createLog } from "@twonoons/server/log.js";

test("the release server names every missing or wrong setting at once", () => {
  const env = { APP_SECRET: "short", OIDC_PROVIDERS: "google" };
  const { status, stderr } = spawnSync(process.execPath, [inProject("server/src/main.js")], {
    env,
  });
  assert.equal(status, 1);
  assert.match(String(stderr), /APP_SECRET: must have 32 characters/);
  for (const name of [
    "DATABASE_URL",
    "SMTP_URL",
    "TURN_URLS",
    "TURN_SECRET",
    "OIDC_GOOGLE_ISSUER",
  ]) {
    assert.match(String(stderr), new RegExp(`${name}: is missing`));
  }
});

test("processes that start together migrate once", async (t) => {
  const [url, log] = [databaseNamed(`twonoons_test_${process.pid}`), createLog("silent")];
  await ensureDatabase(url);
  const pool = createPool(url, { log });
  t.after(() => pool.end().then(() => dropDatabase(url)));
  await Promise.all([migrate(url, log), migrate(url, log), migrate(url, log)]);
  const { rowCount } = await pool.query("table migrations");
  assert.equal(rowCount, readdirSync(inProject("server/migrations")).length);
});

test("an unreachable database gets one line of advice", async () => {
  const nowhere = `postgres://127.0.0.1:${await freePort()}/twonoons`;
  await assert.rejects(
    ensureDatabase(nowhere),
    /^Error: PostgreSQL does not answer .*DATABASE_URL/,
  );
});

test("the log keeps no address and no row value", () => {
  const lines = [];
  const log = createLog("info", { write: (line) => lines.push(line) });
  const err = Object.assign(new Error("550 <ana@example.com> unknown"), { detail: "Key (secret)" });
  log.error({ err }, "failed");
  assert.match(lines[0], /550 <\[address\]> unknown/);
  assert.doesNotMatch(lines[0], /ana@|secret/);
});
