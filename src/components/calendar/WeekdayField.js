import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { size } from "../../theme/sizes";
import { toggleItem } from "../../utils/arrays";
import { capitalizeText } from "../../utils/text";
import FieldFrame from "../ui/FieldFrame";
import Row from "../ui/Row";
import SelectableTile from "../ui/SelectableTile";

/** Selects `value`, an array of weekdays (0 is Sunday), listed in the device's week order. */
export default function WeekdayField({ value, onChange }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = getDeviceCalendar();
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  return (
    <FieldFrame label={t("calendar.days")}>
      <Row gap="xs">
        {weekdays.map((weekday) => (
          <SelectableTile
            key={weekday}
            role="checkbox"
            title={capitalizeText(formatWeekday(weekday, "EEEEEE"))}
            label={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
            style={styles.tile}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: 0, paddingHorizontal: 0, minHeight: size.touch },
});
