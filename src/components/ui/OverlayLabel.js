import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** A pill that stays legible over a photo or video. */
export default function OverlayLabel({ icon, text }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pill}>
      <Icon icon={icon} size="sm" color="white" />
      <Text variant="small" color="white" bold shrink>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
}));
