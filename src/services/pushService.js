/**
 * The device's notification functions. The entry point injects an implementation.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<"granted" | "denied" | "undetermined">} getPermission
 * @property {() => Promise<"granted" | "denied" | "undetermined">} requestPermission
 * @property {() => Promise<string | null>} getDeviceToken
 * @property {(notification: PushNotification) => Promise<boolean>} presentNotification
 *   Resolves to false if the app must display the notification itself.
 * @property {(reminders: (PushNotification & { at: number })[]) => Promise<void>} scheduleReminders
 *   Replaces all scheduled reminders.
 * @property {(handler: (link: string) => void) => () => void} onOpen Subscribes to taps.
 * @property {() => Promise<void>} clearNotifications Removes visible and scheduled notifications.
 *
 * @typedef {{ id: string, kind: string, title: string, body: string, link: string }} PushNotification
 */

/** Creates the PushService from a Notifier and the API functions that store the push token. */
export function createPushService(notifier, { saveToken, deleteToken }) {
  const handlers = new Set();
  const receivedIds = new Set();

  return {
    ...notifier,
    register: saveToken,
    unregister: deleteToken,

    /** Calls `handler(notification, wasPresented)` once per notification id. */
    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    async deliverNotification(notification) {
      if (receivedIds.has(notification.id)) return;
      receivedIds.add(notification.id);
      const wasPresented = await notifier.presentNotification(notification);
      for (const handler of handlers) handler(notification, wasPresented);
    },
  };
}
