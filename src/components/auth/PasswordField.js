import { LIMITS } from "@twonoons/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../ui/FormField";
import IconButton from "../ui/IconButton";
import { EyeIcon, EyeOffIcon } from "../ui/icons";

/** `isNew` makes password managers suggest a password instead of filling in a saved one. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? EyeOffIcon : EyeIcon}
      variant="plain"
      color="muted"
      label={isVisible ? t("auth.hidePassword") : t("auth.showPassword")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormField
      name="password"
      label={isNew ? t("auth.newPassword") : t("auth.password")}
      hint={isNew ? t("invalid.too_short", { limit: LIMITS.passwordMin }) : null}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={visibilityButton}
      {...props}
    />
  );
}
