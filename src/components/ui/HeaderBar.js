import { View } from "react-native";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { createThemedStyles } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";
import OfflineBanner from "./OfflineBanner";
import Row from "./Row";

/** The top bar of a screen. Signed-in users see the offline banner below it. */
export default function HeaderBar({ children }) {
  const styles = useStyles();
  const currentUser = useCurrentUser();
  return (
    <View role="banner">
      <View style={styles.bar}>
        <Row style={styles.content}>{children}</Row>
      </View>
      {currentUser && <OfflineBanner />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: size.border, borderColor: colors.line },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.content,
    minHeight: size.header,
    paddingHorizontal: space.lg,
  },
}));
