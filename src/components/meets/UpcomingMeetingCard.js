import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Card from "../ui/Card";
import MenuButton from "../ui/MenuButton";
import BookingHeader from "./BookingHeader";
import MeetingButtons from "./MeetingButtons";
import Quote from "./Quote";
import TimeSuggestion from "./TimeSuggestion";
import { useMeetingActions } from "./useMeetingActions";

export default function UpcomingMeetingCard({ meeting }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { openMenu } = useMeetingActions(meeting);
  const details = [formatTimeRange(meeting), meeting.role === "host" && t("meets.youHost")];
  return (
    <Card role="article">
      <BookingHeader
        booking={meeting}
        details={details}
        trailing={
          <MenuButton
            variant="plain"

            onPress={openMenu}
          />
        }
      />
      <Quote text={meeting.note} />
      <TimeSuggestion key={meeting.id} meeting={meeting} />
      <MeetingButtons meeting={meeting} compact />
    </Card>
  );
}
