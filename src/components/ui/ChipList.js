import { ScrollView, StyleSheet, View } from "react-native";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { space } from "../../theme/sizes";

/** Lays out chips in wrapping rows, or in one horizontal scroll view if `scrollable`. */
export default function ChipList({ scrollable, scrollRef, children, ...props }) {
  // A wide window is usually operated with a mouse, which needs the scroll bar.
  const { isWide } = useBreakpoints();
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
        showsHorizontalScrollIndicator={isWide}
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
