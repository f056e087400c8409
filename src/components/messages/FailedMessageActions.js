import { Refusal } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { outbox } from "../../store/outbox";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Shows why the server rejected an outbox `message`, with buttons to retry or discard it. */
export default function FailedMessageActions({ message: { client_id, error } }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <Column align="flex-end">
      <Text variant="small" color="alert" role="alert">
        {formatError(new Refusal(error.code, error.details))}
      </Text>
      <Row gap="none">
        <Button
          title={t("common.retry")}
          variant="link"
          compact
          onPress={() => outbox.retryMessage(client_id)}
        />
        <Button
          title={t("common.discard")}
          variant="link"
          compact
          onPress={() => outbox.removeMessage(client_id)}
        />
      </Row>
    </Column>
  );
}
