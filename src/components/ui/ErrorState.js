import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import Button from "./Button";
import EmptyState from "./EmptyState";
import { CircleOffIcon, RotateCwIcon, TriangleAlertIcon, WifiOffIcon } from "./icons";

export default function ErrorState({ error, onRetry, isRetrying }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  if (error.status === 404)
    return <EmptyState icon={CircleOffIcon} tone="neutral" title={formatError(error)} />;
  return (
    <EmptyState
      icon={error.code === "offline" ? WifiOffIcon : TriangleAlertIcon}
      tone="alert"
      title={t("common.loadFailed")}
      body={formatError(error)}
    >
      <Button
        title={t("common.retry")}
        icon={RotateCwIcon}
        loading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
