import { expect } from "@playwright/test";
import sharp from "sharp";
import {
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import {
  choosePhoto,
  enterIdentity,
  finishOnboarding,
  pickCountry,
  signUp,
} from "./accountSteps.js";
import { test } from "./fixtures.js";

async function startOnboarding({ world, openApp }, contextOptions) {
  const page = await openApp(undefined, "/", contextOptions);
  await signUp(page, world, "nora@example.com");
  return page;
}

test("check 11: onboarding completes after location is denied", async ({ world, openApp }) => {
  const page = await startOnboarding({ world, openApp }, { permissions: [] });
  await enterIdentity(page, "Nora");

  await pressButton(page, "Use my location");
  await pickCountry(page, "Peru");
  await finishOnboarding(page, { offers: "Spanish", wants: "Guitar" });

  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
});

test("the position is rounded before it leaves the device", async ({ world, openApp }) => {
  const geolocation = { latitude: 48.85837, longitude: 2.29448 };
  const page = await startOnboarding(
    { world, openApp },
    { permissions: ["geolocation"], geolocation },
  );
  await enterIdentity(page, "Nora");
  const locationRequest = page.waitForRequest("**/me/location");

  await pressButton(page, "Use my location");

  expect((await locationRequest).postDataJSON()).toEqual({ latitude: 48.9, longitude: 2.3 });
  await expect(getButton(page, "Country: France")).toBeVisible();
});

test("onboarding resumes at the same step after a restart", async ({ world, openApp }) => {
  const page = await startOnboarding({ world, openApp });
  await enterIdentity(page, "Nora");
  await expect(page.getByRole("progressbar", { name: "Step 2 of 7" })).toBeVisible();

  await page.reload();

  await expect(page.getByRole("progressbar", { name: "Step 2 of 7" })).toBeVisible();
});

test("text typed during onboarding survives a restart", async ({ world, openApp }) => {
  const page = await startOnboarding({ world, openApp });
  await getField(page, "Name").fill("Nora");

  await page.reload();

  await expect(getField(page, "Name")).toHaveValue("Nora");
});

test("onboarding refuses a birth year under the minimum age", async ({ world, openApp }) => {
  const page = await startOnboarding({ world, openApp });

  await enterIdentity(page, "Nora", "2015");

  await expect(page.getByRole("alert")).toContainText("You must be 13 or older");
});

test("a sideways photo is stored upright and resized", async ({ world, openApp }) => {
  const user = await world.member("Nora");
  const page = await openApp(user, "/profile/photos");
  const buffer = await sharp({
    create: { width: 3200, height: 1600, channels: 3, background: "teal" },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await choosePhoto(page, "Add a photo", { name: "sideways.jpg", mimeType: "image/jpeg", buffer });

  await expect(getText(page, "2 of 9 photos")).toBeVisible();
  const { storage_key } = (await user.me()).photos[1];
  expect(await sharp(`${world.env.MEDIA_DIR}/${storage_key}`).metadata()).toMatchObject({
    width: 800,
    height: 1600,
  });
});

test("a file that is not an image gets a message that names the cause", async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.member("Nora"), "/profile/photos");

  await choosePhoto(page, "Add a photo", {
    name: "notes.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("text"),
  });

  await expect(getText(page, "not a JPEG or PNG")).toBeVisible();
});

test("a failed upload can be retried", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Nora"), "/profile/photos");
  await page.route("**/photos?*", (route) => route.abort(), { times: 1 });
  await choosePhoto(page, "Add a photo");

  await pressButton(page, "Try again");

  await expect(getText(page, "2 of 9 photos")).toBeVisible();
});

test("dragging a photo reorders the gallery", async ({ world, openApp }) => {
  const user = await world.member("Nora");
  const page = await openApp(user, "/profile/photos", { reducedMotion: "no-preference" });
  await choosePhoto(page, "Add a photo");
  await getButton(page, "Options for photo 2").hover();
  const { photos } = await user.me();

  await page.mouse.move(60, 170);
  await page.mouse.down();
  // A drag starts only after a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(220, 170, { steps: 20 });
  await page.mouse.up();

  await expect.poll(async () => (await user.me()).photos).toEqual(photos.toReversed());
});

test("a skill that is missing from the catalogue can be added", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Nora"), "/profile/skills");

  await pressButton(page, "Add a skill you want");
  await getField(page, "Search skills").fill("Hurdy-gurdy");
  await pressSheetButton(page, /as a new skill/);
  await selectRadio(getSheet(page), "Music");
  await pressSheetButton(page, "Continue");
  await pressSheetButton(page, "Save");

  await expect(getButton(page, "Hurdy-gurdy")).toBeVisible();
});

test("a saved profile edit shows on the profile tab", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Nora"), "/profile");
  await pressButton(page, "Edit profile");

  await getField(page, "Name").fill("Noora");
  await pressButton(page, "Save");

  await expect(getText(page, "Noora")).toBeVisible();
});

test("leaving an unsaved profile edit asks first", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Nora"), "/profile/edit");
  await getField(page, "About you").fill("Unsaved text");

  await pressButton(page, "Back");
  await pressSheetButton(page, "Keep editing");

  await expect(getField(page, "About you")).toHaveValue("Unsaved text");
});
