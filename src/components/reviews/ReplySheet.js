import { lengthOf, LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useFormatters } from "../../hooks/useFormatters";
import Card from "../ui/Card";
import CollapsibleText from "../ui/CollapsibleText";
import FormSheet from "../ui/FormSheet";
import TextField from "../ui/TextField";
import Stars from "./Stars";

export default function ReplySheet({ review }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { formatName } = useFormatters();
  const [text, setText] = useState("");
  const sendReply = useApiMutation("replyToReview", { inlineError: true, onSuccess: closeSheet });
  const length = lengthOf(text);

  return (
    <FormSheet
      title={t("reviews.replyTitle", { name: formatName(review.person) })}
      mutation={sendReply}
      isDirty={length > 0}
      canSubmit={length > 0 && length <= LIMITS.reviewText}
      submitLabel={t("reviews.sendReply")}
      onSubmit={() => sendReply.mutate({ id: review.id, text })}
    >
      <Card inset gap="sm">
        <Stars count={review.stars} />
        {Boolean(review.text) && <CollapsibleText text={review.text} />}
      </Card>
      <TextField
        label={t("reviews.yourReply")}
        hint={t("reviews.replyHint")}
        value={text}
        onChangeText={setText}
        limit={LIMITS.reviewText}
        multiline
      />
    </FormSheet>
  );
}
