import { LIMITS, shiftDate, wallClockAt } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { parseLocalDateTime, toLocalDate, toLocalTime } from "../../utils/dates";
import DateTimeField from "../ui/DateTimeField";
import { GlobeIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** Edits a device-local `value` of `{ date, time }`, and shows that instant in the partner's zone. */
export default function ProposedTimeFields({ partner, value, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatPartnerTime } = useFormatters();
  const today = toLocalDate(useServerTime());
  const startAt = parseLocalDateTime(value.date, value.time).toISOString();
  const utcOffset = useApiQuery("clockOf", { id: partner.id, at: startAt }).data?.utc_offset;

  /** A time in a DST gap resolves to a later one. Storing the result keeps the field truthful. */
  function updateValue(changes) {
    const { date, time } = { ...value, ...changes };
    onChange({ ...value, date, time: toLocalTime(parseLocalDateTime(date, time)) });
  }

  return (
    <>
      <Row>
        <DateTimeField
          mode="date"
          label={t("request.date")}
          value={value.date}
          minDate={today}
          maxDate={shiftDate(today, LIMITS.proposalDays)}
          onChange={(date) => updateValue({ date })}
        />
        <DateTimeField
          mode="time"
          label={t("request.time")}
          value={value.time}
          onChange={(time) => updateValue({ time })}
        />
      </Row>
      {utcOffset !== undefined && (
        <Notice
          tone="teal"
          icon={GlobeIcon}
          text={`${formatDate(wallClockAt(startAt, utcOffset).date)}, ${formatPartnerTime(startAt, utcOffset, partner)}`}
        />
      )}
    </>
  );
}
