import { lengthOf, LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { queueMessage } from "../../store/outbox";
import Card from "../ui/Card";
import FormSheet from "../ui/FormSheet";
import TextField from "../ui/TextField";
import Correction from "./Correction";

export default function CorrectionSheet({ message }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(message.body);
  const isChanged = text.trim() !== message.body;
  const canSend = isChanged && lengthOf(text) > 0 && lengthOf(text) <= LIMITS.message;
  const sendCorrection = useGuardedMutation(
    async () =>
      queueMessage(message.sender_id, {
        body: text.trim(),
        corrects_id: message.id,
        corrected_text: message.body,
      }),
    { inlineError: true, onSuccess: closeSheet },
  );

  return (
    <FormSheet
      title={t("messages.correctTitle")}
      mutation={sendCorrection}
      isDirty={isChanged}
      canSubmit={canSend}
      submitLabel={t("messages.sendCorrection")}
      onSubmit={sendCorrection.mutate}
    >
      <TextField
        label={t("messages.correctedText")}
        value={text}
        onChangeText={setText}
        limit={LIMITS.message}
        autoCorrect={false}
        multiline
      />
      <Card inset>
        <Correction original={message.body} corrected={text} />
      </Card>
    </FormSheet>
  );
}
