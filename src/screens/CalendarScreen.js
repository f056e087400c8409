import { shiftDate, weekdayOf } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import BlockDatesSheet from "../components/calendar/BlockDatesSheet";
import DayAgenda from "../components/calendar/DayAgenda";
import HostSettingsSheet from "../components/calendar/HostSettingsSheet";
import PresetList from "../components/calendar/PresetList";
import RuleSheet from "../components/calendar/RuleSheet";
import { showCalendarEditor } from "../components/calendar/showCalendarEditor";
import SingleSlotSheet from "../components/calendar/SingleSlotSheet";
import WeekGrid from "../components/calendar/WeekGrid";
import WeekSwitcher from "../components/calendar/WeekSwitcher";
import Button from "../components/ui/Button";
import { showMenu } from "../components/ui/dialogs";
import IconButton from "../components/ui/IconButton";
import { BanIcon, GlobeIcon, PlusIcon, RepeatIcon, Settings2Icon } from "../components/ui/icons";
import Notice from "../components/ui/Notice";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";
import Toolbar from "../components/ui/Toolbar";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useApiQuery } from "../hooks/useApiQuery";
import { useProfileClock } from "../hooks/useProfileClock";
import { getDeviceCalendar } from "../services/deviceCalendar";
import { showSheet } from "../store/sheets";
import { buildCalendarDay } from "../utils/calendar";
import { getTimeZoneCity, getWeekStart, listDates } from "../utils/dates";

export default function CalendarScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const today = useProfileClock().date;
  const [selectedDate, setSelectedDate] = useState(today);
  const { firstWeekday, timeZone: deviceTimeZone } = getDeviceCalendar();
  const weekStart = getWeekStart(selectedDate, firstWeekday);
  const query = useApiQuery("calendarWeek", { from: weekStart });
  // Prefetches the next week.
  useApiQuery("calendarWeek", { from: shiftDate(weekStart, 7) });

  function openAddMenu() {
    const date = selectedDate < today ? today : selectedDate;
    showMenu(t("calendar.add"), [
      {
        icon: RepeatIcon,
        tone: "teal",
        title: t("calendar.kinds.rule"),
        subtitle: t("calendar.ruleHint"),
        onPress: () => showCalendarEditor(RuleSheet, { weekday: weekdayOf(selectedDate) }),
      },
      {
        icon: PlusIcon,
        tone: "teal",
        title: t("calendar.kinds.extra"),
        subtitle: t("calendar.extraHint"),
        onPress: () => showCalendarEditor(SingleSlotSheet, { date }),
      },
      {
        icon: BanIcon,
        title: t("calendar.timeOff"),
        subtitle: t("calendar.timeOffHint"),
        onPress: () => showCalendarEditor(BlockDatesSheet, { date }),
      },
    ]);
  }

  const renderWeek = (week) => (
    <>
      {week.rules.length === 0 && week.exceptions.length === 0 && <PresetList />}
      <WeekGrid
        days={listDates(weekStart, 7).map((date) => buildCalendarDay(week, date))}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <DayAgenda day={buildCalendarDay(week, selectedDate)} rules={week.rules} />
    </>
  );
  const header = (
    <StackHeader title={t("calendar.title")}>
      <IconButton
        icon={Settings2Icon}
        label={t("calendar.settings")}
        onPress={() => showSheet(HostSettingsSheet)}
      />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={<Button title={t("calendar.add")} icon={PlusIcon} onPress={openAddMenu} />}
    >
      <Toolbar>
        <WeekSwitcher
          weekStart={weekStart}
          week={query.data}
          onShiftDays={(dayCount) => setSelectedDate(shiftDate(selectedDate, dayCount))}
        />
      </Toolbar>
      <ScrollContent>
        {deviceTimeZone !== currentUser.time_zone && (
          <Notice
            icon={GlobeIcon}
            text={t("calendar.otherZone", { city: getTimeZoneCity(currentUser.time_zone) })}
          />
        )}
        <QueryView query={query}>{renderWeek}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
