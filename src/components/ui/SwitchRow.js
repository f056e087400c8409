import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { playHaptic } from "../../services/haptics";
import { radius, size, space } from "../../theme/sizes";
import ListRow from "./ListRow";

/** A list row that toggles `value` when any part of it is pressed. */
export default function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  function handlePress() {
    playHaptic("selection");
    onChange(!value);
  }

  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={[styles.thumb, value && styles.activeThumb]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={handlePress}
      trailing={indicator}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: size.button,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.teal },
  thumb: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  activeThumb: { backgroundColor: colors.onTeal },
}));
