import { setTimeout as sleep } from "node:timers/promises";
import { createAppPage } from "../support/browser.js";
import { getButton, getField, getSheet, getText } from "../support/locators.js";

// These requests succeed in every scene, so that the app reaches the screen itself.
const SESSION_PATHS = ["/auth/refresh", "/me", "/health"];
const IDLE_DURATION = 200;

async function interceptApi(page, network) {
  await page.route("**/*", async (route) => {
    const request = route.request();
    const isIntercepted =
      request.resourceType() === "fetch" &&
      !SESSION_PATHS.includes(new URL(request.url()).pathname);
    if (!isIntercepted) await route.continue();
    else if (network === "failing")
      await route.fulfill({ status: 500, json: { error: { code: "server_error" } } });
  });
}

/** Returns a function that resolves once `page` has had no request in flight for IDLE_DURATION. */
function trackNetwork(page) {
  let activeCount = 0;
  let startedCount = 0;
  page.on("request", () => {
    activeCount += 1;
    startedCount += 1;
  });
  page.on("requestfinished", () => (activeCount -= 1));
  page.on("requestfailed", () => (activeCount -= 1));

  return async function waitForIdle() {
    let previousCount;
    do {
      previousCount = activeCount === 0 ? startedCount : null;
      await sleep(IDLE_DURATION);
    } while (previousCount !== startedCount);
  };
}

/** Approximates a large system font, which react-native-web does not support. */
const scaleText = (page, textScale) =>
  page.evaluate((factor) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ["fontSize", "lineHeight"]) {
        if (style?.[property].endsWith("px"))
          style[property] = `calc(${style[property]} * ${factor})`;
      }
    }
  }, textScale);

async function clickControl(page, control) {
  const [role, name] = Array.isArray(control) ? control : ["button", control];
  const scope = (await getSheet(page).count()) > 0 ? getSheet(page) : page;
  await scope.getByRole(role, { name }).first().click();
}

/** Opens one scene of scenes.js and returns its page. `samples` comes from createSampleUsers. */
export async function openScene({ browser, world, samples }, scene, contextOptions) {
  const { user = "mia", path, clicks = [], fields = {}, network, stepIndex, scrollTo } = scene;
  const page = await createAppPage(browser, world, {
    user: samples.users[user],
    ...contextOptions,
    ...scene.contextOptions,
  });
  const waitForIdle = network === "pending" ? () => sleep(IDLE_DURATION) : trackNetwork(page);

  if (network === "pending" || network === "failing") await interceptApi(page, network);
  if (stepIndex) {
    await page.addInitScript(
      (state) => localStorage.setItem("progress", JSON.stringify({ state, version: 0 })),
      { onboardingStepIndex: stepIndex },
    );
  }
  await page.goto(path.replace(/:(\w+)/, (_match, name) => samples.ids[name]));
  await page.getByRole("button").first().waitFor();
  await waitForIdle();

  for (const [name, value] of Object.entries(fields)) await getField(page, name).fill(value);
  for (const control of clicks) {
    await clickControl(page, control);
    await waitForIdle();
  }
  if (scene.textScale) await scaleText(page, scene.textScale);
  if (scrollTo) await getButton(page, scrollTo).scrollIntoViewIfNeeded();
  if (network === "failing") await getText(page, "This didn't load").waitFor();
  if (network === "offline") await page.context().setOffline(true);
  await waitForIdle();
  return page;
}
