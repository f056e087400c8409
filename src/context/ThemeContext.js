import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { usePreferences } from "../store/preferences";
import { PALETTES } from "../theme/colors";

const SchemeContext = createContext("dark");

/** Provides `scheme` if given, otherwise the user's preference or the system scheme. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const preference = usePreferences(({ theme }) => theme);
  const preferredScheme = preference === "system" ? systemScheme : preference;
  return <SchemeContext value={scheme ?? preferredScheme}>{children}</SchemeContext>;
}

export const useScheme = () => useContext(SchemeContext);
export const useColors = () => PALETTES[useScheme()];

/** Returns a hook for the style sheet `getStyles(colors)`, which is built once per scheme. */
export function createThemedStyles(getStyles) {
  const stylesByScheme = new Map();
  return function useStyles() {
    const scheme = useScheme();
    if (!stylesByScheme.has(scheme))
      stylesByScheme.set(scheme, StyleSheet.create(getStyles(PALETTES[scheme])));
    return stylesByScheme.get(scheme);
  };
}
