import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";
import Column from "./Column";

/** A bordered surface. Use `inset` on a sheet, whose background is already the card color. */
export default function Card({ gap = "md", inset, style, ...props }) {
  const styles = useStyles();
  return (
    <Column gap={gap} padding="md" style={[styles.card, inset && styles.inset, style]} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.row,
    borderWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.inset },
}));
