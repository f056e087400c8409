import { ScrollView, StyleSheet } from "react-native";
import { size, space } from "../../theme/sizes";

/** A vertical scroll view with the screen gutter. `gap` is a key of `space`. */
export default function ScrollContent({ gap = "lg", centered, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, centered && styles.centered, { gap: space[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
  centered: { justifyContent: "center", alignSelf: "center", width: "100%", maxWidth: size.dialog },
});
