import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles } from "../../context/ThemeContext";
import { radius, size, space } from "../../theme/sizes";
import Card from "./Card";
import Column from "./Column";
import Row from "./Row";

const PULSE_DURATION = 700;

/** Pulsing placeholders for `count` rows of `height`, or one that fills its parent if `fill`. */
export default function Skeleton({ count = 5, height = size.header + space.md, fill }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulse.get() }));

  useEffect(() => {
    pulse.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION }), -1, true));
  }, [pulse]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, fill && styles.fill, pulseStyle]}
    >
      {Array.from({ length: fill ? 1 : count }, (_, index) => (
        <Card
          key={index}
          justify={fill ? "flex-end" : "flex-start"}
          style={fill ? styles.fill : { height }}
        >
          <Row gap="md">
            <View style={styles.avatar} />
            <Column gap="sm" grow>
              <View style={[styles.textLine, styles.shortLine]} />
              <View style={styles.textLine} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: space.md },
  fill: { flex: 1 },
  avatar: {
    width: size.button,
    height: size.button,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  textLine: {
    width: "80%",
    height: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  shortLine: { width: "45%" },
}));
