import { StyleSheet, View } from "react-native";
import { size, space } from "../../theme/sizes";
import Column from "./Column";
import Icon from "./Icon";
import { ChevronRightIcon } from "./icons";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A row with an `icon` or a `leading` element, a title and a subtitle. With `onPress` it is a
 * button whose `trailing` element defaults to a chevron.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  titleLines,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column grow>
        <Text bold color={tone === "alert" ? "alert" : "text"} numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} {...props}>
        {content}
        {trailing}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
      {trailing === undefined ? <Icon icon={ChevronRightIcon} color="muted" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: size.touch },
});
