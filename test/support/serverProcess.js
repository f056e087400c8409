import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { EXAMPLE_ADDRESSES } from "@twonoons/dev/server/devServer.js";
import { inProject } from "@twonoons/dev/server/environment.js";
import { findUnusedPort } from "./ports.js";
import { waitUntil } from "./waitUntil.js";

const STARTUP_TIMEOUT = 60_000;

/** Runs the script at `scriptPath` on an unused PORT, and resolves once `GET /ready` succeeds. */
export async function startServerProcess(scriptPath, env) {
  const port = await findUnusedPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [inProject(scriptPath)], {
    env: { ...process.env, ...env, HOST: "127.0.0.1", PORT: port, PUBLIC_URL: url },
    stdio: "inherit",
  });
  const exit = once(child, "exit");
  await waitUntil(
    () =>
      fetch(`${url}/ready`).then(
        ({ ok }) => ok,
        () => false,
      ),
    STARTUP_TIMEOUT,
  );

  return {
    url,
    pid: child.pid,
    /** Sends `signal` and resolves with the exit code. */
    async stopProcess(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

export const startReleaseServer = (env) => startServerProcess("server/src/main.js", env);

/** Returns the release server's required settings, with a new secret and media directory. */
export async function createReleaseEnv(overrides) {
  return {
    ...EXAMPLE_ADDRESSES,
    APP_SECRET: randomBytes(32).toString("hex"),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "twonoons-")),
    TURN_URLS: "turn:127.0.0.1:3478",
    TURN_SECRET: randomBytes(16).toString("hex"),
    PUSH_WEBHOOK_URL: "",
    RATE_LIMIT_FACTOR: "1000",
    LOG_LEVEL: "error",
    ...overrides,
  };
}

export const removeMediaDirectory = (env) => rm(env.MEDIA_DIR, { recursive: true });
