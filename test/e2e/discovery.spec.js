import { expect } from "@playwright/test";
import { getField, getSheet, getText, pressButton, pressSheetButton } from "../support/locators.js";
import { namesIn } from "../support/stories.js";
import { choosePhoto } from "./accountSteps.js";
import { test } from "./fixtures.js";

/** Creates a viewer whose feed shows Ana, who is a two-way match, and then Ben. */
async function createViewer(world) {
  await world.member("Ana");
  await world.member("Ben", { offers: ["Yoga"], wants: ["Chess"] });
  return world.member("Vera", { offers: ["Guitar"], wants: ["Spanish"] });
}

async function dragCard(page, distance) {
  await page.getByRole("link").hover({ position: { x: 100, y: 200 } });
  await page.mouse.down();
  await page.mouse.move(116 + distance, 280, { steps: 12 });
  await page.mouse.up();
}

test("check 1: the feed requires a photo", async ({ world, openApp }) => {
  const ownerPage = await openApp(await world.member("Nora"), "/profile/photos");
  await pressButton(ownerPage, "Options for photo 1");
  await pressSheetButton(ownerPage, "Delete photo");
  await expect(getSheet(ownerPage)).toContainText("It is your only photo");
  await pressSheetButton(ownerPage, "Delete photo");
  await expect(getText(ownerPage, "Without a photo")).toBeVisible();

  const viewerPage = await openApp(await world.member("Vera"));
  await expect(getText(viewerPage, "No one matches these settings")).toBeVisible();

  await choosePhoto(ownerPage, "Add a photo");
  await expect(getText(ownerPage, "1 of 9 photos")).toBeVisible();
  await pressButton(viewerPage, "Reset settings");
  await expect(viewerPage.getByRole("link")).toContainText("Nora");
});

test("dragging a card to the right adds a favorite", async ({ world, openApp }) => {
  const viewer = await createViewer(world);
  const page = await openApp(viewer, "/", { reducedMotion: "no-preference" });

  await dragCard(page, 220);

  await expect(page.getByRole("link")).toContainText("Ben");
  await expect.poll(async () => namesIn(await viewer.favorites())).toEqual(["Ana"]);
});

test("Undo restores the card and removes the favorite", async ({ world, openApp }) => {
  const viewer = await createViewer(world);
  const page = await openApp(viewer);
  await pressButton(page, "Add Ana to favorites");
  await expect.poll(async () => namesIn(await viewer.favorites())).toEqual(["Ana"]);

  await pressButton(page, "Undo");

  await expect(page.getByRole("link")).toContainText("Ana");
  await expect.poll(async () => namesIn(await viewer.favorites())).toEqual([]);
});

test("the feed keeps its position across a restart", async ({ world, openApp }) => {
  const page = await openApp(await createViewer(world));
  await pressButton(page, "Next person");
  await expect(page.getByRole("link")).toContainText("Ben");

  await page.reload();

  await expect(page.getByRole("link")).toContainText("Ben");
});

test("a skill filter narrows the feed", async ({ world, openApp }) => {
  const page = await openApp(await createViewer(world));

  await pressButton(page, "Feed settings");
  await pressSheetButton(page, "Skill: Any");
  await pressSheetButton(page, /^Yoga 1/);
  await pressSheetButton(page, "Show people");

  await expect(page.getByRole("link")).toContainText("Ben");
});

test("dragging a sheet's header down closes it", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Vera"));
  await pressButton(page, "Feed settings");

  await page.getByRole("heading", { name: "Feed settings" }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 600, { steps: 12 });
  await page.mouse.up();

  await expect(getSheet(page)).toHaveCount(0);
});

test("search finds a skill despite a typo", async ({ world, openApp }) => {
  const page = await openApp(await createViewer(world), "/find");

  await getField(page, "Search by name or skill").fill("spansh");

  await expect(page.getByRole("link")).toHaveText([/Ana/]);
});
