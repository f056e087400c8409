import { StyleSheet, View } from "react-native";
import { space } from "../../theme/sizes";

/** A vertical flex container. `gap` and `padding` are keys of `space`. */
export default function Column({ gap = "none", padding, align, justify, grow, style, ...props }) {
  const layout = {
    gap: space[gap],
    padding: space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
