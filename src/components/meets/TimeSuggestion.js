import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import { showToast } from "../../store/toasts";
import Button from "../ui/Button";
import { CalendarClockIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** The open suggestion to move `meeting`, if any. */
export default function TimeSuggestion({ meeting }) {
  const { t } = useTranslation();
  const { formatDateTime, formatShortName } = useFormatters();
  const { id, suggestion, partner } = meeting;
  const acceptTime = useApiMutation("acceptTime", {
    onSuccess: () => showToast({ title: t("meets.moved") }),
  });
  const dropSuggestion = useApiMutation("dropSuggestion");
  if (!suggestion) return null;

  const { start_at, mine: isOwnSuggestion } = suggestion;
  const values = { name: formatShortName(partner), time: formatDateTime(start_at) };
  return (
    <Notice
      icon={CalendarClockIcon}
      text={isOwnSuggestion ? t("meets.youSuggested", values) : t("meets.theySuggested", values)}
    >
      <Row>
        <Button
          title={isOwnSuggestion ? t("meets.withdraw") : t("meets.keepTime")}
          variant="secondary"
          compact
          grow
          loading={dropSuggestion.isPending}
          onPress={() => dropSuggestion.mutate({ id })}
        />
        {!isOwnSuggestion && (
          <Button
            title={t("meets.acceptTime")}
            variant="positive"
            compact
            grow
            loading={acceptTime.isPending}
            onPress={() => acceptTime.mutate({ id, start_at })}
          />
        )}
      </Row>
    </Notice>
  );
}
