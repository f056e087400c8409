import { SLOT_LENGTHS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import FieldFrame from "../ui/FieldFrame";
import SegmentedControl from "../ui/SegmentedControl";

/** Selects one of SLOT_LENGTHS, in minutes. */
export default function DurationField({ value, onChange }) {
  const { t } = useTranslation();
  const options = SLOT_LENGTHS.map((minutes) => ({
    value: minutes,
    label: t("dates.minutes", { minutes }),
  }));
  return (
    <FieldFrame label={t("request.length")}>
      <SegmentedControl
        label={t("request.length")}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
