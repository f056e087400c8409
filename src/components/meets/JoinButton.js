import { useNavigation } from "@react-navigation/native";
import { HOUR, joinOpensAt, msOf, SECOND } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useServerTime } from "../../hooks/useServerTime";
import Button from "../ui/Button";
import { VideoIcon } from "../ui/icons";

/** Counts down to the join window of `meeting` by the server's clock, and is enabled within it. */
export default function JoinButton({ meeting, title, onPress, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormatters();
  const now = useServerTime(SECOND);
  const opensAt = joinOpensAt(meeting);

  function getTitle() {
    if (now >= opensAt) return title ?? t("meets.join");
    if (opensAt - now < HOUR) return t("meets.joinIn", { duration: formatDuration(opensAt - now) });
    return t("meets.joinAt", { time: formatTime(opensAt) });
  }

  return (
    <Button
      title={getTitle()}
      icon={VideoIcon}
      disabled={now < opensAt || now >= msOf(meeting.end_at)}
      onPress={onPress ?? (() => navigation.navigate("Call", { id: meeting.id }))}
      {...props}
    />
  );
}
