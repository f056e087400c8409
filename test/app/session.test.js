import { act, fireEvent, screen } from "@testing-library/react-native";
import { MINUTE, SECOND } from "@twonoons/common";
import * as SecureStore from "expo-secure-store";
import { callApi } from "../../src/api/client";
import { signOut } from "../../src/store/session";
import { accounts, mockEndpoint, requestLog } from "./support/mockServer";
import { notifier, pressControl, renderApp, WAIT_OPTIONS } from "./support/renderApp";
import { CURRENT_USER } from "./support/responses";

const getScheduledReminders = () => notifier.scheduleReminders.mock.lastCall[0];

afterEach(() => jest.useRealTimers());

test("signing in keeps the refresh token in the secure store", async () => {
  accounts.addUser({ ...CURRENT_USER, password: "secret" });
  await renderApp("/welcome", { isSignedIn: false });

  fireEvent.changeText(screen.getByLabelText("E-mail"), " Mia@Example.com ");
  fireEvent.changeText(screen.getByLabelText("Password"), "secret");
  await pressControl("Sign in");

  expect(await SecureStore.getItemAsync("refresh_token")).toMatch(/^refresh-/);
});

test("concurrent requests with an expired token share one refresh", async () => {
  await renderApp("/");
  accounts.expireAccessTokens();

  await Promise.all([callApi("badges"), callApi("blocks"), callApi("me")]);

  expect(requestLog.filter((name) => name === "refresh")).toHaveLength(1);
});

test("a rejected refresh returns to Welcome", async () => {
  await renderApp("/");
  accounts.expireAccessTokens();
  accounts.revokeRefreshTokens();

  await pressControl("Messages", "tab");

  expect(await screen.findByRole("button", { name: "Sign in" }, WAIT_OPTIONS)).toBeOnTheScreen();
});

test("a response that violates its schema is rejected", async () => {
  mockEndpoint("about", { providers: "none" });

  await expect(callApi("about")).rejects.toMatchObject({ code: "bad_response" });
});

test("a request times out after 15 seconds", async () => {
  jest.useFakeTimers();
  const waitForAbort = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  jest.spyOn(globalThis, "fetch").mockImplementationOnce(waitForAbort);
  const result = callApi("about").catch((error) => error);

  await jest.advanceTimersByTimeAsync(15 * SECOND);

  expect(await result).toMatchObject({ code: "timed_out" });
});

test("only future reminders are scheduled", async () => {
  await renderApp("/");

  expect(getScheduledReminders().map(({ id }) => id)).toEqual([
    "reminder_day:later",
    "reminder_soon:later",
  ]);
});

test("reminder times compensate for a wrong device clock", async () => {
  await renderApp("/");

  const [dayReminder] = getScheduledReminders();
  expect(Math.round((dayReminder.at - Date.now()) / MINUTE)).toBe(24 * 60);
});

test("muted reminders are not scheduled", async () => {
  mockEndpoint("me", { ...CURRENT_USER, muted: ["app:reminders"] });

  await renderApp("/");

  expect(getScheduledReminders()).toEqual([]);
});

test("the device's push token is registered", async () => {
  const savePushToken = jest.fn();
  mockEndpoint("savePushToken", savePushToken);
  notifier.getDeviceToken.mockResolvedValue("device-token");

  await renderApp("/");

  expect(savePushToken).toHaveBeenCalledWith(expect.objectContaining({ token: "device-token" }));
});

test("the notification that launched the app opens its screen", async () => {
  notifier.onOpen.mockImplementationOnce((openLink) => openLink("/messages/lucia"));

  await renderApp("/");

  expect(screen.getByLabelText("Write a message")).toBeOnTheScreen();
});

test("signing out clears the device's notifications", async () => {
  await renderApp("/");

  await act(signOut);

  expect(notifier.clearNotifications).toHaveBeenCalled();
});
