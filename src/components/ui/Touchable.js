import { Pressable, StyleSheet } from "react-native";
import { opacity } from "../../theme/sizes";

/** A Pressable with pressed feedback and an accessible role. */
export default function Touchable({ role = "button", label, disabled, onPress, style, ...props }) {
  // react-native-web activates only the "button" role with the space key.
  function handleKeyDown(event) {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
});
