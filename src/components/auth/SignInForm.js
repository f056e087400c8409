import { useNavigation } from "@react-navigation/native";
import { api } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useZodForm } from "../../hooks/useZodForm";
import { startSession } from "../../store/session";
import Button from "../ui/Button";
import Column from "../ui/Column";
import InlineError from "../ui/InlineError";
import Row from "../ui/Row";
import EmailField from "./EmailField";
import PasswordField from "./PasswordField";

export default function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(api.signIn.input, { email: "", password: "" });
  const signIn = useApiMutation("signIn", { inlineError: true, onSuccess: startSession });
  const submitForm = form.handleSubmit(signIn.mutate);

  return (
    <Column gap="md">
      <EmailField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField form={form} enterKeyHint="go" onSubmitEditing={submitForm} />
      <InlineError error={signIn.error} />
      <Column>
        <Button title={t("auth.signIn")} loading={signIn.isPending} onPress={submitForm} />
        <Row justify="space-between" gap="none" wrap>
          <Button
            title={t("auth.signUp")}
            variant="link"
            compact
            onPress={() => navigation.navigate("SignUp")}
          />
          <Button
            title={t("auth.forgot")}
            variant="link"
            compact
            onPress={() => navigation.navigate("ResetPassword")}
          />
        </Row>
      </Column>
    </Column>
  );
}
