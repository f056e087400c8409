import { lengthOf, LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import Button from "./Button";
import InlineError from "./InlineError";
import Sheet from "./Sheet";
import Text from "./Text";
import TextField from "./TextField";

/**
 * Asks for confirmation, runs `onConfirm(reason)` and closes with true if it succeeds.
 * `reasonLabel` adds an optional text field for `reason`, and `confirmDiscardReason()` is
 * awaited before a typed reason is discarded.
 */
export default function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  reasonLabel,
  destructive = true,
  confirmDiscardReason,
  onConfirm,
}) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [reason, setReason] = useState("");
  const confirmation = useGuardedMutation(async () => onConfirm?.(reason), {
    inlineError: true,
    onSuccess: () => closeSheet(true),
  });

  const footer = (
    <>
      <InlineError error={confirmation.error} />
      <Button
        title={confirmLabel}
        variant={destructive ? "danger" : "primary"}
        disabled={lengthOf(reason) > LIMITS.note}
        loading={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button title={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} confirmDismiss={reason ? confirmDiscardReason : undefined}>
      <Text color="muted">{body}</Text>
      {Boolean(reasonLabel) && (
        <TextField
          label={reasonLabel}
          value={reason}
          onChangeText={setReason}
          limit={LIMITS.note}
          multiline
        />
      )}
    </Sheet>
  );
}
