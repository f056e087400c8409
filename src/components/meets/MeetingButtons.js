import { msOf } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useServerTime } from "../../hooks/useServerTime";
import Button from "../ui/Button";
import Row from "../ui/Row";
import JoinButton from "./JoinButton";
import { useMeetingActions } from "./useMeetingActions";

/** Join, and Cancel until `meeting` starts. */
export default function MeetingButtons({
  meeting,
  joinVariant,
  cancelVariant = "secondary",
  compact,
}) {
  const { t } = useTranslation();
  const now = useServerTime();
  const { cancelMeeting } = useMeetingActions(meeting);
  return (
    <Row>
      <JoinButton meeting={meeting} variant={joinVariant} compact={compact} grow />
      {now < msOf(meeting.start_at) && (
        <Button
          title={t("common.cancel")}
          variant={cancelVariant}
          compact={compact}
          onPress={cancelMeeting}
        />
      )}
    </Row>
  );
}
