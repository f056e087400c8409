import { View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { iconSize } from "../../theme/sizes";

/** Renders the lucide component `icon`. `size` is a key of `iconSize`, `color` of the palette. */
export default function Icon({ icon: LucideGlyph, size = "md", color = "text", filled }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideGlyph
        size={iconSize[size]}
        color={colors[color]}
        fill={filled ? colors[color] : "none"}
      />
    </View>
  );
}
