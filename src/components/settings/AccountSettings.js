import { useTranslation } from "react-i18next";
import { callApi } from "../../api/client";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useOutbox } from "../../store/outbox";
import { clearSession, signOut } from "../../store/session";
import { showSheet } from "../../store/sheets";
import Card from "../ui/Card";
import { askConfirmation } from "../ui/dialogs";
import { KeyRoundIcon, LogOutIcon, MailIcon, MonitorSmartphoneIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import ChangePasswordSheet from "./ChangePasswordSheet";
import ProviderSwitch from "./ProviderSwitch";

async function signOutEverywhere() {
  await callApi("signOut", { everywhere: true });
  await clearSession();
}

export default function AccountSettings() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const providers = useApiQuery("about").data?.providers ?? [];
  const unsentCount = useOutbox(({ items }) => items.length);

  const confirmSignOut = (title, body, onConfirm) =>
    askConfirmation({
      title,
      body: unsentCount > 0 ? t("settings.unsent", { count: unsentCount }) : body,
      confirmLabel: t("settings.signOut"),
      onConfirm,
    });

  return (
    <Section title={t("settings.account")}>
      <Card>
        <ListRow icon={MailIcon} title={t("auth.email")} subtitle={currentUser.email} />
        {currentUser.has_password && (
          <ListRow
            icon={KeyRoundIcon}
            title={t("settings.changePassword")}
            onPress={() => showSheet(ChangePasswordSheet)}
          />
        )}
        {providers.map((provider) => (
          <ProviderSwitch key={provider.id} provider={provider} />
        ))}
        <ListRow
          icon={LogOutIcon}
          title={t("settings.signOut")}
          onPress={() =>
            confirmSignOut(t("settings.signOutTitle"), t("settings.signOutBody"), signOut)
          }
        />
        <ListRow
          icon={MonitorSmartphoneIcon}
          title={t("settings.signOutEverywhere")}
          onPress={() =>
            confirmSignOut(
              t("settings.signOutEverywhereTitle"),
              t("settings.signOutEverywhereBody"),
              signOutEverywhere,
            )
          }
        />
      </Card>
    </Section>
  );
}
