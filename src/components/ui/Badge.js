import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Text from "./Text";

const MAX_COUNT = 99;

/** Renders `count` in a pill, or nothing if it is 0. */
export default function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="onAlert" bold maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: size.badge,
    height: size.badge,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.alert,
  },
}));
