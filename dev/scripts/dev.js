// `npm run dev`: the server, the stand-ins around it, sample data and Expo.
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createLog } from "@twonoons/server/log.js";
import pretty from "pino-pretty";
import { prepareSamples, TEST_LOGINS, TEST_PASSWORD } from "../sample/index.js";
import { DATABASE_URL } from "../server/database.js";
import { startDevServer } from "../server/devServer.js";
import { freePort, inProject, SetupFault } from "../server/environment.js";
import { runExpo } from "../server/expo.js";
import { startIdentityProvider } from "../server/identityProvider.js";
import { startMailCatcher } from "../server/mailCatcher.js";

const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));

/** Random, but kept, so that a restart signs nobody out. */
function devSecret() {
  const file = inProject(".data/secret");
  mkdirSync(inProject(".data"), { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600 });
  return readFileSync(file, "utf8");
}

const printMail = ({ to, text }) =>
  console.log(`\nMail to ${to.text}\n${text.replace(/^/gm, "  ")}`);

async function develop() {
  const port = await freePort(Number(given.PORT ?? 3000));
  const appPort = await freePort(Number(given.APP_PORT ?? 8081), "APP_PORT");
  const identityPort = await freePort(Number(given.IDENTITY_PORT ?? 3911), "IDENTITY_PORT");
  const mail = await startMailCatcher(printMail);
  const identity = await startIdentityProvider(identityPort);
  const env = {
    APP_SECRET: devSecret(),
    MEDIA_DIR: inProject(".data/media"),
    // A phone on the same network has to reach it.
    HOST: "0.0.0.0",
    ...identity.settings,
    ...given,
    DATABASE_URL,
    SMTP_URL: mail.url,
    PUBLIC_URL: `http://localhost:${port}`,
    WEB_URL: `http://localhost:${appPort}`,
  };
  const server = await startDevServer(env, { log: createLog("warn", pretty()) });
  const hasSamples = await prepareSamples(server.services);

  const expo = runExpo("dev", ["start", "--port", appPort], { env: { PORT: port } });
  console.log(`\nTwonoons is at ${env.WEB_URL}`);
  if (hasSamples) {
    console.log(`  Sign in as    ${TEST_LOGINS[0]}    password ${TEST_PASSWORD}`);
    console.log(`  and, in a private window, as    ${TEST_LOGINS[1]}    password ${TEST_PASSWORD}`);
    console.log("  The two have a meeting under Meets that they can join now.");
  }
  console.log("Mail is printed here. Ctrl-C stops everything.\n");

  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
  await once(expo, "exit");
  await server.stop();
  await Promise.all([mail.stop(), identity.stop()]);
}

try {
  await develop();
} catch (error) {
  console.error(error instanceof SetupFault ? error.message : error);
  process.exit(1);
}
