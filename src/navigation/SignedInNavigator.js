import { useTranslation } from "react-i18next";
import Button from "../components/ui/Button";
import Column from "../components/ui/Column";
import QueryView from "../components/ui/QueryView";
import Screen from "../components/ui/Screen";
import Spinner from "../components/ui/Spinner";
import Wordmark from "../components/ui/Wordmark";
import { CurrentUserContext } from "../context/CurrentUserContext";
import { useApiQuery } from "../hooks/useApiQuery";
import { signOut } from "../store/session";
import StageNavigator from "./StageNavigator";

/** Loads the user's profile, then shows onboarding or the member screens. */
export default function SignedInNavigator() {
  const { t } = useTranslation();
  const query = useApiQuery("me", {}, { refetchOnMount: "always" });

  if (!query.data) {
    return (
      <Screen
        footer={
          query.isError && <Button title={t("settings.signOut")} variant="link" onPress={signOut} />
        }
      >
        <QueryView
          query={query}
          skeleton={
            <Column gap="lg" align="center" justify="center" grow>
              <Wordmark variant="hero" />
              <Spinner />
            </Column>
          }
        />
      </Screen>
    );
  }

  const stage = query.data.onboarded ? "member" : "onboarding";
  return (
    <CurrentUserContext value={query.data}>
      <StageNavigator key={stage} stage={stage} />
    </CurrentUserContext>
  );
}
