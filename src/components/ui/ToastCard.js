import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Toast from "react-native-toast-message";
import { FLOATING_SHADOW } from "../../theme/colors";
import { size } from "../../theme/sizes";
import Card from "./Card";
import Column from "./Column";
import { BellIcon, CheckIcon, TriangleAlertIcon } from "./icons";
import IconTile from "./IconTile";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANTS = {
  success: { icon: CheckIcon, tone: "teal" },
  error: { icon: TriangleAlertIcon, tone: "alert" },
  info: { icon: BellIcon, tone: "amber" },
};

export default function ToastCard({ variant, title, body, onPress }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Card role="status" style={styles.card}>
      <Touchable onPress={handlePress}>
        <Row gap="md">
          <IconTile {...VARIANTS[variant]} />
          <Column grow>
            <Text bold>{title}</Text>
            {Boolean(body) && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {body}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: "92%", maxWidth: size.dialog, ...FLOATING_SHADOW },
});
