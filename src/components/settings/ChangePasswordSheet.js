import { api } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useCloseSheet } from "../../context/SheetContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useZodForm } from "../../hooks/useZodForm";
import { showToast } from "../../store/toasts";
import PasswordField from "../auth/PasswordField";
import FormSheet from "../ui/FormSheet";

export default function ChangePasswordSheet() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useZodForm(api.changePassword.input, { current_password: "", password: "" });
  const changePassword = useApiMutation("changePassword", {
    inlineError: true,
    onSuccess() {
      closeSheet();
      showToast({ title: t("settings.passwordChanged") });
    },
  });
  const submitForm = form.handleSubmit(changePassword.mutate);

  return (
    <FormSheet
      title={t("settings.changePassword")}
      subtitle={t("settings.changePasswordHint")}
      mutation={changePassword}
      submitLabel={t("auth.savePassword")}
      onSubmit={submitForm}
    >
      <PasswordField form={form} name="current_password" label={t("settings.currentPassword")} />
      <PasswordField form={form} isNew onSubmitEditing={submitForm} />
    </FormSheet>
  );
}
