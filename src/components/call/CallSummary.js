import { isOpen, msOf, Refusal, reviewObstacle } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import { size } from "../../theme/sizes";
import { useMeetingActions } from "../meets/useMeetingActions";
import { startReview } from "../reviews/startReview";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import Column from "../ui/Column";
import { RepeatIcon, StarIcon, VideoIcon } from "../ui/icons";
import MenuButton from "../ui/MenuButton";
import PageIntro from "../ui/PageIntro";
import Screen from "../ui/Screen";
import ScrollContent from "../ui/ScrollContent";
import StackHeader from "../ui/StackHeader";

/** The screen after a call. `endReason` is "hang_up" or an error code. */
export default function CallSummary({ meeting, endReason, onRejoin }) {
  const { t } = useTranslation();
  const { formatError, formatMeetingTitle, formatTime } = useFormatters();
  const now = useServerTime();
  const { bookAgain, openMenu } = useMeetingActions(meeting);
  const isRoomOpen = isOpen(meeting) && now < msOf(meeting.end_at) && endReason !== "call_over";
  const obstacle = reviewObstacle(meeting, now);

  function getReviewHint() {
    if (obstacle === null) return null;
    if (obstacle !== "review_too_early") return formatError(new Refusal(obstacle));
    return meeting.partner_joined ? t("call.reviewAt", { time: formatTime(meeting.end_at) }) : null;
  }

  const header = (
    <StackHeader title={formatMeetingTitle(meeting)}>
      <MenuButton onPress={openMenu} />
    </StackHeader>
  );
  const footer = (
    <>
      {isRoomOpen && (
        <Button title={t("call.rejoin")} icon={VideoIcon} variant="gradient" onPress={onRejoin} />
      )}
      {obstacle === null && (
        <Button title={t("reviews.write")} icon={StarIcon} onPress={() => startReview(meeting)} />
      )}
      {Boolean(meeting.partner.id) && (
        <Button
          title={t("meets.bookAgain")}
          icon={RepeatIcon}
          variant="secondary"
          onPress={bookAgain}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent centered>
        <Column align="center">
          <Avatar person={meeting.partner} diameter={size.thumbnail} />
        </Column>
        <PageIntro
          title={endReason === "hang_up" ? t("call.left") : formatError(new Refusal(endReason))}
          body={getReviewHint()}
          center
        />
      </ScrollContent>
    </Screen>
  );
}
