import { expect } from "@playwright/test";
import { DAY } from "@twonoons/common";
import {
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { ALL_WEEK, request, rule } from "../support/stories.js";
import { START } from "../support/world.js";
import { test } from "./fixtures.js";

const getSlot = (page, time) => page.getByRole("checkbox", { name: new RegExp(`^${time}`) });

/** Creates a guest, and a host with slots at 15:00 and 16:00 UTC every day. */
async function createHostAndGuest(world) {
  const host = await world.member("Hana");
  await host.saveRule(rule(ALL_WEEK, "15:00", "17:00"));
  return { host, guest: await world.member("Gus", { offers: ["Guitar"], wants: ["Spanish"] }) };
}

async function openRequestSheet(openApp, guest, host) {
  const page = await openApp(guest, `/people/${host.id}`);
  await pressButton(page, "Request video chat");
  return page;
}

test("check 2: free slots respect rules and exceptions, on every weekday", async ({
  world,
  openApp,
}) => {
  const host = await world.member("Hana");
  await host.saveRule(rule([1], "10:00", "12:00"));
  await host.blockDates({ from: "2027-06-14", to: "2027-06-14" });
  const page = await openApp(await world.member("Gus"), `/people/${host.id}`);

  // From Monday 7 June to Sunday 13 June, the next Monday is 14 June.
  for (let dayOffset = 5; dayOffset <= 11; dayOffset += 1) {
    world.clock.set(START, dayOffset * DAY);
    await page.reload();
    await pressButton(page, "Request video chat");
    await expect(page.getByRole("radio", { name: "Monday 14 June, 0 free" })).toBeDisabled();
    await expect(page.getByRole("radio", { name: "Monday 21 June, 2 free" })).toBeChecked();
    await expect(page.getByRole("checkbox")).toHaveText([/^10:00/, /^11:00/]);
  }
});

test("check 3: slots show in the viewer's time zone", async ({ world, openApp }) => {
  const host = await world.member("Hana", { time_zone: "Africa/Johannesburg" });
  await host.saveRule(rule(ALL_WEEK, "10:00", "11:00"));

  const page = await openRequestSheet(openApp, await world.member("Gus"), host);

  await expect(page.getByRole("checkbox")).toHaveAccessibleName("08:00, 10:00 for Hana");
});

test("check 4: one sheet sends several requests and one push", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  const hostPage = await openApp(host);
  const guestPage = await openRequestSheet(openApp, guest, host);

  await getSlot(guestPage, "15:00").click();
  await getSlot(guestPage, "16:00").click();
  await pressSheetButton(guestPage, "Send 2 requests");

  await expect(getText(hostPage, "Gus wants to meet")).toBeVisible();
  await guestPage.goto("/meets?segment=requests");
  await expect(guestPage.getByRole("heading", { name: "Outgoing" })).toBeVisible();
  await expect(guestPage.getByRole("article")).toHaveText([/15:00 – 16:00/, /16:00 – 17:00/]);
});

test("check 5: accepting a request declines the overlapping one", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  const otherGuest = await world.member("Olga");
  for (const user of [guest, otherGuest]) await request(user, host, ["2027-06-02T15:00Z"]);
  const hostPage = await openApp(host, "/meets?segment=requests");
  const otherPage = await openApp(otherGuest, "/meets?segment=requests");

  await pressButton(hostPage.getByRole("article").filter({ hasText: "Gus" }), "Accept");

  await expect(getText(hostPage, "No requests right now")).toBeVisible();
  await selectRadio(hostPage, "Upcoming");
  await expect(hostPage.getByRole("article")).toHaveText([/Gus/]);
  await expect(otherPage.getByRole("article")).toContainText("Declined");
  await otherPage.getByRole("link", { name: "Hana" }).click();
  await pressButton(otherPage, "Request video chat");
  await expect(otherPage.getByRole("checkbox")).toHaveText([/^16:00/]);
});

