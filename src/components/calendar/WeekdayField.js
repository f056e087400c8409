import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { toggleItem } from "../../utils/arrays";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import FieldFrame from "../ui/FieldFrame";

/** Selects `value`, an array of weekdays (0 is Sunday), listed in the device's week order. */
export default function WeekdayField({ value, onChange }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = getDeviceCalendar();
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  return (
    <FieldFrame label={t("calendar.days")}>
      <ChipList>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, "EEE")}
            accessibleName={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
          />
        ))}
      </ChipList>
    </FieldFrame>
  );
}
