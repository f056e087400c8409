import { useTranslation } from "react-i18next";
import FormField from "../ui/FormField";

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t("auth.email")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
