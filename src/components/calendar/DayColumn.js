import { weekdayOf } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { useFormatters } from "../../hooks/useFormatters";
import { useProfileClock } from "../../hooks/useProfileClock";
import { opacity, radius, size, space } from "../../theme/sizes";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import CalendarBlock from "./CalendarBlock";

/** One pressable `day` of the week grid. `getOffset(time)` converts a time to a vertical offset. */
export default function DayColumn({ day, isSelected, height, getOffset, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormatters();
  const now = useProfileClock();
  const { date, isBlocked, items } = day;
  const isToday = date === now.date;
  const nowOffset = getOffset(now.time);
  const unselectedColor = isToday ? "amberText" : "text";
  const textColor = isSelected ? "onAmber" : unselectedColor;

  const kinds = new Set([...(isBlocked ? ["blocked"] : []), ...items.map((item) => item.kind)]);
  const label = [
    formatDate(date, "long"),
    ...[...kinds].map((kind) => t(`calendar.kinds.${kind}`)),
  ].join(", ");

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View
        style={[
          styles.heading,
          isToday && styles.todayHeading,
          isSelected && styles.selectedHeading,
        ]}
      >
        <Text variant="caption" color={textColor} maxFontSizeMultiplier={1.2}>
          {formatWeekday(weekdayOf(date), "EEEEE").toUpperCase()}
        </Text>
        <Text color={textColor} bold maxFontSizeMultiplier={1.2}>
          {formatDate(date, "day")}
        </Text>
      </View>
      <View style={[{ height }, date < now.date && styles.past]}>
        {isBlocked && <CalendarBlock kind="blocked" top={0} height={height} />}
        {items.map(({ id, kind, partner, start_time, end_time }) => (
          <CalendarBlock
            key={id}
            kind={kind}
            partner={partner}
            top={getOffset(start_time)}
            height={getOffset(end_time) - getOffset(start_time)}
          />
        ))}
        {isToday && nowOffset >= 0 && nowOffset <= height && (
          <View style={[styles.nowLine, { top: nowOffset }]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, gap: space.lg },
  heading: {
    height: size.button,
    marginHorizontal: space.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
  },
  todayHeading: { borderWidth: size.border, borderColor: colors.amberLine },
  selectedHeading: { borderColor: colors.amber, backgroundColor: colors.amber },
  past: { opacity: opacity.disabled },
  nowLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: size.thickBorder,
    backgroundColor: colors.alert,
  },
}));
