import { useMemo } from "react";
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import { useScheme } from "../../context/ThemeContext";
import { PALETTES } from "../../theme/colors";
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon, ChevronUpIcon } from "./icons";

// Replaces Paper's icon font with the app's icons.
const ICONS = {
  "chevron-left": ChevronLeftIcon,
  "chevron-right": ChevronRightIcon,
  "chevron-up": ChevronUpIcon,
  "menu-up": ChevronUpIcon,
};

function renderIcon({ name, color, size }) {
  const LucideGlyph = ICONS[name] ?? ChevronDownIcon;
  return <LucideGlyph color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderIcon };

function createPaperTheme(scheme) {
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.amberText,
      onPrimary: palette.card,
      primaryContainer: palette.amber,
      onPrimaryContainer: palette.onAmber,
      tertiaryContainer: palette.tealTint,
      onTertiaryContainer: palette.teal,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.text,
      outline: palette.outline,
      elevation: { ...baseTheme.colors.elevation, level3: palette.card },
    },
  };
}

/** Gives Paper components the app's colors and icons. */
export default function PaperThemeProvider({ children }) {
  const scheme = useScheme();
  const theme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
