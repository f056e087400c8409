import { expect } from "@playwright/test";
import { HOUR, MINUTE } from "@twonoons/common";
import {
  getSheet,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { enterIdentity, finishOnboarding, pickCountry, signUp } from "./accountSteps.js";
import { expectPartnerColor } from "./callSteps.js";
import { test } from "./fixtures.js";

// Wednesday 18:00 in Berlin, and 10:00 in Mexico City.
const SLOT_START = "2027-06-02T16:00:00Z";

async function registerUser(page, world, { name, country, ...skills }) {
  await signUp(page, world, `${name.toLowerCase()}@example.com`);
  await enterIdentity(page, name);
  await pressButton(page, "Country: Choose a country");
  await pickCountry(page, country);
  await finishOnboarding(page, skills);
}

test("core journey", async ({ world, openApp }) => {
  test.slow();
  const hostPage = await openApp(undefined, "/", { timezoneId: "Europe/Berlin", camera: "red" });
  const guestPage = await openApp(undefined, "/", {
    timezoneId: "America/Mexico_City",
    camera: "blue",
  });

  await test.step("the host signs up and adds weekly hours", async () => {
    await registerUser(hostPage, world, {
      name: "Hana",
      country: "Germany",
      offers: "Guitar",
      wants: "Spanish",
    });
    await openTab(hostPage, "Meets");
    await pressButton(hostPage, "My calendar");
    await pressButton(hostPage, "Add availability");
    await pressSheetButton(hostPage, /^Weekly hours/);
    await pressSheetButton(hostPage, "Save");
    await expect(getText(hostPage, "3 free slots")).toBeVisible();
  });

  await test.step("the guest signs up and requests a slot", async () => {
    await registerUser(guestPage, world, {
      name: "Gus",
      country: "Mexico",
      offers: "Spanish",
      wants: "Guitar",
    });
    await guestPage.getByRole("link", { name: "Hana" }).click();
    await pressButton(guestPage, "Request video chat");
    await guestPage.getByRole("checkbox", { name: "10:00, 18:00 for Hana" }).click();
    await pressSheetButton(guestPage, "Send request");
    await expect(getText(guestPage, "Request sent")).toBeVisible();
  });

  await test.step("the host accepts", async () => {
    await hostPage.goBack();
    await selectRadio(hostPage, "Requests");
    await pressButton(hostPage, "Accept");
    await guestPage.goBack();
    await openTab(guestPage, "Meets");
    for (const page of [hostPage, guestPage]) await pressSheetButton(page, "Looking forward to it");
  });

  await test.step("each sees the other's camera", async () => {
    world.clock.set(SLOT_START);
    for (const page of [hostPage, guestPage]) {
      await page.goto("/meets");
      await pressButton(page, "Join");
      await pressButton(page, "Join now");
    }
    await expectPartnerColor(hostPage, "blue");
    await expectPartnerColor(guestPage, "red");
    for (const page of [hostPage, guestPage]) await pressButton(page, "Hang up");
  });

  await test.step("the guest's review becomes the host's rating", async () => {
    world.clock.set(SLOT_START, HOUR + MINUTE);
    await hostPage.goto("/profile");
    await guestPage.goto("/meets?segment=past");
    await pressButton(guestPage, "Review");
    await selectRadio(getSheet(guestPage), "5 stars");
    await pressSheetButton(guestPage, "Send review");
    await expect(hostPage.getByRole("img", { name: "Rated 5.0 from 1 review" })).toBeVisible();
  });
});
