import { expect } from "@playwright/test";
import { HOUR } from "@twonoons/common";
import {
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from "../support/locators.js";
import { say } from "../support/stories.js";
import { choosePhoto } from "./accountSteps.js";
import { createMeeting } from "./callSteps.js";
import { test } from "./fixtures.js";

const createPair = async (world) => ({
  ana: await world.member("Ana"),
  ben: await world.member("Ben"),
});

async function openThread(openApp, user, partner) {
  const page = await openApp(user, `/messages/${partner.id}`);
  await expect(page.getByRole("heading", { name: partner.name })).toBeVisible();
  return page;
}

async function sendMessage(page, text) {
  await getField(page, "Write a message").fill(text);
  await pressButton(page, "Send");
}

const waitForPersistedCache = (page, text) =>
  expect.poll(() => page.evaluate(() => localStorage.cache ?? "")).toContain(text);

test("check 9: an offline message is pending, then sent after reconnecting", async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await createPair(world);
  const anaPage = await openThread(openApp, ana, ben);
  const benPage = await openThread(openApp, ben, ana);

  await anaPage.context().setOffline(true);
  await sendMessage(anaPage, "Hola");
  await expect(getText(anaPage, "· Pending")).toBeVisible();

  await anaPage.context().setOffline(false);
  await expect(getText(anaPage, /· (Sent|Seen)/)).toBeVisible();
  await expect(getButton(benPage, "Hola")).toHaveCount(1);
});

test("a pending message survives a restart of the app", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  const page = await openThread(openApp, ana, ben);
  await page.context().setOffline(true);
  await sendMessage(page, "Hola");
  await expect(getText(page, "· Pending")).toBeVisible();

  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto("/");

  await expect
    .poll(async () => (await ben.messages({ partner_id: ana.id })).items)
    .toMatchObject([{ body: "Hola" }]);
});

test("cached screens open after a cold start while the API is unreachable", async ({
  world,
  openApp,
}) => {
  const { host, guest } = await createMeeting(world);
  await say(host, guest, "Hasta mañana");
  const page = await openApp(guest);
  await expect(page.getByRole("link", { name: "Hana" })).toBeVisible();
  await openTab(page, "Messages");
  await page.getByRole("link", { name: "Hasta mañana" }).click();
  await waitForPersistedCache(page, '"body":"Hasta mañana"');

  await page.route("**/*", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );

  const expectedTexts = {
    "/": "You can swap",
    "/meets": "10:00 – 11:00",
    [`/messages/${host.id}`]: "Hasta mañana",
  };
  for (const [path, text] of Object.entries(expectedTexts)) {
    await page.goto(path);
    await expect(getText(page, "You're offline")).toBeVisible();
    await expect(getText(page, text)).toBeVisible();
  }
});

test("the socket reconnects after the access token has expired", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  const page = await openThread(openApp, ana, ben);
  await sendMessage(page, "Before");
  await expect(getText(page, "· Sent")).toBeVisible();

  await world.restartServer(() => world.clock.advance(HOUR));
  await say(ben, ana, "After");

  await expect(getButton(page, "After")).toBeVisible();
});

test("opening a thread marks its messages as seen", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  await say(ana, ben, "Hola");
  const anaPage = await openThread(openApp, ana, ben);
  const benPage = await openApp(ben, "/messages");
  await expect(benPage.getByRole("tab", { name: "Messages, 1" })).toBeVisible();

  await benPage.getByRole("link", { name: "Hola" }).click();

  await expect(getText(anaPage, "· Seen")).toBeVisible();
});

test("the partner sees a typing indicator", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  const benPage = await openThread(openApp, ben, ana);
  const anaSocket = await ana.connect();

  await expect(async () => {
    await anaSocket.ask("message:typing", { partner_id: ben.id });
    await expect(getText(benPage, "Ana is typing")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("a correction shows the changed characters of an unspaced script", async ({
  world,
  openApp,
}) => {
  const { ana, ben } = await createPair(world);
  await say(ben, ana, "学校を行きます");
  const page = await openThread(openApp, ana, ben);

  await pressButton(page, "学校を行きます");
  await pressSheetButton(page, "Correct");
  await getField(page, "How you would say it").fill("学校に行きます");
  await pressSheetButton(page, "Send correction");

  const correction = getButton(page, /^Correction of/);
  await expect(correction.getByText("を", { exact: true })).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
  await expect(correction.getByText("に", { exact: true })).toHaveCSS(
    "text-decoration-line",
    "underline",
  );
});

test("an image message is displayed to its recipient", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  const anaPage = await openThread(openApp, ana, ben);
  const benPage = await openThread(openApp, ben, ana);

  await choosePhoto(anaPage, "Send a photo");

  await expect(getButton(benPage, "Open photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    48,
  );
});

test("scrolling up loads older messages", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  for (let number = 1; number <= 120; number += 1) await say(ben, ana, `Message ${number}`);
  const page = await openThread(openApp, ana, ben);
  await expect(getButton(page, "Message 120")).toBeInViewport();
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getButton(page, "Message 1")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});

test("a message draft survives a restart", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  const page = await openThread(openApp, ana, ben);
  await getField(page, "Write a message").fill("Half a thought");

  await page.reload();

  await expect(getField(page, "Write a message")).toHaveValue("Half a thought");
});

test("a notification in the bell opens its screen", async ({ world, openApp }) => {
  const { guest, meeting } = await createMeeting(world);
  const page = await openApp(guest, "/bell");

  await page.getByRole("link", { name: "You're meeting Hana" }).click();

  await expect(page).toHaveURL(`/meeting/${meeting.id}`);
});

test("signing out removes the user's data from the device", async ({ world, openApp }) => {
  const { ana, ben } = await createPair(world);
  await say(ben, ana, "private message");
  const page = await openThread(openApp, ana, ben);
  await getField(page, "Write a message").fill("private draft");
  await waitForPersistedCache(page, "private message");

  await page.goto("/settings");
  await pressButton(page, "Sign out");
  await pressSheetButton(page, "Sign out");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`private|${ana.id}`));
});
