import { useTranslation } from "react-i18next";
import PolicyPage from "../components/settings/PolicyPage";
import {
  EyeIcon,
  LockIcon,
  MapPinIcon,
  MessageCircleIcon,
  TrashIcon,
  VideoIcon,
} from "../components/ui/icons";

const SECTIONS = {
  visible: EyeIcon,
  hidden: LockIcon,
  location: MapPinIcon,
  calls: VideoIcon,
  messages: MessageCircleIcon,
  deletion: TrashIcon,
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return <PolicyPage title={t("policies.privacyTitle")} sections={SECTIONS} />;
}
