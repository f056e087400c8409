import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";
import UserText from "../ui/UserText";

/** A user's note or reason. Renders nothing if `text` is empty. */
export default function Quote({ text }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.quote}>
      <UserText text={text} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    paddingLeft: space.md,
    borderLeftWidth: size.thickBorder,
    borderColor: colors.amberLine,
  },
}));
