import { useTranslation } from "react-i18next";
import EmailCodeFlow from "../components/auth/EmailCodeFlow";
import PolicyLinks from "../components/auth/PolicyLinks";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";

export default function SignUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("auth.signUp")} />}>
      <ScrollContent>
        <EmailCodeFlow
          purpose="signup"
          endpointName="signUp"
          title={t("auth.signUpTitle")}
          submitLabel={t("auth.createAccount")}
        />
        <PolicyLinks />
      </ScrollContent>
    </Screen>
  );
}
