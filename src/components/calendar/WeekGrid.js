import { toMinutes } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "../../context/ThemeContext";
import { useFormatters } from "../../hooks/useFormatters";
import { size, space, typography } from "../../theme/sizes";
import { getVisibleHours } from "../../utils/calendar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import DayColumn from "./DayColumn";

const MIN_HOUR_HEIGHT = space.xl;
const MAX_LABEL_COUNT = 10;

export default function WeekGrid({ days, selectedDate, onSelectDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatHour } = useFormatters();
  const { firstHour, lastHour } = getVisibleHours(days);
  const hourCount = lastHour - firstHour;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, size.panel / hourCount);
  const height = hourCount * hourHeight;
  const labelStep = hourCount > MAX_LABEL_COUNT ? 2 : 1;
  const labelledHours = Array.from(
    { length: Math.floor(hourCount / labelStep) + 1 },
    (_, index) => firstHour + index * labelStep,
  );
  const getOffset = (time) => (toMinutes(time) / 60 - firstHour) * hourHeight;

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.hourLines, { height }]}>
        {labelledHours.map((hour) => (
          <Row
            key={hour}
            gap="none"
            style={[styles.hourRow, { top: (hour - firstHour) * hourHeight }]}
          >
            <Text variant="caption" color="muted" allowFontScaling={false} style={styles.hourLabel}>
              {formatHour(hour)}
            </Text>
            <View style={styles.hourLine} />
          </Row>
        ))}
      </View>
      <Row gap="none" role="radiogroup" aria-label={t("calendar.days")} style={styles.columns}>
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            height={height}
            getOffset={getOffset}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { marginBottom: space.sm },
  hourLines: { position: "absolute", left: 0, right: 0, bottom: 0 },
  hourRow: {
    position: "absolute",
    left: 0,
    right: 0,
    marginTop: -typography.caption.lineHeight / 2,
  },
  hourLabel: { minWidth: size.tile },
  hourLine: { flex: 1, height: size.border, backgroundColor: colors.line },
  columns: { marginLeft: size.tile },
}));
