import { reviewObstacle } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { startReview } from "../reviews/startReview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { StarIcon } from "../ui/icons";
import MenuButton from "../ui/MenuButton";
import Row from "../ui/Row";
import BookingHeader from "./BookingHeader";
import MeetingOutcome from "./MeetingOutcome";
import Quote from "./Quote";
import { useMeetingActions } from "./useMeetingActions";

export default function PastMeetingCard({ meeting }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime();
  const { openMenu, bookAgain } = useMeetingActions(meeting);
  const canReview = reviewObstacle(meeting, now) === null && meeting.partner_id !== null;
  const menuButton = <MenuButton variant="plain" onPress={openMenu} />;

  return (
    <Card role="article">
      <BookingHeader
        booking={meeting}
        details={[formatDateTime(meeting.start_at)]}
        trailing={meeting.partner_id !== null && menuButton}
      />
      <MeetingOutcome meeting={meeting} now={now} canReview={canReview} />
      <Quote text={meeting.reason} />
      {canReview && (
        <Row>
          <Button
            title={t("reviews.write")}
            icon={StarIcon}
            compact
            grow
            onPress={() => startReview(meeting)}
          />
          {Boolean(meeting.partner.id) && (
            <Button
              title={t("meets.bookAgain")}
              variant="secondary"
              compact
              grow
              onPress={bookAgain}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
