import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";
import Column from "./Column";

/**
 * The frame of a screen: safe areas, keyboard avoidance and a maximum content width. `isTab`
 * leaves the bottom inset to the tab bar, and `fullBleed` lets content extend under the status bar.
 */
export default function Screen({ header, footer, background, isTab, fullBleed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: fullBleed ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {background}
      {/* Edge-to-edge Android does not resize the window, so both platforms use "padding". */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View role="main" style={styles.content}>
          {children}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flex: 1, alignSelf: "center", width: "100%", maxWidth: size.content },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