test("check 6: a sixth pending request is refused with a limit message", async ({
  world,
  openApp,
}) => {
  const { host, guest } = await createHostAndGuest(world);
  await request(
    guest,
    host,
    [3, 4, 5, 6, 7].map((day) => `2027-06-0${day}T15:00Z`),
  );
  const page = await openRequestSheet(openApp, guest, host);

  await getSlot(page, "15:00").click();
  await pressSheetButton(page, "Send request");

  await expect(page.getByRole("alert")).toContainText("limit of 5 pending requests");
});

test("an offline request fails at once and keeps the form", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  const page = await openRequestSheet(openApp, guest, host);
  await getSlot(page, "15:00").click();
  await getField(page, "Note (optional)").fill("Ordering food");

  await page.context().setOffline(true);
  await pressSheetButton(page, "Send request");

  await expect(page.getByRole("alert")).toContainText("You're offline");
  await expect(getSlot(page, "15:00")).toBeChecked();
  await expect(getField(page, "Note (optional)")).toHaveValue("Ordering food");
});

test("a feed card leads to a sent request in three taps", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  const page = await openApp(guest);

  await pressButton(page, "Request");
  await getSlot(page, "15:00").click();
  await pressSheetButton(page, "Send request");

  await expect(getText(page, "Request sent")).toBeVisible();
  expect((await host.requests()).items).toMatchObject([{ skill: { name: "Spanish" } }]);
});

test("the day strip scrolls to the first free day", async ({ world, openApp }) => {
  const host = await world.member("Hana");
  await host.addSingleSlot({ date: "2027-06-15", start_time: "10:00", slot_minutes: 30 });

  const page = await openRequestSheet(openApp, await world.member("Gus"), host);

  await expect(page.getByRole("radio", { name: "Tuesday 15 June" })).toBeInViewport();
});

test("a host without slots receives the picked date and time as a proposal", async ({
  world,
  openApp,
}) => {
  const host = await world.member("Hana");
  const page = await openRequestSheet(
    openApp,
    await world.member("Gus", { time_zone: "Asia/Tokyo" }),
    host,
  );

  await pressSheetButton(page, /^Date:/);
  await page.getByTestId("react-native-paper-dates-day-2027-5-20").click();
  await pressButton(page, /^Your time:/);
  await pressButton(page, "Type the time");
  await getSheet(page).getByRole("textbox").first().fill("7");
  await pressButton(page, "Done");
  await pressButton(page, "Send proposal");

  await expect(getText(page, "Request sent")).toBeVisible();
  expect((await host.requests()).items).toMatchObject([
    { start_at: "2027-06-19T22:00:00.000Z", is_proposal: true },
  ]);
});

test("closing a sheet with a typed note asks first", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  const page = await openRequestSheet(openApp, guest, host);
  await getField(page, "Note (optional)").fill("Ordering food");

  await page.keyboard.press("Escape");
  await pressSheetButton(page, "Keep editing");

  await expect(getField(page, "Note (optional)")).toHaveValue("Ordering food");
});

test("the requester sees the reason for a decline", async ({ world, openApp }) => {
  const { host, guest } = await createHostAndGuest(world);
  await request(guest, host, ["2027-06-03T15:00Z"]);
  const hostPage = await openApp(host, "/meets?segment=requests");
  const guestPage = await openApp(guest, "/meets?segment=requests");

  await pressButton(hostPage, "Decline");
  await getSheet(hostPage).getByRole("textbox").fill("I am away that day");
  await pressSheetButton(hostPage, "Decline request");

  await expect(guestPage.getByRole("article")).toContainText("I am away that day");
});

test("selected favorites are requested one after another", async ({ world, openApp }) => {
  const guest = await world.member("Gus");
  for (const name of ["Ana", "Ben"]) await guest.addFavorite({ id: (await world.member(name)).id });
  const page = await openApp(guest);
  await openTab(page, "Profile");
  await pressButton(page, /^Favorites/);

  for (const name of ["Ana", "Ben"]) await page.getByRole("checkbox", { name }).click();
  await pressButton(page, "Request 2 people, one by one");
  for (const name of ["Ben", "Ana"]) {
    await expect(page.getByRole("heading", { name: `Meet ${name}` })).toBeVisible();
    await pressSheetButton(page, "Send proposal");
  }

  await expect.poll(async () => (await guest.requests()).items.length).toBe(2);
});
