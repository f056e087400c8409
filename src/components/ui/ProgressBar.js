import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";

/** `fraction` is clamped to 0..1. `color` and `trackColor` are palette keys. */
export default function ProgressBar({ fraction, color = "amber", trackColor = "line" }) {
  const colors = useColors();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: size.bar, borderRadius: radius.pill, overflow: "hidden" },
  fill: { height: size.bar, borderRadius: radius.pill },
});
