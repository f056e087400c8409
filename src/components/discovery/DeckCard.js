import { useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Text from "../ui/Text";
import FeedCard from "./FeedCard";

const COMMIT_DISTANCE = 110;
const COMMIT_VELOCITY = 900;
const ACTIVATION_DISTANCE = 10;
const MAX_TILT_DEGREES = 15;
const BACKGROUND_SCALE = 0.96;
const ANIMATION_CONFIG = { duration: 200 };

/**
 * A draggable FeedCard. Calls `onSwiped(direction)`, with 1 for right and -1 for left, once the
 * card has left the screen. `ref.swipeCard(direction)` starts the same animation.
 */
export default function DeckCard({ ref, person, isTop, onSwiped }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const isLeaving = useSharedValue(false);
  const [isDragging, setIsDragging] = useState(false);

  function swipeCard(direction) {
    "worklet";
    if (isLeaving.get()) return;
    isLeaving.set(true);
    offsetX.set(
      withTiming(direction * width * 1.3, ANIMATION_CONFIG, () =>
        scheduleOnRN(onSwiped, direction),
      ),
    );
  }

  useImperativeHandle(ref, () => ({ swipeCard }));

  const panGesture = Gesture.Pan()
    .enabled(isTop)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX }) => {
      if (!isLeaving.get()) offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }) => {
      const direction = Math.sign(translationX);
      if (Math.abs(translationX) > COMMIT_DISTANCE || direction * velocityX > COMMIT_VELOCITY) {
        swipeCard(direction);
      } else if (!isLeaving.get()) {
        offsetX.set(withSpring(0, ANIMATION_CONFIG, () => scheduleOnRN(setIsDragging, false)));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${(offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
      { scale: withTiming(isTop ? 1 : BACKGROUND_SCALE, ANIMATION_CONFIG) },
    ],
  }));
  const favoriteStampStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get(), [0, COMMIT_DISTANCE], [0, 1], "clamp"),
  }));
  const nextStampStyle = useAnimatedStyle(() => ({
    opacity: interpolate(-offsetX.get(), [0, COMMIT_DISTANCE], [0, 1], "clamp"),
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, styles.card, cardStyle]}>
        {/* Disabled during a drag, so that releasing the card is not also a press. */}
        <FeedCard person={person} disabled={!isTop || isDragging} />
        <Animated.View aria-hidden style={[styles.stamp, styles.favoriteStamp, favoriteStampStyle]}>
          <Text variant="display" color="onTeal">
            {t("discovery.favorite")}
          </Text>
        </Animated.View>
        <Animated.View aria-hidden style={[styles.stamp, styles.nextStamp, nextStampStyle]}>
          <Text variant="display" color="white">
            {t("discovery.next")}
          </Text>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.sheet, backgroundColor: colors.card },
  stamp: {
    position: "absolute",
    top: size.header,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    pointerEvents: "none",
  },
  favoriteStamp: {
    left: space.xl,
    backgroundColor: colors.teal,
    transform: [{ rotate: "-10deg" }],
  },
  nextStamp: { right: space.xl, backgroundColor: colors.overlay, transform: [{ rotate: "10deg" }] },
}));
