import { isOpen } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import NextMeetingCard from "../components/meets/NextMeetingCard";
import PastMeetingCard from "../components/meets/PastMeetingCard";
import Card from "../components/ui/Card";
import { CalendarDaysIcon, MessageCircleIcon, WebcamIcon } from "../components/ui/icons";
import ListRow from "../components/ui/ListRow";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import Skeleton from "../components/ui/Skeleton";
import StackHeader from "../components/ui/StackHeader";
import { useApiQuery } from "../hooks/useApiQuery";
import { useFormatters } from "../hooks/useFormatters";
import { useRefetchAtMeetingEnd } from "../hooks/useRefetchAtMeetingEnd";
import { size } from "../theme/sizes";

export default function MeetingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatShortName } = useFormatters();
  const query = useApiQuery("meeting", { id: route.params.id });
  useRefetchAtMeetingEnd(query.data);

  const renderMeeting = (meeting) => (
    <>
      {isOpen(meeting) ? (
        <NextMeetingCard meeting={meeting} />
      ) : (
        <PastMeetingCard meeting={meeting} />
      )}
      <Card>
        {Boolean(meeting.partner.id) && (
          <ListRow
            icon={MessageCircleIcon}
            title={t("messages.writeTo", { name: formatShortName(meeting.partner) })}
            onPress={() => navigation.navigate("Thread", { id: meeting.partner.id })}
          />
        )}
        {isOpen(meeting) && (
          <ListRow
            icon={WebcamIcon}
            title={t("call.test")}
            onPress={() => navigation.navigate("CameraTest")}
          />
        )}
        <ListRow
          icon={CalendarDaysIcon}
          title={t("calendar.title")}
          onPress={() => navigation.navigate("Calendar")}
        />
      </Card>
    </>
  );

  return (
    <Screen header={<StackHeader title={t("meets.meeting")} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<Skeleton count={1} height={size.picture} />}>
          {renderMeeting}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
