import { toMinutes } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { BanIcon, PencilIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import Text from "../ui/Text";
import AgendaRow from "./AgendaRow";
import BlockDatesSheet from "./BlockDatesSheet";
import { showCalendarEditor } from "./showCalendarEditor";

export default function DayAgenda({ day, rules }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, isBlocked } = day;
  const items = [...day.items].sort((a, b) => toMinutes(a.start_time) - toMinutes(b.start_time));

  return (
    <Section title={formatDate(date, "long")}>
      {isBlocked && (
        <Card>
          <ListRow
            icon={BanIcon}
            tone="alert"
            title={t("calendar.kinds.blocked")}
            subtitle={t("calendar.blockHint")}
            trailing={<Icon icon={PencilIcon} />}
            onPress={() =>
              showCalendarEditor(BlockDatesSheet, { date, initialEndpointName: "unblockDates" })
            }
          />
        </Card>
      )}
      {items.map((item) => (
        <Card key={item.id}>
          <AgendaRow item={item} rules={rules} />
        </Card>
      ))}
      {!isBlocked && items.length === 0 && <Text color="muted">{t("calendar.emptyDay")}</Text>}
    </Section>
  );
}
