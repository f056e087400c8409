import { useNavigation } from "@react-navigation/native";
import { LIMITS } from "@twonoons/common";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Text from "../ui/Text";

export default function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column align="center">
      <Text variant="small" color="muted" center>
        {t("auth.terms", { age: LIMITS.minimumAge })}
      </Text>
      <Row justify="center" gap="none" wrap>
        <Button
          title={t("policies.rulesTitle")}
          variant="link"
          compact
          onPress={() => navigation.navigate("Rules")}
        />
        <Button
          title={t("policies.privacyTitle")}
          variant="link"
          compact
          onPress={() => navigation.navigate("Privacy")}
        />
      </Row>
    </Column>
  );
}
