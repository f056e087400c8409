import { shiftDate } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import { ChevronLeftIcon, ChevronRightIcon } from "../ui/icons";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** The dates and totals of the week from `weekStart`. `week` is undefined while it loads. */
export default function WeekSwitcher({ weekStart, week, onShiftDays }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // A meeting that crosses midnight has two entries.
  const meetingIds = new Set(
    week?.entries.filter(({ kind }) => kind === "meeting").map(({ id }) => id),
  );
  const totals = week
    ? [
        t("calendar.freeCount", { count: week.free_count }),
        t("meets.meetingCount", { count: meetingIds.size }),
      ]
    : [];

  return (
    <Row>
      <IconButton
        icon={ChevronLeftIcon}
        variant="plain"
        label={t("calendar.previousWeek")}
        onPress={() => onShiftDays(-7)}
      />
      <Column grow>
        <Text bold center>
          {[weekStart, shiftDate(weekStart, 6)]
            .map((date) => formatDate(date, "dayAndMonth"))
            .join(" – ")}
        </Text>
        <Text variant="small" color="muted" center>
          {joinWithDots(...totals)}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRightIcon}
        variant="plain"
        label={t("calendar.nextWeek")}
        onPress={() => onShiftDays(7)}
      />
    </Row>
  );
}
