import { lengthOf } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useColors, useScheme } from "../../context/ThemeContext";
import { size, space } from "../../theme/sizes";
import FieldFrame from "./FieldFrame";
import { useInputStyles } from "./inputStyles";
import Text from "./Text";

/**
 * A labelled TextInput. `limit` shows a counter of code points. It does not truncate, so pasted
 * text is never lost. With `hideLabel`, `label` is only the accessible name.
 */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  leading,
  trailing,
  grow,
  multiline,
  value,
  onBlur,
  ...props
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = limit !== undefined && lengthOf(value) > limit;
  const message = isTooLong ? t("invalid.too_long", { limit }) : error;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={hideLabel ? null : label} hint={hint} error={message} grow={grow}>
      <View
        style={[
          inputStyles.box,
          trailing && styles.withTrailing,
          isFocused && inputStyles.focused,
          message && inputStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          keyboardAppearance={useScheme()}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.input, multiline && styles.multiline]}
          {...props}
        />
        {trailing}
        {limit !== undefined && (
          <Text
            variant="caption"
            color={isTooLong ? "alert" : "muted"}
            style={multiline && styles.counter}
          >
            {t("common.counter", { length: lengthOf(value), limit })}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 0 },
  multiline: { minHeight: size.portrait, marginBottom: space.lg, textAlignVertical: "top" },
  counter: { position: "absolute", right: space.md, bottom: space.xs },
});
