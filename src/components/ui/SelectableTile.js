import { createThemedStyles } from "../../context/ThemeContext";
import { playHaptic } from "../../services/haptics";
import { opacity, radius, size, space } from "../../theme/sizes";
import Text from "./Text";
import Touchable from "./Touchable";

/** A tile with a bold `title` between an optional `overline` and `caption`. */
export default function SelectableTile({
  overline,
  title,
  caption,
  selected,
  disabled,
  style,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const enabledColor = selected ? "onAmber" : "text";
  const color = disabled ? "muted" : enabledColor;

  function handlePress() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      aria-checked={selected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.tile, selected && styles.selected, disabled && styles.disabled, style]}
      {...props}
    >
      {Boolean(overline) && (
        <Text variant="caption" color={color}>
          {overline}
        </Text>
      )}
      <Text variant={overline ? "lead" : "body"} color={color} bold>
        {title}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color={color} center numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: size.action,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.amber, backgroundColor: colors.amber },
  disabled: {
    borderColor: colors.line,
    backgroundColor: colors.transparent,
    opacity: opacity.pressed,
  },
}));
