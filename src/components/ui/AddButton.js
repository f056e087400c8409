import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Icon from "./Icon";
import { PlusIcon } from "./icons";
import IconTile from "./IconTile";
import Text from "./Text";
import { TONES } from "./tones";
import Touchable from "./Touchable";

/** A dashed button that adds an item to a list. `large` suits an empty list. */
export default function AddButton({ title, icon = PlusIcon, tone = "amber", large, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, large && styles.large]}>
      {large ? (
        <IconTile icon={icon} tone={tone} large />
      ) : (
        <Icon icon={icon} color={TONES[tone].text} />
      )}
      <Text color={TONES[tone].text} bold center shrink>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.action,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: size.border,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  large: { flexDirection: "column", gap: space.md, paddingVertical: space.xxl },
}));
