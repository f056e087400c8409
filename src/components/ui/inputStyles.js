import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space, typography } from "../../theme/sizes";

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.amberText },
  invalid: { borderColor: colors.alert },
  // No lineHeight: on iOS it shifts the text of a single-line TextInput off center.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
