import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";
import BackButton from "../ui/BackButton";
import MenuButton from "../ui/MenuButton";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** The back and menu buttons over a cover photo. With `isSolid`, it becomes a bar with `title`. */
export default function FloatingHeader({ title, isSolid, onOpenMenu }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isSolid ? "default" : "overlay";
  return (
    <Row
      style={[
        styles.header,
        isSolid && styles.solid,
        { paddingTop: insets.top, height: insets.top + size.header },
      ]}
    >
      <BackButton variant={variant} />
      <Text variant="lead" numberOfLines={1} grow>
        {isSolid ? title : null}
      </Text>
      {onOpenMenu && (
        <MenuButton
          variant={variant}

          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.lg,
    pointerEvents: "box-none",
  },
  solid: {
    borderBottomWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.page,
    pointerEvents: "auto",
  },
}));
