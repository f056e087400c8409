import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../theme/sizes";
import IconButton from "../ui/IconButton";
import { XIcon } from "../ui/icons";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** The close button and position indicator of the full-screen image viewer. */
export default function ViewerControls({ index, count, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, { paddingTop: insets.top + space.md }]}>
      <Text color="white" bold grow>
        {t("photos.position", { number: index + 1, total: count })}
      </Text>
      <IconButton icon={XIcon} variant="overlay" label={t("common.close")} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
