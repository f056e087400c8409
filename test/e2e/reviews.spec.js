import { expect } from "@playwright/test";
import {
  getButton,
  getField,
  getSheet,
  openTab,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { book, holdMeeting } from "../support/stories.js";
import { test } from "./fixtures.js";

async function createCompletedMeeting(world) {
  const host = await world.member("Hana");
  const guest = await world.member("Gus");
  return { host, guest, meeting: await holdMeeting(world, guest, host) };
}

async function sendReview(page, starsLabel) {
  await selectRadio(getSheet(page), starsLabel);
  await pressSheetButton(page, "Send review");
}

test("check 8: only a completed meeting can be reviewed, once", async ({ world, openApp }) => {
  const { host, guest } = await createCompletedMeeting(world);
  await guest.cancelMeeting({ id: (await book(guest, host, "2027-06-10T10:00Z")).id });
  const page = await openApp(guest, "/meets?segment=past");
  const secondPage = await openApp(guest, "/meets?segment=past");
  await pressButton(secondPage, "Review");

  const cancelledCard = page.getByRole("article").filter({ hasText: "You cancelled" });
  await expect(cancelledCard).toContainText("A cancelled meeting can't be reviewed");
  await expect(getButton(cancelledCard, "Review")).toHaveCount(0);

  await pressButton(page, "Review");
  await sendReview(page, "4 stars");
  await page.getByRole("link", { name: "Hana" }).first().click();
  await expect(page.getByRole("img", { name: "Rated 4.0 from 1 review" })).toBeVisible();

  await sendReview(secondPage, "5 stars");
  await expect(secondPage.getByRole("alert")).toContainText("already reviewed");
});

test("a new rating shows in the feed and in search without a reload", async ({
  world,
  openApp,
}) => {
  const { guest } = await createCompletedMeeting(world);
  const page = await openApp(guest);
  for (const tab of ["Feed", "Search"]) {
    await openTab(page, tab);
    await expect(page.getByRole("link", { name: "Hana" })).toContainText("New");
  }

  await openTab(page, "Meets");
  await selectRadio(page, "Past");
  await pressButton(page, "Review");
  await sendReview(page, "4 stars");

  for (const tab of ["Feed", "Search"]) {
    await openTab(page, tab);
    await expect(page.getByRole("img", { name: "Rated 4.0 from 1 review" })).toBeVisible();
  }
});

test("a review draft survives closing the sheet", async ({ world, openApp }) => {
  const { guest } = await createCompletedMeeting(world);
  const page = await openApp(guest, "/meets?segment=past");
  await pressButton(page, "Review");
  await getField(page, "Your review (optional)").fill("Very patient");

  await pressSheetButton(page, "Close");
  await pressButton(page, "Review");

  await expect(getField(page, "Your review (optional)")).toHaveValue("Very patient");
});

test("a low rating offers to report the meeting", async ({ world, openApp }) => {
  const { guest } = await createCompletedMeeting(world);
  const page = await openApp(guest, "/meets?segment=past");
  await pressButton(page, "Review");

  await sendReview(page, "1 star");
  await pressSheetButton(page, "Report");
  await selectRadio(getSheet(page), "Abuse");
  await pressSheetButton(page, "Send report");

  await expect.poll(() => world.db.rows`select reason from reports`).toEqual([{ reason: "abuse" }]);
});

test("the reviewed user can reply once", async ({ world, openApp }) => {
  const { host, guest, meeting } = await createCompletedMeeting(world);
  await guest.writeReview({ id: meeting.id, stars: 5 });
  const page = await openApp(host, "/profile/reviews");

  await pressButton(page, "Reply");
  await getField(page, "Your reply").fill("Thank you, Gus");
  await pressSheetButton(page, "Publish reply");

  await expect(page.getByRole("main")).toContainText("Thank you, Gus");
  await expect(getButton(page, "Reply")).toHaveCount(0);
});
