import { useFormatters } from "../../hooks/useFormatters";
import { showSheet } from "../../store/sheets";
import { showErrorToast } from "../../store/toasts";
import { CalendarIcon, ClockIcon } from "./icons";
import SelectField from "./SelectField";

/** `mode` "date" edits a "YYYY-MM-DD" between `minDate` and `maxDate`; "time" edits an "HH:mm". */
export default function DateTimeField({ mode, label, value, onChange, minDate, maxDate }) {
  const { formatDate, formatWallTime } = useFormatters();
  const isDate = mode === "date";

  async function openPicker() {
    // Paper is large, so it is loaded on first use.
    const { PICKER_SHEETS } = await import("./pickerSheets");
    const selectedValue = await showSheet(PICKER_SHEETS[mode], {
      title: label,
      value,
      minDate,
      maxDate,
    });
    if (selectedValue) onChange(selectedValue);
  }

  return (
    <SelectField
      label={label}
      value={isDate ? formatDate(value) : formatWallTime(value)}
      icon={isDate ? CalendarIcon : ClockIcon}
      onPress={() => openPicker().catch(showErrorToast)}
      grow
    />
  );
}
