import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { expect } from "@playwright/test";
import { findUnusedPort } from "../support/ports.js";
import { relayIce } from "@twonoons/server/calls/ice.js";
import { getText } from "../support/locators.js";
import { connectCall, expectPartnerColor } from "./callSteps.js";
import { test } from "./fixtures.js";

const RECOVERY_TIMEOUT = 60_000;
const TURN_SECRET = randomBytes(16).toString("hex");
const relayPort = await findUnusedPort();
let relayProcess;

async function startRelay() {
  relayProcess = spawn(
    "turnserver",
    [
      "-n",
      "--listening-ip=127.0.0.1",
      "--relay-ip=127.0.0.1",
      `--listening-port=${relayPort}`,
      "--use-auth-secret",
      `--static-auth-secret=${TURN_SECRET}`,
      "--realm=twonoons.test",
      "--allow-loopback-peers",
      "--no-tls",
      "--no-dtls",
      "--no-cli",
      "--log-file=stdout",
      "--pidfile=",
    ],
    { stdio: "ignore" },
  );
  await once(relayProcess, "spawn");
  await expect(async () => {
    const socket = connect(relayPort, "127.0.0.1");
    await once(socket, "connect");
    socket.destroy();
  }).toPass();
}

async function stopRelay() {
  if (relayProcess.kill("SIGKILL")) await once(relayProcess, "exit");
}

test.use({
  worldOptions: {
    ice: relayIce({ TURN_URLS: [`turn:127.0.0.1:${relayPort}`], TURN_SECRET, CALL_ROUTE: "relay" }),
  },
});
test.beforeEach(startRelay);
test.afterEach(stopRelay);

test("a relayed call recovers from a relay restart without a tap", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });

  await stopRelay();
  await expect(getText(guestPage, "Reconnecting")).toBeVisible();
  await startRelay();

  await expect(getText(guestPage, "Reconnecting")).toBeHidden({ timeout: RECOVERY_TIMEOUT });
  await expectPartnerColor(guestPage, "red");
  await expectPartnerColor(hostPage, "blue");
});
