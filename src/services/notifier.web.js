// The Notification constructor throws in Android browsers.
const isSupported = "Notification" in window && !/Android/.test(navigator.userAgent);

const toPermissionStatus = (permission) => (permission === "default" ? "undetermined" : permission);
const getPermission = async () =>
  isSupported ? toPermissionStatus(Notification.permission) : "denied";

const visibleNotifications = new Set();
let openHandler = null;

/** Implements the Notifier interface described in pushService.js. */
export const deviceNotifier = {
  getPermission,
  requestPermission: async () => toPermissionStatus(await Notification.requestPermission()),
  getDeviceToken: async () => null,

  async presentNotification({ id, title, body, link }) {
    if (!document.hidden || (await getPermission()) !== "granted") return false;
    const notification = new Notification(title, { body, tag: id, icon: "/favicon.ico" });
    notification.onclose = () => visibleNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      openHandler?.(link);
    };
    visibleNotifications.add(notification);
    return true;
  },

  // Browsers cannot schedule notifications. An open tab receives reminders over the socket.
  async scheduleReminders() {},

  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = null;
    };
  },

  async clearNotifications() {
    for (const notification of visibleNotifications) notification.close();
  },
};
