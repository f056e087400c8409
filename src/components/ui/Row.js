import { StyleSheet, View } from "react-native";
import { space } from "../../theme/sizes";

/** A horizontal flex container. `gap` is a key of `space`. */
export default function Row({
  gap = "sm",
  align = "center",
  justify,
  wrap,
  grow,
  style,
  ...props
}) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1 },
});
