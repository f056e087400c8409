import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";
import Icon from "./Icon";
import { TONES } from "./tones";

/** An icon on a tinted square, or on a large circle if `large`. */
export default function IconTile({ icon, tone = "amber", large }) {
  const colors = useColors();
  const { tint, border, text } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: colors[tint], borderColor: colors[border] },
      ]}
    >
      <Icon icon={icon} size={large ? "xl" : "md"} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
    borderWidth: size.border,
  },
  large: { width: size.header, height: size.header, borderRadius: radius.pill },
});
