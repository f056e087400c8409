import { useTranslation } from "react-i18next";
import AuthBackground from "../components/auth/AuthBackground";
import PolicyLinks from "../components/auth/PolicyLinks";
import ProviderButtons from "../components/auth/ProviderButtons";
import SignInForm from "../components/auth/SignInForm";
import Column from "../components/ui/Column";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import Text from "../components/ui/Text";
import Wordmark from "../components/ui/Wordmark";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen background={<AuthBackground />}>
      <ScrollContent gap="lg" centered>
        <Column align="center" gap="sm" padding="sm">
          <Wordmark variant="hero" />
          <Text variant="title" center>
            {t("auth.tagline")}
          </Text>
          <Text color="muted" center>
            {t("auth.pitch")}
          </Text>
        </Column>
        <ProviderButtons />
        <SignInForm />
        <PolicyLinks />
      </ScrollContent>
    </Screen>
  );
}
