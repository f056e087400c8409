import { StyleSheet } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { radius, size } from "../../theme/sizes";
import Column from "./Column";
import Icon from "./Icon";
import { InfoIcon } from "./icons";
import Row from "./Row";
import Text from "./Text";
import { TONES } from "./tones";

/** An inline message. With `tone` "alert", screen readers announce it. */
export default function Notice({ text, icon = InfoIcon, tone = "amber", children }) {
  const colors = useColors();
  const { tint, border, text: iconColor } = TONES[tone];
  return (
    <Column
      gap="sm"
      padding="md"
      style={[styles.notice, { backgroundColor: colors[tint], borderColor: colors[border] }]}
    >
      <Row align="flex-start">
        <Icon icon={icon} color={iconColor} />
        <Text variant="small" role={tone === "alert" ? "alert" : undefined} grow>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.input, borderWidth: size.border },
});
