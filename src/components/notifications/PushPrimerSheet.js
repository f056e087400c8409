import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { usePushPermission } from "../../hooks/usePushPermission";
import Button from "../ui/Button";
import FormSheet from "../ui/FormSheet";
import { AlarmClockIcon, CalendarCheckIcon, VideoIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";

/** Explains notifications before the system's permission prompt. */
export default function PushPrimerSheet() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { requestPermission } = usePushPermission();
  const permissionRequest = useGuardedMutation(requestPermission, {
    inlineError: true,
    onSuccess: closeSheet,
  });

  return (
    <FormSheet
      title={t("push.primerTitle")}
      mutation={permissionRequest}
      submitLabel={t("push.enable")}
      onSubmit={permissionRequest.mutate}
      secondaryAction={<Button title={t("push.notNow")} variant="link" onPress={closeSheet} />}
    >
      <ListRow icon={CalendarCheckIcon} tone="teal" title={t("push.primerRequests")} />
      <ListRow icon={AlarmClockIcon} title={t("push.primerReminders")} />
      <ListRow icon={VideoIcon} tone="teal" title={t("push.primerWaiting")} />
    </FormSheet>
  );
}
