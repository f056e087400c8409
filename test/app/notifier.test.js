import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { deviceNotifier } from "../../src/services/notifier";
import { createPushService } from "../../src/services/pushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { id: "1", kind: "message", title: "Ana", body: "Hola", link: "/messages/ana" };

const getScheduledIds = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "background";
});

test("a notification in the background is presented by the system", async () => {
  await deviceNotifier.presentNotification(MESSAGE);

  expect(getScheduledIds()).toEqual(["1"]);
});

test("a notification in the foreground is left to the app", async () => {
  AppState.currentState = "active";

  expect(await deviceNotifier.presentNotification(MESSAGE)).toBe(false);
});

test("a reminder from the server does not duplicate the scheduled one", async () => {
  const wasPresented = await deviceNotifier.presentNotification({
    ...MESSAGE,
    kind: "reminder_soon",
  });

  expect(wasPresented).toBe(true);
  expect(getScheduledIds()).toEqual([]);
});

test("scheduleReminders cancels reminders that are no longer listed", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "kept" },
    { identifier: "removed" },
  ]);

  await deviceNotifier.scheduleReminders([{ id: "kept", at: 1 }]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["removed"]]);
});

test("scheduleReminders keeps the 60 earliest reminders", async () => {
  const reminders = Array.from({ length: 100 }, (_, index) => ({
    id: `reminder-${index}`,
    at: index,
  }));

  await deviceNotifier.scheduleReminders(reminders.toReversed());

  expect(getScheduledIds()).toEqual(reminders.slice(0, 60).map(({ id }) => id));
});

test("a build without a push provider has no device token", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(
    new Error("FirebaseApp is not initialized"),
  );

  expect(await deviceNotifier.getDeviceToken()).toBeNull();
});

test("onOpen reports the notification that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { link: "/meets" } } } },
  });
  const handler = jest.fn();

  deviceNotifier.onOpen(handler);

  expect(handler).toHaveBeenCalledWith("/meets");
});

test("PushService delivers a repeated notification once", async () => {
  const push = createPushService(deviceNotifier, {});
  const handler = jest.fn();
  push.onReceive(handler);

  await push.deliverNotification(MESSAGE);
  await push.deliverNotification(MESSAGE);

  expect(handler).toHaveBeenCalledTimes(1);
});
