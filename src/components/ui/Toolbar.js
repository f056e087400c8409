import { StyleSheet, View } from "react-native";
import { space } from "../../theme/sizes";

/** Controls pinned above a scrolling list. */
export default function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingTop: space.md },
});
