import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { size } from "../../theme/sizes";
import { findSiblingRules } from "../../utils/calendar";
import { joinWithDots } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import { PencilIcon, PlusIcon, RepeatIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import DeleteSlotSheet from "./DeleteSlotSheet";
import RuleSheet from "./RuleSheet";
import { showCalendarEditor } from "./showCalendarEditor";

/** One item of buildCalendarDay. `rules` are all weekly rules, for editing related ones together. */
export default function AgendaRow({ item, rules }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMeetingTitle, formatWallTimeRange, formatWeekday } = useFormatters();
  const title = formatWallTimeRange(item);
  const editIcon = <Icon icon={PencilIcon} />;

  if (item.kind === "rule") {
    const existingRules = findSiblingRules(rules, item);
    const days = existingRules
      .map(({ weekday }) => formatWeekday(weekday, existingRules.length > 1 ? "EEE" : "EEEE"))
      .join(", ");
    const subtitle = t("calendar.ruleSummary", { days, minutes: item.slot_minutes });
    return (
      <ListRow
        icon={RepeatIcon}
        tone="teal"
        title={title}
        subtitle={subtitle}
        trailing={editIcon}
        onPress={() => showCalendarEditor(RuleSheet, { existingRules })}
      />
    );
  }

  if (item.kind === "extra") {
    return (
      <ListRow
        icon={PlusIcon}
        tone="teal"
        title={title}
        subtitle={t("calendar.kinds.extra")}
        trailing={editIcon}
        onPress={() => showCalendarEditor(DeleteSlotSheet, { slot: item })}
      />
    );
  }

  const isRequest = item.kind === "request";
  function openBooking() {
    if (isRequest) navigation.popTo("Tabs", { screen: "Meets", params: { segment: "requests" } });
    else navigation.navigate("Meeting", { id: item.id });
  }

  return (
    <ListRow
      leading={<Avatar person={item.partner} diameter={size.tile} />}
      title={title}
      subtitle={joinWithDots(isRequest && t("calendar.kinds.request"), formatMeetingTitle(item))}
      onPress={openBooking}
    />
  );
}
