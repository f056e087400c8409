import { shiftDate } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { parseLocalDateTime, toLocalDate, toLocalTime } from "../../utils/dates";
import { capitalizeText } from "../../utils/text";
import ProposedTimeFields from "../requests/ProposedTimeFields";
import FormSheet from "../ui/FormSheet";
import Text from "../ui/Text";

export default function SuggestTimeSheet({ meeting }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatDateTime, formatShortName, formatMeetingTitle } = useFormatters();
  const [value, setValue] = useState({
    date: shiftDate(toLocalDate(meeting.start_at), 1),
    time: toLocalTime(meeting.start_at),
  });
  const suggestTime = useApiMutation("suggestTime", { inlineError: true, onSuccess: closeSheet });
  const start_at = parseLocalDateTime(value.date, value.time).toISOString();

  return (
    <FormSheet
      title={t("meets.suggest")}
      subtitle={formatMeetingTitle(meeting)}
      mutation={suggestTime}
      submitLabel={t("meets.sendSuggestion")}
      onSubmit={() => suggestTime.mutate({ id: meeting.id, start_at })}
    >
      <Text color="muted">
        {t("meets.suggestBody", {
          time: capitalizeText(formatDateTime(meeting.start_at)),
          name: formatShortName(meeting.partner),
        })}
      </Text>
      <ProposedTimeFields partner={meeting.partner} value={value} onChange={setValue} />
    </FormSheet>
  );
}
