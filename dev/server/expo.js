import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { inProject } from "./environment.js";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const QUIET = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs Expo's CLI for the release entry (".") or the dev entry ("dev"), with no hosted service. */
export const runExpo = (project, args, { env, ...options } = {}) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: inProject(project),
    env: { ...process.env, ...QUIET, ...env },
    stdio: ["ignore", "inherit", "inherit"],
    ...options,
  });

/** Bundles one platform into `<project>/dist/<platform>`, and returns that folder. */
export async function exportBundle(project, platform) {
  const args = ["export", "--platform", platform, "--output-dir", `dist/${platform}`];
  // Hermes's compiler ships for x64 Linux only.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  const expo = runExpo(project, args, { stdio: ["ignore", "ignore", "inherit"] });
  const [code] = await once(expo, "exit");
  if (code !== 0) throw new Error(`The ${platform} bundle did not build`);
  return inProject(`${project}/dist/${platform}`);
}
