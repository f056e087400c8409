import { DAY, Refusal, reviewClosesAt, reviewObstacle } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { space } from "../../theme/sizes";
import Stars from "../reviews/Stars";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

/** The stars exchanged for a past `meeting`, or the reason why it has no review. */
export default function MeetingOutcome({ meeting, now, canReview }) {
  const { t } = useTranslation();
  const { formatError, formatShortName } = useFormatters();
  const name = formatShortName(meeting.partner);

  function getStatusText() {
    if (meeting.status === "cancelled")
      return meeting.cancelled_by_me ? t("meets.youCancelled") : t("meets.cancelled");
    if (meeting.i_joined) return t("meets.partnerAbsent", { name });
    return meeting.partner_joined ? t("meets.youAbsent") : t("meets.nobodyJoined");
  }

  const obstacle = reviewObstacle(meeting, now);
  const explanation =
    obstacle && obstacle !== "already_reviewed" && formatError(new Refusal(obstacle));
  const ratings = [
    { label: t("meets.starsGiven"), stars: meeting.stars_given },
    { label: t("meets.starsReceived"), stars: meeting.stars_received },
  ].filter(({ stars }) => stars !== null);

  return (
    <Row gap="md" wrap style={styles.row}>
      {meeting.status !== "completed" && <Tag label={getStatusText()} tone="alert" small />}
      {ratings.map(({ label, stars }) => (
        <Row key={label} gap="xs">
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Stars count={stars} />
        </Row>
      ))}
      {Boolean(explanation) && (
        <Text variant="small" color="muted" shrink>
          {explanation}
        </Text>
      )}
      {canReview && (
        <Text variant="small" color="amberText" bold>
          {t("meets.daysLeft", { count: Math.ceil((reviewClosesAt(meeting) - now) / DAY) })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
});
