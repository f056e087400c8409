import { StyleSheet } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { opacity, radius, size, space } from "../../theme/sizes";
import Badge from "./Badge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  default: { background: "inset", foreground: "text", border: "line" },
  plain: { background: "transparent", foreground: "text" },
  overlay: { background: "overlay", foreground: "white", border: "overlayLine" },
  white: { background: "white", foreground: "onWhite" },
  primary: { background: "amber", foreground: "onAmber" },
  positive: { background: "teal", foreground: "onTeal" },
  danger: { background: "alert", foreground: "onAlert" },
};

/** A round button. `label` is its accessible name, and `color` overrides the icon color. */
export default function IconButton({
  icon,
  label,
  variant = "default",
  color,
  filled,
  large,
  badge = 0,
  disabled,
  ...props
}) {
  const colors = useColors();
  const { background, foreground, border = background } = VARIANTS[variant];
  return (
    <Touchable
      label={badge > 0 ? `${label}, ${badge}` : label}
      disabled={disabled}
      style={[
        styles.button,
        large && styles.large,
        disabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
      {...props}
    >
      <Icon icon={icon} size={large ? "lg" : "md"} color={color ?? foreground} filled={filled} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: size.border,
  },
  large: { width: size.action, height: size.action },
  disabled: { opacity: opacity.disabled },
  badge: { position: "absolute", top: -space.xs, right: -space.xs },
});
