import { useTranslation } from "react-i18next";
import PastMeetingList from "../components/meets/PastMeetingList";
import RequestList from "../components/meets/RequestList";
import UpcomingMeetingList from "../components/meets/UpcomingMeetingList";
import { useMeetsPrompts } from "../components/meets/useMeetsPrompts";
import IconButton from "../components/ui/IconButton";
import { CalendarDaysIcon, WebcamIcon } from "../components/ui/icons";
import Screen from "../components/ui/Screen";
import SegmentedControl from "../components/ui/SegmentedControl";
import TabHeader from "../components/ui/TabHeader";
import Toolbar from "../components/ui/Toolbar";
import { useApiQuery } from "../hooks/useApiQuery";
import { joinWithDots } from "../utils/text";

const LISTS = { requests: RequestList, upcoming: UpcomingMeetingList, past: PastMeetingList };

export default function MeetsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestCount = useApiQuery("badges").data?.requests;
  const segment = Object.keys(LISTS).find((name) => name === route.params?.segment) ?? "upcoming";
  const List = LISTS[segment];
  useMeetsPrompts();

  const options = [
    { value: "requests", label: joinWithDots(t("meets.requests"), requestCount) },
    { value: "upcoming", label: t("meets.upcoming") },
    { value: "past", label: t("meets.past") },
  ];
  const header = (
    <TabHeader>
      <IconButton
        icon={WebcamIcon}
        label={t("call.test")}
        onPress={() => navigation.navigate("CameraTest")}
      />
      <IconButton
        icon={CalendarDaysIcon}
        label={t("calendar.title")}
        onPress={() => navigation.navigate("Calendar")}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isTab>
      <Toolbar>
        <SegmentedControl
          label={t("tabs.Meets")}
          options={options}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </Toolbar>
      <List />
    </Screen>
  );
}
