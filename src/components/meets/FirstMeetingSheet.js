import { LIMITS } from "@twonoons/common";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useCloseSheet } from "../../context/SheetContext";
import { useFormatters } from "../../hooks/useFormatters";
import { playHaptic } from "../../services/haptics";
import { GRADIENTS } from "../../theme/colors";
import { radius, size, space } from "../../theme/sizes";
import { capitalizeText } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Gradient from "../ui/Gradient";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import ConfettiParticle from "./ConfettiParticle";

const PARTICLE_COUNT = 24;

export default function FirstMeetingSheet({ meeting }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const closeSheet = useCloseSheet();
  const { formatMeetingTitle, formatRelativeDateTime } = useFormatters();
  useEffect(() => playHaptic("success"), []);

  return (
    <Sheet
      title={t("meets.firstTitle")}
      footer={<Button title={t("meets.firstConfirm")} onPress={closeSheet} />}
    >
      <Column gap="sm" padding="xl" align="center" style={styles.banner}>
        <Gradient name="milestone" />
        {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <ConfettiParticle key={index} index={index} />
        ))}
        <Row gap="none">
          <Avatar person={currentUser} diameter={size.portrait} outlined />
          <View style={styles.overlapping}>
            <Avatar person={meeting.partner} diameter={size.portrait} outlined />
          </View>
        </Row>
        <Text variant="display" color="white" center>
          {formatMeetingTitle(meeting)}
        </Text>
        <Text color="white" center>
          {capitalizeText(formatRelativeDateTime(meeting.start_at))}
        </Text>
      </Column>
      <Text color="muted" center>
        {t("meets.firstBody", { minutes: LIMITS.joinEarlyMinutes })}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.sheet,
    overflow: "hidden",
    backgroundColor: GRADIENTS.milestone[0],
  },
  overlapping: { marginLeft: -space.lg },
});
