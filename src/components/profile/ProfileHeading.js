import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CountryAndTime from "../discovery/CountryAndTime";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Statistic from "./Statistic";

/** The name, country and meeting statistics of `profile`. */
export default function ProfileHeading({ profile }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" justify="space-between" wrap>
      <View style={styles.identity}>
        <Text variant="display" role="heading">
          {profile.display_name}
        </Text>
        <CountryAndTime person={profile} />
      </View>
      <Row gap="lg">
        <Statistic
          value={profile.meetings_held}
          label={t("profile.meetings", { count: profile.meetings_held })}
        />
        {profile.attendance !== null && (
          <Statistic
            value={t("profile.percent", { number: profile.attendance })}
            label={t("profile.attendance")}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexShrink: 1 },
});
