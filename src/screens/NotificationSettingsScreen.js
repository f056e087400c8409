import { useMutation } from "@tanstack/react-query";
import { CHANNEL_GROUPS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { sendMutation } from "../api/mutations";
import PushPermissionNotice from "../components/notifications/PushPermissionNotice";
import Card from "../components/ui/Card";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import Section from "../components/ui/Section";
import StackHeader from "../components/ui/StackHeader";
import SwitchRow from "../components/ui/SwitchRow";
import { useCurrentUser } from "../context/CurrentUserContext";
import { showErrorToast } from "../store/toasts";
import { toggleItem } from "../utils/arrays";

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  // The scope serializes rapid toggles, and the latest pending value is displayed meanwhile.
  const update = useMutation({
    mutationFn: (muted) => sendMutation("updateMe", { muted }),
    scope: { id: "notificationSettings" },
    onError: showErrorToast,
  });
  const mutedKeys = update.isPending ? update.variables : currentUser.muted;

  const renderSwitch = (channel, group) => (
    <SwitchRow
      key={group}
      title={t(`notificationSettings.groups.${group}.title`)}
      subtitle={t(`notificationSettings.groups.${group}.body`)}
      value={!mutedKeys.includes(`${channel}:${group}`)}
      onChange={() => update.mutate(toggleItem(mutedKeys, `${channel}:${group}`))}
    />
  );

  return (
    <Screen header={<StackHeader title={t("notificationSettings.title")} />}>
      <ScrollContent>
        <PushPermissionNotice />
        {Object.entries(CHANNEL_GROUPS).map(([channel, groups]) => (
          <Section key={channel} title={t(`notificationSettings.channels.${channel}`)}>
            <Card>{groups.map((group) => renderSwitch(channel, group))}</Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
