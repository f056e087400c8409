import { expect } from "@playwright/test";
import { MINUTE, SECOND } from "@twonoons/common";
import {
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  pressSheetButton,
} from "../support/locators.js";
import { say } from "../support/stories.js";
import { connectCall, createMeeting, expectPartnerColor, MEETING_START } from "./callSteps.js";
import { test } from "./fixtures.js";

/** Returns a handle to the tracks of the local camera preview on `page`. */
const getLocalTracks = (page) =>
  page.getByLabel("Your camera").evaluateHandle((video) => video.srcObject.getTracks());

test("check 7: Join opens 10 minutes early and both users see each other", async ({
  world,
  openApp,
}) => {
  const { host, guest } = await createMeeting(world);
  world.clock.set(MEETING_START, -15 * MINUTE);
  const hostPage = await openApp(host, "/meets", { camera: "red" });
  await expect(getButton(hostPage, "Join opens in 5 min")).toBeDisabled();

  world.clock.set(MEETING_START, -9 * MINUTE);
  await hostPage.reload();
  const guestPage = await openApp(guest, "/meets", { camera: "blue" });
  for (const page of [hostPage, guestPage]) {
    await pressButton(page, "Join");
    await pressButton(page, "Join now");
  }

  await expectPartnerColor(hostPage, "blue");
  await expectPartnerColor(guestPage, "red");
});

test("Join enables itself by the server's clock", async ({ world, openApp }) => {
  const { host, guest } = await createMeeting(world);
  world.clock.set(MEETING_START, -15 * MINUTE);
  const page = await openApp(guest, "/meets");
  await expect(getButton(page, /^Join opens/)).toBeDisabled();

  // The message triggers a request, from whose response the app learns the new server time.
  world.clock.set(MEETING_START, -10 * MINUTE - 2 * SECOND);
  await say(host, guest, "See you soon");

  await expect(getButton(page, "Join")).toBeEnabled();
});

test("muting disables the audio track and tells the partner", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });

  await pressButton(hostPage, "Mute");

  await expect(getText(guestPage, "Hana is muted")).toBeVisible();
  const tracks = await getLocalTracks(hostPage);
  expect(
    await tracks.evaluate((all) => all.filter((track) => track.enabled).map((track) => track.kind)),
  ).toEqual(["video"]);
});

test("turning the camera off stops the partner's picture", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });

  await pressButton(hostPage, "Turn camera off");

  await expect(getText(guestPage, "Hana's camera is off")).toBeVisible();
  await expectPartnerColor(guestPage, "none");
});

test("a denied permission is explained, with where to change it", async ({ world, openApp }) => {
  const { guest, meeting } = await createMeeting(world);
  const page = await openApp(guest, `/call/${meeting.id}`, { permissions: [] });

  await pressButton(page, "Turn on camera and microphone");

  await expect(page.getByRole("alert")).toContainText(
    "not allowed to use your camera or microphone",
  );
  await expect(getText(page, "site settings")).toBeVisible();
});

test("a reload rejoins the call, still muted", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });
  await pressButton(guestPage, "Mute");

  await guestPage.reload();

  await expectPartnerColor(guestPage, "red");
  await expectPartnerColor(hostPage, "blue");
  await expect(getText(hostPage, "Gus is muted")).toBeVisible();
});

test("the call survives a server restart", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });

  await world.restartServer(() => expectPartnerColor(guestPage, "red"));

  await pressButton(hostPage, "Mute");
  await expect(getText(guestPage, "Hana is muted")).toBeVisible();
  await expectPartnerColor(guestPage, "red");
});

test("a second device takes over the seat", async ({ world, openApp }) => {
  const { guest, meeting, hostPage, guestPage } = await connectCall({ world, openApp });

  const secondPage = await openApp(guest, `/call/${meeting.id}`, { camera: "red" });
  await pressButton(secondPage, "Join now");

  await expect(getText(guestPage, "You joined this call on another device")).toBeVisible();
  await expectPartnerColor(hostPage, "red");
});

test("a swap changes skill at half time for both users", async ({ world, openApp }) => {
  const { host, guest, hostPage, guestPage } = await connectCall(
    { world, openApp },
    { swap_skill_id: world.skills.Guitar },
  );
  await expect(getText(guestPage, "Spanish now")).toBeVisible();

  // The message triggers a request, from whose response each app learns the new server time.
  world.clock.set(MEETING_START, 30 * MINUTE - 3 * SECOND);
  await say(host, guest, "Almost half time");

  await expect(getText(hostPage, "Half time: over to Guitar")).toBeVisible();
  for (const page of [hostPage, guestPage]) await expect(getText(page, "Guitar now")).toBeVisible();
});

test("hanging up after a camera flip leaves no live track", async ({ world, openApp }) => {
  const { guestPage } = await connectCall({ world, openApp });
  const getStreamId = () =>
    guestPage.getByLabel("Your camera").evaluate((video) => video.srcObject.id);
  const initialStreamId = await getStreamId();
  const initialTracks = await getLocalTracks(guestPage);
  await pressButton(guestPage, "Flip camera");
  await expect.poll(getStreamId).not.toBe(initialStreamId);
  const flippedTracks = await getLocalTracks(guestPage);

  await pressButton(guestPage, "Hang up");

  for (const tracks of [initialTracks, flippedTracks]) {
    await expect
      .poll(() => tracks.evaluate((all) => all.map((track) => track.readyState)))
      .toEqual(["ended", "ended"]);
  }
});

test("the thread opens over the call", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });
  for (const page of [hostPage, guestPage]) await pressButton(page, "Open chat");

  await getField(hostPage, "Write a message").fill("la cuenta");
  await pressSheetButton(hostPage, "Send");

  await expect(getSheet(guestPage)).toContainText("la cuenta");
});

test("blocking from the call ends it for both users", async ({ world, openApp }) => {
  const { hostPage, guestPage } = await connectCall({ world, openApp });

  await pressButton(guestPage, "More options");
  await pressSheetButton(guestPage, "Block");
  await expect(getSheet(guestPage)).toContainText("Block Hana?");
  await pressSheetButton(guestPage, "Block");

  for (const page of [hostPage, guestPage])
    await expect(getText(page, "This call is over")).toBeVisible();
});
