import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

export default function RemainingBookingsSheet({ entries }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatDate, formatMeetingTitle, formatWallTimeRange } = useFormatters();
  return (
    <Sheet
      title={t("calendar.remainingTitle")}
      footer={<Button title={t("common.done")} onPress={closeSheet} />}
    >
      <Text color="muted">{t("calendar.remainingBody")}</Text>
      {entries.map((entry) => (
        <ListRow
          key={entry.id + entry.date}
          leading={<Avatar person={entry.partner} />}
          title={formatMeetingTitle(entry)}
          subtitle={joinWithDots(
            formatDate(entry.date),
            formatWallTimeRange(entry),
            t(`calendar.kinds.${entry.kind}`),
          )}
        />
      ))}
    </Sheet>
  );
}
