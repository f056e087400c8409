import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "@playwright/test";
import { inProject } from "@twonoons/dev/server/environment.js";

export const WEB_ROOT = inProject("dist/web");
export const PHONE_VIEWPORT = { width: 390, height: 844 };

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidatePaths = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

/** Launches Chromium with fake media devices. `cameraFile` is an MJPEG file for its camera. */
export function launchBrowser(cameraFile) {
  const args = ["--use-fake-device-for-media-stream", "--allow-loopback-in-peer-connection"];
  if (cameraFile) args.push(`--use-file-for-fake-video-capture=${cameraFile}`);
  return chromium.launch({ executablePath: findChromium(), args });
}

/** Returns the cookie and localStorage entries of a browser in which `user` has signed in. */
async function createStorageState(world, user, showsPrompts) {
  const { tokens } = await world.deviceOf(user);
  const toEntry = (name, state) => ({ name, value: JSON.stringify({ state, version: 0 }) });
  const localStorage = [toEntry("session", { profileId: user.id })];
  if (!showsPrompts)
    localStorage.push(toEntry("progress", { hasSeenPushPrimer: true, hasSeenMilestone: true }));

  const cookie = {
    name: "twonoons_refresh",
    value: tokens.refresh_token,
    domain: new URL(world.url).hostname,
    path: "/auth/refresh",
    httpOnly: true,
  };
  return { cookies: [cookie], origins: [{ origin: world.url, localStorage }] };
}

/**
 * Returns a blank page in a new context for the server of `world`, signed in if `user` is given.
 * One-time sheets are skipped unless `showsPrompts`. Other options go to `browser.newContext`.
 */
export async function createAppPage(
  browser,
  world,
  { user, showsPrompts, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    baseURL: world.url,
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: user ? (await user.me()).time_zone : "UTC",
    reducedMotion: "reduce",
    permissions: ["camera", "microphone"],
    storageState: user && (await createStorageState(world, user, showsPrompts)),
    ...contextOptions,
  });
  return context.newPage();
}
