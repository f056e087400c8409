import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";

/** Two faint discs in opposite corners. */
export default function AuthBackground() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.disc, styles.amberDisc]} />
      <View style={[styles.disc, styles.tealDisc]} />
    </>
  );
}

const OFFSET = -size.dialog / 2;

const useStyles = createThemedStyles((colors) => ({
  disc: {
    position: "absolute",
    width: size.dialog,
    height: size.dialog,
    borderRadius: radius.pill,
  },
  amberDisc: { top: OFFSET, left: OFFSET, backgroundColor: colors.amberTint },
  tealDisc: { bottom: OFFSET, right: OFFSET, backgroundColor: colors.tealTint },
}));
