import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../theme/sizes";

/** Lays out chips in wrapping rows, or in one horizontal scroll view if `scrollable`. */
export default function ChipList({ scrollable, scrollRef, children, ...props }) {
  if (!scrollable)
    return (
      <View style={styles.wrapping} {...props}>
        {children}
      </View>
    );
  return (
    <View {...props}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  // The negative margin extends the scroll area across the parent's gutter.
  scrollView: { marginHorizontal: -space.lg },
  scrollContent: { paddingHorizontal: space.lg, gap: space.sm },
});
