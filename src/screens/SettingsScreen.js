import { useTranslation } from "react-i18next";
import { downloadFile } from "../api/client";
import AccountSettings from "../components/settings/AccountSettings";
import AppearanceSettings from "../components/settings/AppearanceSettings";
import DeleteAccountSheet from "../components/settings/DeleteAccountSheet";
import Card from "../components/ui/Card";
import {
  BanIcon,
  BellIcon,
  DownloadIcon,
  HeartHandshakeIcon,
  LockIcon,
  TrashIcon,
} from "../components/ui/icons";
import ListRow from "../components/ui/ListRow";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import Section from "../components/ui/Section";
import Spinner from "../components/ui/Spinner";
import StackHeader from "../components/ui/StackHeader";
import { useGuardedMutation } from "../hooks/useApiMutation";
import { showSheet } from "../store/sheets";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dataExport = useGuardedMutation(() => downloadFile("exportData", {}, "twonoons-data.zip"));
  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <ScrollContent>
        <AppearanceSettings />
        <Card>
          <ListRow
            icon={BellIcon}
            title={t("bell.title")}
            subtitle={t("settings.notificationsHint")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        </Card>
        <Section title={t("settings.safety")}>
          <Card>
            <ListRow
              icon={BanIcon}
              title={t("safety.blockList")}
              onPress={() => navigation.navigate("BlockList")}
            />
            <ListRow
              icon={HeartHandshakeIcon}
              title={t("policies.rulesTitle")}
              onPress={() => navigation.navigate("Rules")}
            />
            <ListRow
              icon={LockIcon}
              title={t("policies.privacyTitle")}
              onPress={() => navigation.navigate("Privacy")}
            />
            <ListRow
              icon={DownloadIcon}
              title={t("settings.export")}
              trailing={dataExport.isPending ? <Spinner /> : undefined}
              onPress={dataExport.mutate}
            />
          </Card>
        </Section>
        <AccountSettings />
        <Card>
          <ListRow
            icon={TrashIcon}
            tone="alert"
            title={t("settings.delete")}
            onPress={() => showSheet(DeleteAccountSheet)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
