import { useTranslation } from "react-i18next";
import { openSystemSettings } from "../../services/system";
import Button from "../ui/Button";
import { TriangleAlertIcon } from "../ui/icons";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Explains a `failure` of media.openStream. A denied permission links to the system settings. */
export default function MediaFailureNotice({ failure, onRetry }) {
  const { t } = useTranslation();
  const isDenied = failure.endsWith("_denied");
  return (
    <Notice tone="alert" icon={TriangleAlertIcon} text={t(`call.failures.${failure}`)}>
      {isDenied && !openSystemSettings && <Text variant="small">{t("call.browserSettings")}</Text>}
      <Row>
        {isDenied && openSystemSettings && (
          <Button title={t("common.openSettings")} compact grow onPress={openSystemSettings} />
        )}
        <Button title={t("common.retry")} variant="secondary" compact grow onPress={onRetry} />
      </Row>
    </Notice>
  );
}
