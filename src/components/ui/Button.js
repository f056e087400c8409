import { StyleSheet } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Gradient from "./Gradient";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "amber", foreground: "onAmber" },
  secondary: { background: "inset", foreground: "text" },
  positive: { background: "teal", foreground: "onTeal" },
  danger: { background: "alert", foreground: "onAlert" },
  link: { background: "transparent", foreground: "amberText" },
  gradient: { background: "onWhite", foreground: "white" },
  white: { background: "white", foreground: "onWhite" },
  overlay: { background: "overlay", foreground: "white" },
};
const DISABLED_COLORS = { background: "inset", foreground: "muted" };
const DISABLED_WHITE_COLORS = { background: "lightOverlay", foreground: "white" };

function getButtonColors(variant, disabled) {
  if (!disabled) return VARIANTS[variant];
  return variant === "white" ? DISABLED_WHITE_COLORS : DISABLED_COLORS;
}

export default function Button({
  title,
  icon,
  variant = "primary",
  compact,
  rounded,
  grow,
  loading,
  disabled,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, disabled);
  return (
    <Touchable
      label={title}
      disabled={disabled}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        rounded && styles.rounded,
        grow && styles.grow,
        { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      {variant === "gradient" && !disabled && <Gradient />}
      {loading ? <Spinner color={foreground} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text variant={compact ? "small" : "body"} color={foreground} bold center shrink>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    overflow: "hidden",
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  rounded: { minHeight: size.action, paddingHorizontal: space.xl, borderRadius: radius.pill },
  grow: { flex: 1 },
});
