import { StyleSheet, Text as NativeText } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { typography } from "../../theme/sizes";

// Display variants are already large, so they scale less with the system font size.
const MAX_FONT_SCALE = { title: 1.5, display: 1.3, hero: 1.2 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` is a key of the palette. */
export default function Text({
  variant = "body",
  color = "text",
  bold,
  center,
  grow,
  shrink,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles[variant],
        center ? styles.center : styles.left,
        bold && styles.bold,
        grow && styles.grow,
        shrink && styles.shrink,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  bold: { fontWeight: "700" },
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
