import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { size } from "../../theme/sizes";
import PartnerAvatar from "../meets/PartnerAvatar";
import RequestSheet from "../requests/RequestSheet";
import { createSafetyMenuItems } from "../safety/safetyMenu";
import BackButton from "../ui/BackButton";
import Column from "../ui/Column";
import { showMenu } from "../ui/dialogs";
import HeaderBar from "../ui/HeaderBar";
import IconButton from "../ui/IconButton";
import { CalendarCheckIcon, VideoIcon } from "../ui/icons";
import MenuButton from "../ui/MenuButton";
import StackHeader from "../ui/StackHeader";
import Text from "../ui/Text";

/** The partner, the pair's next meeting or a Request button, and the safety menu. */
export default function ThreadHeader({ partnerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName, formatRelativeDateTime } = useFormatters();
  const conversation = useApiQuery("conversation", { partner_id: partnerId }).data;
  if (!conversation) return <StackHeader title={t("tabs.Messages")} />;

  const { partner, next_meeting: nextMeeting } = conversation;
  const name = formatName(partner);

  function renderMeetingButton() {
    if (nextMeeting)
      return (
        <IconButton
          icon={CalendarCheckIcon}
          variant="positive"
          label={t("messages.nextMeeting")}
          onPress={() => navigation.navigate("Meeting", { id: nextMeeting.id })}
        />
      );
    if (!partner.id) return null;
    return (
      <IconButton
        icon={VideoIcon}
        variant="primary"
        label={t("request.open")}
        onPress={() => showSheet(RequestSheet, { hostId: partnerId })}
      />
    );
  }

  return (
    <HeaderBar>
      <BackButton variant="plain" />
      <PartnerAvatar partner={partner} diameter={size.touch} />
      <Column grow>
        <Text role="heading" bold numberOfLines={1}>
          {name}
        </Text>
        {partner.is_minor && (
          <Text variant="caption" color="muted">
            {t("profile.minor")}
          </Text>
        )}
        {nextMeeting && (
          <Text variant="caption" color="teal" numberOfLines={2}>
            {t("messages.meetingAt", { time: formatRelativeDateTime(nextMeeting.start_at) })}
          </Text>
        )}
      </Column>
      {renderMeetingButton()}
      {partner.status !== "former" && (
        <MenuButton
          onPress={() => showMenu(name, createSafetyMenuItems({ personId: partnerId, name }))}
        />
      )}
    </HeaderBar>
  );
}
