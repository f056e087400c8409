import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { openScene } from "../screens/openScene.js";
import { createSampleUsers } from "../screens/sampleUsers.js";
import { ACCESSIBILITY_SCENES } from "../screens/scenes.js";
import { test } from "./fixtures.js";

const FAILING_IMPACTS = ["serious", "critical"];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ worldOptions: { ticking: false } });

test("accessibility", async ({ world, browsers }) => {
  test.setTimeout(1_800_000);
  const samples = await createSampleUsers(world);
  const violations = [];

  async function auditScenes(scenes) {
    for (const [name, scene] of scenes) {
      const page = await openScene({ browser: browsers.red, world, samples }, scene);
      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        for (const violation of await findViolations(page))
          violations.push(`${name}, ${colorScheme}: ${violation}`);
      }
      await page.context().close();
    }
  }

  // Each half runs sequentially. The call scenes share one seat, so they must be in the same half.
  const scenes = Object.entries(ACCESSIBILITY_SCENES);
  const splitIndex = scenes.findIndex(([, { path }]) => path.startsWith("/call/"));
  await Promise.all([
    auditScenes(scenes.slice(0, splitIndex)),
    auditScenes(scenes.slice(splitIndex)),
  ]);

  expect(violations).toEqual([]);
});
