import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { useColors } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";

const COLOR_KEYS = ["amber", "teal", "alert"];

/** One falling particle. Its position, color and timing are derived from `index`. */
export default function ConfettiParticle({ index }) {
  const colors = useColors();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: progress.get() * size.picture },
      { rotate: `${index * 40 + progress.get() * 400}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay((index * 130) % 900, withTiming(1, { duration: 1800 })));
  }, [progress, index]);

  const appearance = {
    left: `${(index * 37) % 100}%`,
    backgroundColor: colors[COLOR_KEYS[index % COLOR_KEYS.length]],
  };
  return <Animated.View style={[styles.particle, appearance, animatedStyle]} />;
}

const styles = StyleSheet.create({
  particle: {
    position: "absolute",
    top: -space.md,
    width: space.sm,
    height: space.md,
    borderRadius: space.xxs,
  },
});
