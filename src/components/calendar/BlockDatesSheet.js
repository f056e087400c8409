import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { countDaysBetween } from "../../utils/dates";
import FormSheet from "../ui/FormSheet";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";
import CalendarDateField from "./CalendarDateField";

/** Blocks or unblocks a date range that initially covers only `date`. */
export default function BlockDatesSheet({ date, initialEndpointName = "blockDates" }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [endpointName, setEndpointName] = useState(initialEndpointName);
  const [range, setRange] = useState({ from: date, to: date });
  const updateDates = useApiMutation(endpointName, { inlineError: true, onSuccess: closeSheet });
  const count = countDaysBetween(range.from, range.to) + 1;

  const options = [
    { value: "blockDates", label: t("calendar.block") },
    { value: "unblockDates", label: t("calendar.unblock") },
  ];
  const submitLabel =
    endpointName === "blockDates"
      ? t("calendar.blockDays", { count })
      : t("calendar.unblockDays", { count });

  return (
    <FormSheet
      title={t("calendar.timeOff")}
      subtitle={t("calendar.blockHint")}
      mutation={updateDates}
      submitLabel={submitLabel}
      onSubmit={() => updateDates.mutate(range)}
    >
      <SegmentedControl
        label={t("calendar.timeOff")}
        options={options}
        value={endpointName}
        onChange={setEndpointName}
      />
      <Row>
        <CalendarDateField
          label={t("calendar.from")}
          value={range.from}
          onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
        />
        <CalendarDateField
          label={t("calendar.until")}
          value={range.to}
          minDate={range.from}
          onChange={(to) => setRange({ ...range, to })}
        />
      </Row>
    </FormSheet>
  );
}
