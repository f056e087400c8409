import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { createThemedStyles } from "../../context/ThemeContext";
import { playHaptic } from "../../services/haptics";
import { radius, size, space } from "../../theme/sizes";
import Text from "./Text";
import Touchable from "./Touchable";

const SPRING_CONFIG = { duration: 220, dampingRatio: 0.85 };

/** A single choice among `options`, each `{ value, label }`, with an animated thumb. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbIndex = useSharedValue(selectedIndex);
  const thumbStyle = useAnimatedStyle(() => ({ left: `${thumbIndex.get() * segmentPercent}%` }));

  useEffect(() => {
    thumbIndex.set(withSpring(selectedIndex, SPRING_CONFIG));
  }, [thumbIndex, selectedIndex]);

  function selectOption(option) {
    playHaptic("selection");
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${segmentPercent}%` }, thumbStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => selectOption(option)}
          style={styles.segment}
        >
          <Text variant="small" color={index === selectedIndex ? "onAmber" : "text"} bold center>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radius.button, backgroundColor: colors.inset },
  thumbFrame: { position: "absolute", top: 0, bottom: 0, padding: space.xs },
  thumb: { flex: 1, borderRadius: radius.button - space.xs, backgroundColor: colors.amber },
  segment: {
    flex: 1,
    minHeight: size.touch,
    padding: space.sm,
    justifyContent: "center",
    borderRadius: radius.button,
  },
}));
