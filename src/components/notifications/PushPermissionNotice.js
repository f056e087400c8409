import { useTranslation } from "react-i18next";
import { usePushPermission } from "../../hooks/usePushPermission";
import { openSystemSettings } from "../../services/system";
import Button from "../ui/Button";
import { BellOffIcon } from "../ui/icons";
import Notice from "../ui/Notice";

/** Explains how to allow system notifications. Renders nothing once they are allowed. */
export default function PushPermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();

  if (permission === "undetermined") {
    return (
      <Notice icon={BellOffIcon} text={t("push.notEnabled")}>
        <Button title={t("push.enable")} compact onPress={requestPermission} />
      </Notice>
    );
  }
  if (permission !== "denied") return null;
  return (
    <Notice icon={BellOffIcon} text={t("push.denied")}>
      {openSystemSettings && (
        <Button title={t("common.openSettings")} compact onPress={openSystemSettings} />
      )}
    </Notice>
  );
}
