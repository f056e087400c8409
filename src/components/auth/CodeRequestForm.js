import { api } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useZodForm } from "../../hooks/useZodForm";
import Button from "../ui/Button";
import InlineError from "../ui/InlineError";
import PageIntro from "../ui/PageIntro";
import EmailField from "./EmailField";

/** Asks for an e-mail address and sends it a code. Calls `onSent(email)` on success. */
export default function CodeRequestForm({ purpose, title, initialEmail, onSent }) {
  const { t } = useTranslation();
  const form = useZodForm(api.sendCode.input, { email: initialEmail, purpose });
  const sendCode = useApiMutation("sendCode", {
    inlineError: true,
    onSuccess: (_response, { email }) => onSent(email),
  });
  const submitForm = form.handleSubmit(sendCode.mutate);

  return (
    <>
      <PageIntro title={title} body={t("auth.codeIntro")} />
      <EmailField form={form} autoFocus enterKeyHint="send" onSubmitEditing={submitForm} />
      <InlineError error={sendCode.error} />
      <Button title={t("auth.sendCode")} loading={sendCode.isPending} onPress={submitForm} />
    </>
  );
}
