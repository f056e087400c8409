import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";

export default function FindPeopleButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      title={t("discovery.findPeople")}
      onPress={() => navigation.popTo("Tabs", { screen: "Feed" })}
    />
  );
}
