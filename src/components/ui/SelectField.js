import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { ChevronDownIcon, XIcon } from "./icons";
import { useInputStyles } from "./inputStyles";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

/** A field that displays `value` and opens a picker through `onPress`. */
export default function SelectField({
  label,
  value,
  placeholder,
  icon = ChevronDownIcon,
  onPress,
  onClear,
  ...frameProps
}) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <FieldFrame label={label} {...frameProps}>
      <Row>
        <Touchable
          label={`${label}: ${value ?? placeholder}`}
          onPress={onPress}
          style={[inputStyles.box, styles.button, frameProps.error && inputStyles.invalid]}
        >
          <Text color={value ? "text" : "muted"} grow>
            {value ?? placeholder}
          </Text>
          <Icon icon={icon} color="muted" />
        </Touchable>
        {Boolean(onClear && value) && (
          <IconButton icon={XIcon} label={t("common.remove", { name: value })} onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
