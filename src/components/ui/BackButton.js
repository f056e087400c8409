import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";
import { ChevronLeftIcon } from "./icons";

export default function BackButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label={t("common.back")}
      onPress={navigation.goBack}
      {...props}
    />
  );
}
