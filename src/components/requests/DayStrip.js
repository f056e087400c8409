import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import ChipList from "../ui/ChipList";
import SelectableTile from "../ui/SelectableTile";

/** A horizontal list of the `days` of groupSlotsByDate, initially scrolled to `selectedDate`. */
export default function DayStrip({ days, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const scrollRef = useRef(null);

  function scrollToDay({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - 2 * layout.width), animated: false });
  }

  function renderDay({ date, slots, freeCount }) {
    const freeLabel = t("request.freeCount", { count: freeCount });
    const isSelected = date === selectedDate;
    return (
      <SelectableTile
        key={date}
        role="radio"
        label={`${formatDate(date, "long")}, ${freeLabel}`}
        overline={formatDate(date, "weekday")}
        title={formatDate(date, "day")}
        caption={slots.length > 0 ? freeLabel : "–"}
        selected={isSelected}
        disabled={slots.length === 0}
        onLayout={isSelected ? scrollToDay : undefined}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <ChipList scrollable scrollRef={scrollRef} role="radiogroup" aria-label={t("request.date")}>
      {days.map(renderDay)}
    </ChipList>
  );
}
