import { useFormatters } from "../../hooks/useFormatters";
import { size } from "../../theme/sizes";
import Avatar from "./Avatar";
import Card from "./Card";
import Column from "./Column";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

/** A pressable card with an avatar, a title, a preview `body` and a `timestamp`. */
export default function InboxCard({
  person,
  title,
  body,
  bodyLines,
  timestamp,
  isUnread,
  indicator,
  onPress,
}) {
  const { formatTimestamp } = useFormatters();
  return (
    <Touchable role="link" onPress={onPress}>
      <Card>
        <Row gap="md">
          <Avatar person={person} diameter={size.button} />
          <Column gap="xxs" grow>
            <Row align="flex-start">
              <Text bold numberOfLines={bodyLines} grow>
                {title}
              </Text>
              <Text variant="caption" color="muted">
                {formatTimestamp(timestamp)}
              </Text>
            </Row>
            <Row>
              <Text
                variant="small"
                color={isUnread ? "text" : "muted"}
                bold={isUnread}
                numberOfLines={bodyLines}
                grow
              >
                {body}
              </Text>
              {isUnread && indicator}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
