import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { joinWithDots } from "../../utils/text";
import JoinButton from "../meets/JoinButton";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { CircleIcon } from "../ui/icons";
import InlineError from "../ui/InlineError";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import ScrollContent from "../ui/ScrollContent";
import StackHeader from "../ui/StackHeader";
import MediaPreview from "./MediaPreview";

export default function CallLobby({ meeting, localMedia, joinError, onJoin }) {
  const { t } = useTranslation();
  const { formatShortName, formatMeetingTitle, formatPartnerTime, formatTimeRange } =
    useFormatters();
  const name = formatShortName(meeting.partner);
  const isAudioOnly = localMedia.hasMicrophone && !localMedia.hasCamera;

  const footer = (
    <>
      <InlineError error={joinError} />
      {localMedia.stream && (
        <JoinButton
          meeting={meeting}
          variant="gradient"
          title={isAudioOnly ? t("call.joinAudio") : t("call.join")}
          onPress={onJoin}
        />
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={formatMeetingTitle(meeting)} />} footer={footer}>
      <ScrollContent gap="md">
        <MediaPreview localMedia={localMedia} />
        <Card>
          <ListRow
            role="status"
            leading={<Avatar person={meeting.partner} />}
            title={
              meeting.partner_in_room
                ? t("meets.partnerWaiting", { name })
                : t("call.partnerAbsent", { name })
            }
            subtitle={joinWithDots(
              formatTimeRange(meeting),
              formatPartnerTime(meeting.start_at, meeting.partner_offset, meeting.partner),
            )}
            trailing={
              meeting.partner_in_room && <Icon icon={CircleIcon} size="sm" color="teal" filled />
            }
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
