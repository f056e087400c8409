import { showToast } from "../../src/store/toasts";

let openHandler = null;

/** A Notifier that logs each notification and shows it as a toast, without a permission prompt. */
export const loggingNotifier = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  getDeviceToken: async () => null,
  async presentNotification({ title, body, link }) {
    console.info(`[push] ${title}: ${body}`);
    showToast({ variant: "info", title, body, onPress: () => openHandler?.(link) });
    return true;
  },
  async scheduleReminders(reminders) {
    console.info(`[push] scheduleReminders: ${reminders.length} reminders`);
  },
  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = null;
    };
  },
  async clearNotifications() {
    console.info("[push] clearNotifications");
  },
};
