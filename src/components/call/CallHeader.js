import { callClosesAt, msOf, SECOND, toTime } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { createThemedStyles } from "../../context/ThemeContext";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { radius, space } from "../../theme/sizes";
import { createSafetyMenuItems } from "../safety/safetyMenu";
import Column from "../ui/Column";
import { showMenu } from "../ui/dialogs";
import MenuButton from "../ui/MenuButton";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import SwapProgress from "./SwapProgress";

/** The partner's name, the meeting's elapsed and remaining time, and the safety menu. */
export default function CallHeader({ meeting }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatName } = useFormatters();
  const now = useServerTime(SECOND);
  const elapsed = now - msOf(meeting.start_at);
  const remaining = msOf(meeting.end_at) - now;
  const name = formatName(meeting.partner);
  // toTime formats minutes as HH:mm, so it formats seconds as mm:ss.
  const elapsedText = toTime(Math.max(0, Math.floor(elapsed / SECOND)));

  function getRemainingText() {
    if (elapsed < 0) return t("meets.startsIn", { duration: formatDuration(-elapsed) });
    if (remaining > 0) return t("call.remaining", { duration: formatDuration(remaining) });
    return t("call.closingIn", { duration: formatDuration(callClosesAt(meeting) - now) });
  }

  const openSafetyMenu = () =>
    showMenu(
      name,
      createSafetyMenuItems({
        personId: meeting.partner_id,
        name,
        reportTarget: { about: "meeting", id: meeting.id },
      }),
    );

  return (
    <Column gap="sm" padding="md" style={styles.panel}>
      <Row style={styles.titleRow}>
        <Text color="white" role="heading" bold numberOfLines={1} grow>
          {name}
        </Text>
        <Text color="white" role="timer" bold style={styles.timer}>
          {elapsedText}
        </Text>
        <Text variant="small" color="white">
          {getRemainingText()}
        </Text>
        <MenuButton
          variant="plain"
          color="white"

          onPress={openSafetyMenu}
        />
      </Row>
      {meeting.skill && meeting.swap_skill ? (
        <SwapProgress meeting={meeting} now={now} />
      ) : (
        <Row>
          <ProgressBar fraction={elapsed / (elapsed + remaining)} trackColor="overlayLine" />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderRadius: radius.row, backgroundColor: colors.overlay },
  titleRow: { marginVertical: -space.sm, marginRight: -space.sm },
  timer: { fontVariant: ["tabular-nums"] },
}));
