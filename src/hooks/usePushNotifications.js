import { describeNotification, linkOf } from "@twonoons/common";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { isOnline, useConnection } from "../api/connection";
import { useServices } from "../context/ServicesContext";
import { useActiveThread } from "../store/activeThread";
import { showToast } from "../store/toasts";
import { useFormatters } from "./useFormatters";
import { usePushPermission } from "./usePushPermission";
import { useSocketEvent } from "./useSocketEvent";

async function syncPushToken(push, permission) {
  if (permission === "denied") return push.unregister();
  const token = permission === "granted" && (await push.getDeviceToken());
  if (token) await push.register(token);
}

/** Delivers socket notifications to the PushService. Calls `onOpenLink(path)` when one is tapped. */
export function usePushNotifications(onOpenLink) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { push } = useServices();
  const { permission } = usePushPermission();
  const isConnected = useConnection(isOnline);

  useSocketEvent("notification:new", ({ notification, quiet }) => {
    const { id, kind, actor } = notification;
    const isThreadVisible = kind === "message" && actor.id === useActiveThread.getState().partnerId;
    if (quiet || isThreadVisible) return;
    push.deliverNotification({
      id,
      kind,
      link: linkOf(notification),
      ...describeNotification(t, notification, formatDateTime),
    });
  });

  useEffect(() => push.onOpen(onOpenLink), [push, onOpenLink]);

  useEffect(
    () =>
      push.onReceive(({ title, body, link }, wasPresented) => {
        if (!wasPresented)
          showToast({ variant: "info", title, body, onPress: () => onOpenLink(link) });
      }),
    [push, onOpenLink],
  );

  useEffect(() => {
    // A failed sync is repeated at the next reconnect or app start.
    if (isConnected) syncPushToken(push, permission).catch(() => {});
  }, [push, permission, isConnected]);
}
