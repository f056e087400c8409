import { expect } from "@playwright/test";
import { HOUR } from "@twonoons/common";
import {
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectRadio,
} from "../support/locators.js";
import { setPassword, signIn } from "./accountSteps.js";
import { createMeeting } from "./callSteps.js";
import { test } from "./fixtures.js";

async function expectNoPeople(page) {
  for (const tab of ["Feed", "Search"]) {
    await openTab(page, tab);
    await expect(
      page.getByRole("heading", { name: "No one matches these settings" }),
    ).toBeVisible();
  }
}

test("check 10: a block hides both users and stops messages", async ({ world, openApp }) => {
  const ana = await world.member("Ana");
  const ben = await world.member("Ben");
  const anaPage = await openApp(ana, `/people/${ben.id}`);
  const benPage = await openApp(ben, `/messages/${ana.id}`);
  await getField(benPage, "Write a message").fill("Hello");
  await pressButton(benPage, "Send");
  await expect(getText(benPage, "· Sent")).toBeVisible();

  await pressButton(anaPage, "More options");
  await pressSheetButton(anaPage, "Block");
  await expect(getSheet(anaPage)).toContainText("Block Ben?");
  await pressSheetButton(anaPage, "Block");

  await expectNoPeople(anaPage);
  await getField(benPage, "Write a message").fill("Still there?");
  await pressButton(benPage, "Send");
  await expect(benPage.getByRole("alert")).toHaveText("This person is not available.");
  await benPage.goto("/");
  await expectNoPeople(benPage);
});

test("check 12: deleting an account cancels its meetings and hides it", async ({
  world,
  openApp,
}) => {
  const { host, guest } = await createMeeting(world);
  const partnerPage = await openApp(host, "/meets?segment=past");
  const page = await openApp(guest, "/settings");

  await pressButton(page, "Delete my account");
  await getSheet(page).getByRole("switch").click();
  await pressSheetButton(page, "Delete my account");

  await expect(getText(partnerPage, "Meeting cancelled")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(partnerPage.getByRole("article")).toContainText(/Former member.*Cancelled/);
  await expectNoPeople(partnerPage);
});

test("platform sign-in leads a new user to onboarding", async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, "Continue with Example ID");

  await expect(page.getByRole("heading", { name: "What should we call you?" })).toBeVisible();
});

test("a platform identity can be linked in Settings", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Ana"), "/settings");
  const providerSwitch = page.getByRole("switch", { name: "Sign in with Example ID" });

  await providerSwitch.click();

  await expect(providerSwitch).toBeChecked();
});

test("a password reset signs the user in", async ({ world, openApp }) => {
  const { email } = await world.member("Ana");
  const page = await openApp();

  await pressButton(page, "Forgot password?");
  await getField(page, "E-mail").fill(` ${email.toUpperCase()} `);
  await pressButton(page, "Send code");
  await getField(page, "Code").fill(await world.takeCode(email));
  await getField(page, "New password").fill("a new password");
  await pressButton(page, "Save password");

  await expect(page.getByRole("tab", { name: "Feed" })).toBeVisible();
});

test("a wrong password shows an inline error", async ({ world, openApp }) => {
  const { email } = await world.member("Ana");
  const page = await openApp();

  await signIn(page, email, "not the password");

  await expect(page.getByRole("alert")).toContainText("don't match");
});

test("a shared profile link survives signing in", async ({ world, openApp }) => {
  const ana = await world.member("Ana");
  const ben = await world.member("Ben");
  await setPassword(world, ana);
  const page = await openApp(undefined, `/people/${ben.id}`);

  await signIn(page, ana.email);

  await expect(page.getByRole("heading", { name: "Ben" })).toBeVisible();
});

test("an expired access token is refreshed without a sign-out", async ({ world, openApp }) => {
  const page = await openApp(await world.member("Ana"));
  await expect(getText(page, "No one matches")).toBeVisible();

  world.clock.advance(HOUR);
  await openTab(page, "Messages");

  await expect(getText(page, "No conversations yet")).toBeVisible();
});

test("signing out everywhere returns an open app to Welcome", async ({ world, openApp }) => {
  const ana = await world.member("Ana");
  const page = await openApp(ana);
  await expect(getText(page, "No one matches")).toBeVisible();

  await ana.signOut({ everywhere: true });

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("choosing Spanish translates the app and is saved for e-mails", async ({ world, openApp }) => {
  const ana = await world.member("Ana");
  const page = await openApp(ana, "/settings");

  await selectRadio(page, "Español");

  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  await expect.poll(async () => (await ana.me()).app_language).toBe("es");
});
