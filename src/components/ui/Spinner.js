import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "../../context/ThemeContext";

export default function Spinner({ color = "muted" }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} aria-label={t("common.loading")} />;
}
