import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createTaskQueue } from "../utils/taskQueue";

const CHANNEL_ID = "default";
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function getPermission() {
  // Android shows its permission prompt only after a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Twonoons",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

const scheduleNotification = ({ id, title, body, link }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link } },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });

async function scheduleReminders(reminders) {
  const nextReminders = [...reminders].sort((a, b) => a.at - b.at).slice(0, MAX_REMINDER_COUNT);
  const nextIds = new Set(nextReminders.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!nextIds.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Scheduling an existing identifier replaces that notification.
  for (const reminder of nextReminders) {
    await scheduleNotification(reminder, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.at,
    });
  }
}

async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

// Keeps an outdated scheduleReminders call from overwriting a later call or a sign-out.
const enqueueTask = createTaskQueue();

/** Implements the Notifier interface described in pushService.js. */
export const deviceNotifier = {
  getPermission,
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

  // getDevicePushTokenAsync rejects on an Android build without Firebase.
  getDeviceToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => data,
      () => null,
    ),

  async presentNotification(notification) {
    if ((await getPermission()) !== "granted") return false;
    // scheduleReminders has already scheduled this one locally.
    if (notification.kind.startsWith("reminder")) return true;
    if (AppState.currentState === "active") return false;
    await scheduleNotification(notification);
    return true;
  },

  scheduleReminders: (reminders) => enqueueTask(() => scheduleReminders(reminders)),

  onOpen(handler) {
    function handleResponse(response) {
      const link = response?.notification.request.content.data?.link;
      if (!link) return;
      Notifications.clearLastNotificationResponse();
      handler(link);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  clearNotifications: () => enqueueTask(clearNotifications),
};
