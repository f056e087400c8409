import { createPool } from "@twonoons/server/db/pool.js";
import { createLog } from "@twonoons/server/log.js";
import pg from "pg";
import { SetupFault } from "./environment.js";

export const DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost:5432/twonoons_dev";

const nameIn = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Another database on the same server. */
export const databaseNamed = (name, beside = DATABASE_URL) =>
  Object.assign(new URL(beside), { pathname: name }).href;

function adviceFor(error, url) {
  const where = "DATABASE_URL in .env (see .env.example)";
  if (
    /^(ECONNREFUSED|ENOTFOUND|ENOENT|EAI_AGAIN)$/.test(error.code) ||
    /timeout/.test(error.message)
  ) {
    return `PostgreSQL does not answer at ${new URL(url).host}. Start it, or set ${where}.`;
  }
  if (error.code === "28P01" || /password/.test(error.message)) {
    return `PostgreSQL wants a password, or another one. Give the role and its password in ${where}.`;
  }
  if (error.code === "28000") {
    return `PostgreSQL says: ${error.message}. Run "createuser --createdb", or name a role in ${where}.`;
  }
  if (error.code === "42501") {
    return `Your role may not create the database ${nameIn(url)}. Run "alter role <name> createdb" as a superuser.`;
  }
  return undefined;
}

async function runOn(connectTo, statement, url) {
  const pool = createPool(connectTo, { log: createLog("silent"), statement_timeout: 0 });
  try {
    await pool.query(statement);
  } catch (error) {
    const advice = adviceFor(error, url);
    throw advice ? new SetupFault(advice) : error;
  } finally {
    await pool.end();
  }
}

const administer = (url, statementFor) =>
  runOn(databaseNamed("postgres", url), statementFor(pg.escapeIdentifier(nameIn(url))), url);

export async function ensureDatabase(url) {
  if (!URL.canParse(url)) throw new SetupFault("DATABASE_URL is no address. See .env.example.");
  try {
    await runOn(url, "select", url);
  } catch (error) {
    if (error.code !== "3D000") throw error;
    await administer(url, (name) => `create database ${name} template template0 encoding 'UTF8'`);
  }
}

export const dropDatabase = (url) =>
  administer(url, (name) => `drop database if exists ${name} with (force)`);
