import { halfTimeAt, msOf } from "@twonoons/common";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { playHaptic } from "../../services/haptics";
import { showToast } from "../../store/toasts";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Shows which half of a swap is running at `now`, and signals the change at half time. */
export default function SwapProgress({ meeting, now }) {
  const { t } = useTranslation();
  const { formatDuration, formatSkill } = useFormatters();
  const halfTime = halfTimeAt(meeting);
  const halfDuration = halfTime - msOf(meeting.start_at);
  const isSecondHalf = now >= halfTime;
  const secondSkill = formatSkill(meeting.swap_skill);
  const [hasJoinedInSecondHalf] = useState(isSecondHalf);

  useEffect(() => {
    if (!isSecondHalf || hasJoinedInSecondHalf) return;
    playHaptic("impact");
    showToast({ variant: "info", title: t("call.halfTime", { skill: secondSkill }) });
  }, [isSecondHalf, hasJoinedInSecondHalf, secondSkill, t]);

  return (
    <>
      <Row gap="xs">
        <ProgressBar fraction={1 + (now - halfTime) / halfDuration} trackColor="overlayLine" />
        <ProgressBar
          fraction={(now - halfTime) / halfDuration}
          color="teal"
          trackColor="tealLine"
        />
      </Row>
      <Row justify="space-between">
        <Text variant="small" color={isSecondHalf ? "teal" : "amber"} bold shrink>
          {t("call.skillNow", { skill: isSecondHalf ? secondSkill : formatSkill(meeting.skill) })}
        </Text>
        {!isSecondHalf && (
          <Text variant="small" color="white" shrink>
            {t("call.skillNext", { skill: secondSkill, duration: formatDuration(halfTime - now) })}
          </Text>
        )}
      </Row>
    </>
  );
}
