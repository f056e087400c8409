// `npm run screens [-- <name pattern> [<variant pattern>]]` writes screenshots/<variant>/<name>.png.
import { mkdir, writeFile } from "node:fs/promises";
import { MINUTE } from "@twonoons/common";
import { drawPortrait } from "@twonoons/dev/sample/portraits.js";
import { inProject } from "@twonoons/dev/server/environment.js";
import { exportBundle } from "@twonoons/dev/server/expo.js";
import { launchBrowser, PHONE_VIEWPORT } from "../support/browser.js";
import { START, startWorld } from "../support/world.js";
import { openScene } from "./openScene.js";
import { createSampleUsers } from "./sampleUsers.js";
import { SCREENSHOT_SCENES } from "./scenes.js";

const OUTPUT_DIRECTORY = inProject("screenshots");
const VARIANTS = {
  dark: { colorScheme: "dark", viewport: PHONE_VIEWPORT },
  light: { colorScheme: "light", viewport: PHONE_VIEWPORT },
  small: { colorScheme: "dark", viewport: { width: 320, height: 568 } },
  wide: { colorScheme: "dark", viewport: { width: 1280, height: 800 } },
};

const filterEntries = (object, pattern = "") =>
  Object.entries(object).filter(([name]) => new RegExp(pattern).test(name));
const scenes = filterEntries(SCREENSHOT_SCENES, process.argv[2]);
const variants = filterEntries(VARIANTS, process.argv[3]);

async function launchWithPortrait(name, portrait) {
  const cameraFile = `${OUTPUT_DIRECTORY}/.${name}.mjpeg`;
  await writeFile(cameraFile, await portrait);
  return launchBrowser(cameraFile);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const world = await startWorld({ webRoot: await exportBundle(".", "web") });
const browser = await launchWithPortrait("self", drawPortrait("mediumBangs 0", 9));
const partnerBrowser = await launchWithPortrait("partner", drawPortrait("longCurly 2", 6));
const samples = await createSampleUsers(world);

async function captureScene(name, scene, [variantName, contextOptions]) {
  const page = await openScene({ browser, world, samples }, scene, contextOptions);
  if (scene.callPartner) await page.getByRole("progressbar").waitFor({ state: "detached" });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` });
  await page.context().close();
}

/** Captures variants sequentially, because a second device would take over the user's seat. */
async function captureCallScene(name, scene) {
  if (scene.callPartner) world.clock.set(START, 26.2 * MINUTE);
  const partnerPage =
    scene.callPartner &&
    (await openScene(
      { browser: partnerBrowser, world, samples },
      { ...scene, user: scene.callPartner },
    ));
  for (const variant of variants) await captureScene(name, scene, variant);
  await partnerPage?.context().close();
  world.clock.set(START);
}

try {
  for (const [name, scene] of scenes) {
    console.log(name);
    if (scene.path.startsWith("/call/")) await captureCallScene(name, scene);
    else await Promise.all(variants.map((variant) => captureScene(name, scene, variant)));
  }
} finally {
  await Promise.all([browser.close(), partnerBrowser.close()]);
  await world.stop();
}
