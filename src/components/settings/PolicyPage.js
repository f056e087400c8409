import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useGuardedMutation } from "../../hooks/useApiMutation";
import { useApiQuery } from "../../hooks/useApiQuery";
import Card from "../ui/Card";
import { MailIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import ScrollContent from "../ui/ScrollContent";
import StackHeader from "../ui/StackHeader";
import Text from "../ui/Text";

/** A page of text cards. `sections` maps each key under "policies.sections" to its icon. */
export default function PolicyPage({ title, sections }) {
  const { t } = useTranslation();
  const contactEmail = useApiQuery("about").data?.contact_email;
  const openMailApp = useGuardedMutation(() => Linking.openURL(`mailto:${contactEmail}`));
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent gap="md">
        {Object.entries(sections).map(([key, icon]) => (
          <Card key={key} gap="sm">
            <ListRow icon={icon} title={t(`policies.sections.${key}.title`)} />
            <Text color="muted">{t(`policies.sections.${key}.body`, { replace: LIMITS })}</Text>
          </Card>
        ))}
        {Boolean(contactEmail) && (
          <Card>
            <ListRow
              icon={MailIcon}
              tone="teal"
              title={t("policies.contact")}
              subtitle={contactEmail}
              onPress={openMailApp.mutate}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
