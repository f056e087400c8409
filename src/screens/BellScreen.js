import { useLinkTo } from "@react-navigation/native";
import { describeNotification, linkOf } from "@twonoons/common";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { sendMutation } from "../api/mutations";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import { BellIcon, Settings2Icon } from "../components/ui/icons";
import InboxCard from "../components/ui/InboxCard";
import PagedList from "../components/ui/PagedList";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import Tag from "../components/ui/Tag";
import { usePagedQuery } from "../hooks/useApiQuery";
import { useFormatters } from "../hooks/useFormatters";
import { joinWithDots } from "../utils/text";

export default function BellScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openLink = useLinkTo();
  const query = usePagedQuery("notifications", {}, { refetchOnMount: "always" });
  const latestUnreadAt = query.data?.find((notification) => !notification.read_at)?.created_at;

  useEffect(() => {
    // On failure, the notifications stay unread until the next visit.
    if (latestUnreadAt)
      sendMutation("readNotifications", { until: latestUnreadAt }).catch(() => {});
  }, [latestUnreadAt]);

  function renderNotification(notification) {
    const { title, body } = describeNotification(t, notification, formatDateTime);
    const { reason } = notification.data;
    return (
      <InboxCard
        person={notification.actor}
        title={title}
        body={joinWithDots(body, reason && t("meets.quotedNote", { note: reason }))}
        bodyLines={3}
        timestamp={notification.created_at}
        isUnread={!notification.read_at}
        indicator={<Tag label={t("bell.new")} tone="amber" small />}
        onPress={() => openLink(linkOf(notification))}
      />
    );
  }

  const header = (
    <StackHeader title={t("bell.title")}>
      <IconButton
        icon={Settings2Icon}
        label={t("notificationSettings.title")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        renderItem={renderNotification}
        empty={<EmptyState icon={BellIcon} title={t("bell.empty")} body={t("bell.emptyBody")} />}
      />
    </Screen>
  );
}
