import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { createThemedStyles } from "../../context/ThemeContext";
import { FLOATING_SHADOW } from "../../theme/colors";
import { radius, size, space } from "../../theme/sizes";

const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 80;

/** The surface of a Sheet. Dragging its `header` down by DISMISS_DISTANCE calls `onDismiss`. */
export default function SheetPanel({ header, tall, isDialog, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const panGesture = Gesture.Pan()
    .enabled(!isDialog)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offsetY.set(withTiming(0));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[
        styles.panel,
        tall && styles.tall,
        isDialog ? styles.dialog : { paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      {/* On Android, a modal is a separate window that needs its own gesture root. */}
      <GestureHandlerRootView style={styles.header}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false}>
            {!isDialog && <View style={styles.grabber} />}
            {header}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: size.content,
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  dialog: {
    maxWidth: size.dialog,
    marginBottom: space.xl,
    paddingTop: space.sm,
    borderRadius: radius.sheet,
    ...FLOATING_SHADOW,
  },
  header: { paddingHorizontal: space.lg },
  grabber: {
    alignSelf: "center",
    width: size.tile,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
}));
