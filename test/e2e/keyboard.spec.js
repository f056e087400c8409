import { expect } from "@playwright/test";
import { getButton, getText } from "../support/locators.js";
import { ALL_WEEK, holdMeeting, rule } from "../support/stories.js";
import { test } from "./fixtures.js";

const MAX_TAB_COUNT = 40;

/** Moves the focus to `control` with the Tab key, then presses `key`. */
async function activateByKeyboard(control, key) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test("a slot can be requested by keyboard alone", async ({ world, openApp }) => {
  const host = await world.member("Hana");
  await host.saveRule(rule(ALL_WEEK, "15:00", "16:00"));
  const page = await openApp(await world.member("Gus"));

  await activateByKeyboard(getButton(page, "Request"), "Enter");
  await activateByKeyboard(page.getByRole("checkbox"), "Space");
  await activateByKeyboard(getButton(page, "Send request"), "Enter");

  await expect(getText(page, "Request sent")).toBeVisible();
});

test("a review can be written by keyboard alone", async ({ world, openApp }) => {
  const guest = await world.member("Gus");
  await holdMeeting(world, guest, await world.member("Hana"));
  const page = await openApp(guest, "/meets");

  await activateByKeyboard(page.getByRole("radio", { name: "Past" }), "Space");
  await activateByKeyboard(getButton(page, "Review"), "Enter");
  await activateByKeyboard(page.getByRole("radio", { name: "4 stars" }), "Space");
  await activateByKeyboard(getButton(page, "Send review"), "Enter");

  await expect(getText(page, "Thanks for your review")).toBeVisible();
});
