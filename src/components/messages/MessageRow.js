import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { useFormatters } from "../../hooks/useFormatters";
import { radius, size, space } from "../../theme/sizes";
import { toLocalDate } from "../../utils/dates";
import { capitalizeText, joinWithDots } from "../../utils/text";
import Column from "../ui/Column";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import UserText from "../ui/UserText";
import Correction from "./Correction";
import FailedMessageActions from "./FailedMessageActions";
import MessageImage from "./MessageImage";
import { showMessageMenu } from "./showMessageMenu";

/** One row of buildThreadRows. */
function MessageRow({ message, previousCreatedAt, isOwn, endsGroup, deliveryStatus, canReply }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate, formatTime } = useFormatters();
  const date = toLocalDate(message.created_at);
  const startsDay = !previousCreatedAt || toLocalDate(previousCreatedAt) !== date;
  const isCorrection = Boolean(message.corrected_text);
  const openMenu = () => showMessageMenu({ message, isOwn, canReply });

  return (
    <Column
      gap="xxs"
      align={isOwn ? "flex-end" : "flex-start"}
      style={[styles.row, endsGroup && styles.groupEnd]}
    >
      {startsDay && (
        <View style={styles.day}>
          <Tag label={capitalizeText(formatRelativeDate(date))} small />
        </View>
      )}
      {Boolean(message.image_key || message.photo) && (
        <MessageImage message={message} onLongPress={isOwn ? undefined : openMenu} />
      )}
      {Boolean(message.body) && (
        <Touchable
          onPress={openMenu}
          onLongPress={openMenu}
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.partnerBubble,
            isCorrection && styles.correctionBubble,
          ]}
        >
          {isCorrection ? (
            <Correction original={message.corrected_text} corrected={message.body} />
          ) : (
            <UserText text={message.body} color={isOwn ? "onAmber" : "text"} />
          )}
        </Touchable>
      )}
      {(endsGroup || deliveryStatus !== null) && (
        <Text variant="caption" color="muted">
          {joinWithDots(
            formatTime(message.created_at),
            deliveryStatus && t(`messages.status.${deliveryStatus}`),
          )}
        </Text>
      )}
      {deliveryStatus === "failed" && <FailedMessageActions message={message} />}
    </Column>
  );
}

export default memo(MessageRow);

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  groupEnd: { paddingBottom: space.md },
  day: { alignSelf: "center", paddingVertical: space.md },
  bubble: {
    maxWidth: "82%",
    minHeight: size.touch,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  ownBubble: { borderBottomRightRadius: space.xs, backgroundColor: colors.amber },
  partnerBubble: { borderBottomLeftRadius: space.xs, backgroundColor: colors.inset },
  correctionBubble: {
    borderWidth: size.border,
    borderColor: colors.tealLine,
    backgroundColor: colors.card,
  },
}));
