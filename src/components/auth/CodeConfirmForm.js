import { api, LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useZodForm } from "../../hooks/useZodForm";
import { startSession } from "../../store/session";
import { showToast } from "../../store/toasts";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import InlineError from "../ui/InlineError";
import PageIntro from "../ui/PageIntro";
import Row from "../ui/Row";
import PasswordField from "./PasswordField";

/** Submits the mailed code and a new password to `endpointName`, then starts the session. */
export default function CodeConfirmForm({
  email,
  purpose,
  endpointName,
  submitLabel,
  onChangeEmail,
}) {
  const { t } = useTranslation();
  const form = useZodForm(api[endpointName].input, { email, code: "", password: "" });
  const confirmCode = useApiMutation(endpointName, { inlineError: true, onSuccess: startSession });
  const resendCode = useApiMutation("sendCode", {
    onSuccess: () => showToast({ title: t("auth.codeResent") }),
  });
  const submitForm = form.handleSubmit(confirmCode.mutate);

  return (
    <>
      <PageIntro
        title={t("auth.checkInbox")}
        body={t("auth.codeSent", { email, minutes: LIMITS.codeMinutes })}
      />
      <FormField
        form={form}
        name="code"
        label={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField form={form} isNew enterKeyHint="go" onSubmitEditing={submitForm} />
      <InlineError error={confirmCode.error} />
      <Button title={submitLabel} loading={confirmCode.isPending} onPress={submitForm} />
      <Row justify="space-between" gap="none" wrap>
        <Button
          title={t("auth.resend")}
          variant="link"
          compact
          loading={resendCode.isPending}
          onPress={() => resendCode.mutate({ email, purpose })}
        />
        <Button title={t("auth.changeEmail")} variant="link" compact onPress={onChangeEmail} />
      </Row>
    </>
  );
}
