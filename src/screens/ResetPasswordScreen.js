import { useTranslation } from "react-i18next";
import EmailCodeFlow from "../components/auth/EmailCodeFlow";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("auth.reset")} />}>
      <ScrollContent>
        <EmailCodeFlow
          purpose="reset"
          endpointName="resetPassword"
          title={t("auth.resetTitle")}
          submitLabel={t("auth.savePassword")}
        />
      </ScrollContent>
    </Screen>
  );
}
