import { msOf } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { GRADIENTS } from "../../theme/colors";
import { radius, size, space } from "../../theme/sizes";
import { toLocalDate } from "../../utils/dates";
import { capitalizeText, joinWithDots } from "../../utils/text";
import Column from "../ui/Column";
import Gradient from "../ui/Gradient";
import MenuButton from "../ui/MenuButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import UserText from "../ui/UserText";
import MeetingButtons from "./MeetingButtons";
import PartnerAvatar from "./PartnerAvatar";
import TimeSuggestion from "./TimeSuggestion";
import { useMeetingActions } from "./useMeetingActions";

/** The highlighted card of an upcoming `meeting`, with a countdown. */
export default function NextMeetingCard({ meeting }) {
  const { t } = useTranslation();
  const {
    formatDuration,
    formatShortName,
    formatName,
    formatPartnerTime,
    formatRelativeDate,
    formatTimeRange,
    formatTopic,
  } = useFormatters();
  const now = useServerTime();
  const { openMenu } = useMeetingActions(meeting);
  const { partner, start_at } = meeting;
  const isToday = toLocalDate(start_at) === toLocalDate(now);

  function getStatusText() {
    if (meeting.partner_in_room)
      return t("meets.partnerWaiting", { name: formatShortName(partner) });
    if (now >= msOf(start_at)) return t("meets.now");
    return t("meets.startsIn", { duration: formatDuration(msOf(start_at) - now) });
  }

  return (
    <Column role="article" gap="md" style={styles.card}>
      <Gradient />
      <Row style={styles.statusRow}>
        <Text variant="label" color="white" grow>
          {getStatusText()}
        </Text>
        <MenuButton
          variant="plain"
          color="white"

          onPress={openMenu}
        />
      </Row>
      <Row gap="md">
        <PartnerAvatar partner={partner} diameter={size.header} outlined />
        <Column grow>
          <Text variant="display" color="white" numberOfLines={1}>
            {formatName(partner)}
          </Text>
          <Text color="white">
            {joinWithDots(formatTopic(meeting), partner.is_minor && t("profile.minor"))}
          </Text>
        </Column>
      </Row>
      <Text color="white">
        {joinWithDots(
          !isToday && capitalizeText(formatRelativeDate(toLocalDate(start_at))),
          formatTimeRange(meeting),
          formatPartnerTime(start_at, meeting.partner_offset, partner),
        )}
      </Text>
      {Boolean(meeting.note) && (
        <UserText
          text={t("meets.quotedNote", { note: meeting.note })}
          variant="small"
          color="white"
        />
      )}
      <TimeSuggestion key={meeting.id} meeting={meeting} />
      <MeetingButtons meeting={meeting} joinVariant="white" cancelVariant="overlay" />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.sheet,
    overflow: "hidden",
    backgroundColor: GRADIENTS.meeting[0],
  },
  statusRow: { marginVertical: -space.md, marginRight: -space.md },
});
