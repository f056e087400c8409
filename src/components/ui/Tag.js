import { StyleSheet } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Icon from "./Icon";
import { CheckIcon } from "./icons";
import Row from "./Row";
import Text from "./Text";
import { TONES } from "./tones";

/** A non-interactive pill. A `selected` tag is filled and shows a check mark. */
export default function Tag({ label, icon, tone = "neutral", selected, small }) {
  const colors = useColors();
  const { tint, border, text, solid, onSolid } = TONES[tone];
  const foreground = selected ? onSolid : text;
  const leadingIcon = selected ? CheckIcon : icon;
  const surface = {
    backgroundColor: colors[selected ? solid : tint],
    borderColor: colors[selected ? solid : border],
  };
  return (
    <Row gap="xs" style={[styles.tag, small && styles.small, surface]}>
      {leadingIcon && <Icon icon={leadingIcon} size="sm" color={foreground} />}
      <Text variant={small ? "caption" : "small"} color={foreground} bold shrink numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.border,
  },
  small: { minHeight: space.xl, paddingHorizontal: space.sm },
});
