import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Icon from "../ui/Icon";
import { CalendarClockIcon } from "../ui/icons";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** `startAt` is the start of the person's next free slot, or null. */
export default function NextFreeSlot({ startAt }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  return (
    <Row>
      <Icon icon={CalendarClockIcon} size="sm" color="muted" />
      <Text variant="small" color="muted" numberOfLines={1} shrink>
        {startAt ? t("discovery.nextFree") : t("discovery.noSlots")}
      </Text>
      {Boolean(startAt) && (
        <Text variant="small" bold>
          {formatRelativeDateTime(startAt)}
        </Text>
      )}
    </Row>
  );
}
