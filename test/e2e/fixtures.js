import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import sharp from "sharp";
import { createAppPage, launchBrowser, WEB_ROOT } from "../support/browser.js";
import { startWorld } from "../support/world.js";

async function launchWithCamera(directory, color) {
  const cameraFile = join(directory, `${color}.mjpeg`);
  await sharp({ create: { width: 160, height: 120, channels: 3, background: color } })
    .jpeg()
    .toFile(cameraFile);
  return launchBrowser(cameraFile);
}

export const test = base.extend({
  worldOptions: [{}, { option: true }],

  /** A real server with its own database, serving the release web build. */
  async world({ worldOptions }, provide) {
    const world = await startWorld({ webRoot: WEB_ROOT, ticking: true, ...worldOptions });
    await provide(world);
    await world.stop();
  },

  /** Two browsers whose cameras show solid red and solid blue. */
  browsers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), "twonoons-cameras-"));
      const [red, blue] = await Promise.all(
        ["red", "blue"].map((color) => launchWithCamera(directory, color)),
      );
      await provide({ red, blue });
      await Promise.all([red.close(), blue.close()]);
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  /** `openApp(user, path, options)` returns a page. An uncaught error in it fails the test. */
  async openApp({ browsers, world }, provide) {
    const pages = [];
    const uncaughtErrors = [];
    await provide(async (user, path = "/", { camera = "red", ...options } = {}) => {
      const page = await createAppPage(browsers[camera], world, { user, ...options });
      page.on("pageerror", (error) => uncaughtErrors.push(error.message));
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
