import { minutesOf } from "@twonoons/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBreakpoints } from "../../hooks/useBreakpoints";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { space } from "../../theme/sizes";
import { getTimeZoneCity, toLocalDate } from "../../utils/dates";
import { getSlotKey, groupSlotsByDate, includesSlot } from "../../utils/slots";
import { joinWithDots } from "../../utils/text";
import Chip from "../ui/Chip";
import ChipList from "../ui/ChipList";
import { XIcon } from "../ui/icons";
import Section from "../ui/Section";
import SelectableTile from "../ui/SelectableTile";
import DayStrip from "./DayStrip";

/** A strip of days and the free `slots` of the chosen day, shown in both users' time zones. */
export default function SlotPicker({ host, slots, selectedSlots, onToggle }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatPartnerTime, formatTime } = useFormatters();
  const { isNarrow } = useBreakpoints();
  const now = useServerTime();
  const days = useMemo(() => groupSlotsByDate(slots, now), [slots, now]);
  const [chosenDate, setChosenDate] = useState(
    selectedSlots[0] && toLocalDate(selectedSlots[0].start_at),
  );
  const activeDay =
    days.find(({ date }) => date === chosenDate) ??
    days.find((day) => day.freeCount > 0) ??
    days[0];
  const hasMixedDurations = new Set(activeDay.slots.map(minutesOf)).size > 1;
  const otherSelections = selectedSlots.filter((slot) => !includesSlot(activeDay.slots, slot));

  const title = joinWithDots(
    formatDate(activeDay.date, "month"),
    t("request.yourTime", { city: getTimeZoneCity(getDeviceCalendar().timeZone) }),
    !hasMixedDurations &&
      activeDay.slots.length > 0 &&
      t("dates.minutes", { minutes: minutesOf(activeDay.slots[0]) }),
  );

  function renderSlot(slot) {
    const isSelected = includesSlot(selectedSlots, slot);
    const hostTime = formatPartnerTime(slot.start_at, slot.host_offset, host);
    const caption = slot.viewer_busy
      ? t("request.busy")
      : joinWithDots(
          hostTime,
          hasMixedDurations && t("dates.minutes", { minutes: minutesOf(slot) }),
        );
    return (
      <View key={getSlotKey(slot)} style={[styles.cell, isNarrow && styles.wideCell]}>
        <SelectableTile
          role="checkbox"
          label={`${formatTime(slot.start_at)}, ${caption}`}
          title={formatTime(slot.start_at)}
          caption={caption}
          selected={isSelected}
          disabled={slot.viewer_busy && !isSelected}
          onPress={() => onToggle(slot)}
          style={styles.slot}
        />
      </View>
    );
  }

  return (
    <Section title={title}>
      <DayStrip days={days} selectedDate={activeDay.date} onSelect={setChosenDate} />
      <View style={styles.grid}>{activeDay.slots.map(renderSlot)}</View>
      {otherSelections.length > 0 && (
        <ChipList>
          {otherSelections.map((slot) => (
            <Chip
              key={getSlotKey(slot)}
              icon={XIcon}
              tone="amber"
              label={formatDateTime(slot.start_at)}
              accessibleName={t("common.remove", { name: formatDateTime(slot.start_at) })}
              onPress={() => onToggle(slot)}
            />
          ))}
        </ChipList>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xs },
  cell: { width: "33.33%", padding: space.xs },
  wideCell: { width: "50%" },
  slot: { flexGrow: 1 },
});
