import { StyleSheet } from "react-native";
import { playHaptic } from "../../services/haptics";
import { size } from "../../theme/sizes";
import Tag from "./Tag";
import Touchable from "./Touchable";

/** A pressable Tag. `role` is "button", "radio" or "checkbox". */
export default function Chip({ role = "button", accessibleName, onPress, ...tagProps }) {
  function handlePress() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibleName ?? tagProps.label}
      aria-checked={role === "button" ? undefined : Boolean(tagProps.selected)}
      onPress={handlePress}
      style={styles.target}
    >
      <Tag {...tagProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
    justifyContent: "center",
  },
});
