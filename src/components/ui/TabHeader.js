import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "../../hooks/useApiQuery";
import Column from "./Column";
import HeaderBar from "./HeaderBar";
import IconButton from "./IconButton";
import { BellIcon } from "./icons";
import Wordmark from "./Wordmark";

/** A header with the wordmark, the action buttons in `children` and the notification bell. */
export default function TabHeader({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: badges } = useApiQuery("badges");
  return (
    <HeaderBar>
      <Column grow align="flex-start">
        <Wordmark />
      </Column>
      {children}
      <IconButton
        icon={BellIcon}
        label={t("bell.title")}
        badge={badges?.notifications}
        onPress={() => navigation.navigate("Bell")}
      />
    </HeaderBar>
  );
}
