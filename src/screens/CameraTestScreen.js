import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import CameraTest from "../components/call/CameraTest";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";

export default function CameraTestScreen() {
  const { t } = useTranslation();
  // Unmounting releases the camera while another screen covers this one.
  const isFocused = useIsFocused();
  return (
    <Screen header={<StackHeader title={t("call.test")} />}>{isFocused && <CameraTest />}</Screen>
  );
}
