import { lazy, Suspense, useState } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { CalendarIcon, ClockIcon } from "./icons";
import SelectField from "./SelectField";

// Paper is large, so the web build loads it on first use.
const LazyPaperPicker = lazy(() => import("./PaperPicker"));

/** `mode` "date" edits a "YYYY-MM-DD" between `minDate` and `maxDate`; "time" edits an "HH:mm". */
export default function DateTimeField({ mode, label, value, onChange, minDate, maxDate }) {
  const { formatDate, formatWallTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDate = mode === "date";

  function handleConfirm(nextValue) {
    setIsPickerOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <SelectField
        label={label}
        value={isDate ? formatDate(value) : formatWallTime(value)}
        icon={isDate ? CalendarIcon : ClockIcon}
        onPress={() => setIsPickerOpen(true)}
        grow
      />
      {isPickerOpen && (
        <Suspense>
          <LazyPaperPicker
            mode={mode}
            label={label}
            value={value}
            minDate={minDate}
            maxDate={maxDate}
            onConfirm={handleConfirm}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
