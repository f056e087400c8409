import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import {
  getSheet,
  getText,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { rule, slotStarts } from "../support/stories.js";
import { createMeeting } from "./callSteps.js";
import { test } from "./fixtures.js";

test("a rule saved on a device in Toronto by a Berlin profile uses Berlin time", async ({
  world,
  openApp,
}) => {
  const host = await world.member("Hana", { time_zone: "Europe/Berlin" });
  const page = await openApp(host, "/calendar", { timezoneId: "America/Toronto" });
  await pressSheetButton(page, "Keep Berlin time");

  await pressButton(page, /^Weekday evenings 18:00/);

  await expect(getText(page, "9 free slots")).toBeVisible();
  const [firstStart] = await slotStarts(await world.member("Gus"), host);
  expect(firstStart).toBe("2027-06-02T16:00");
});

test("editing a rule replaces it on all of its weekdays", async ({ world, openApp }) => {
  const host = await world.member("Hana");
  await host.saveRule(rule([3, 4], "18:00", "20:00"));
  const page = await openApp(host, "/calendar");

  await pressButton(page, /60 min slots/);
  await selectRadio(getSheet(page), "30 min");
  await pressSheetButton(page, "Save");

  await expect(getText(page, "8 free slots")).toBeVisible();
});

test("blocking a date lists the meeting that remains on it", async ({ world, openApp }) => {
  const { host } = await createMeeting(world);
  const page = await openApp(host, "/calendar");

  await selectRadio(page, "Thursday 3 June");
  await pressButton(page, "Add availability");
  await pressSheetButton(page, /^Time off/);
  await pressSheetButton(page, "Block 1 day");

  await expect(getSheet(page)).toContainText(/These still stand.*Spanish with Gus/);
});

test("the first weekday and the clock format follow the device", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Hana"), "/calendar", { locale: "en-US" });

  await expect(page.getByRole("radio").first()).toHaveAccessibleName(/^Sunday/);
  await expect(getText(page, "6:00 pm – 9:00 pm")).toBeVisible();
});

test("an accepted suggestion moves the meeting for both users", async ({ world, openApp }) => {
  const { host, guest } = await createMeeting(world);
  const hostPage = await openApp(host, "/meets");
  const guestPage = await openApp(guest, "/meets");

  await pressButton(guestPage, "More options");
  await pressSheetButton(guestPage, "Suggest a new time");
  await pressSheetButton(guestPage, "Send suggestion");
  await pressButton(hostPage, "Accept new time");

  for (const page of [hostPage, guestPage])
    await expect(page.getByRole("article")).toContainText("Fri 4 Jun · 10:00 – 11:00");
});

test("Add to calendar downloads the meeting as an .ics file", async ({ world, openApp }) => {
  const { guest } = await createMeeting(world);
  const page = await openApp(guest, "/meets");
  const download = page.waitForEvent("download");

  await pressButton(page, "More options");
  await pressSheetButton(page, "Add to calendar");

  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "DTSTART:20270603T100000Z",
  );
});
