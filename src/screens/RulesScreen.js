import { useTranslation } from "react-i18next";
import PolicyPage from "../components/settings/PolicyPage";
import {
  CalendarCheckIcon,
  FlagIcon,
  GraduationCapIcon,
  HeartHandshakeIcon,
  ShieldIcon,
  VideoOffIcon,
} from "../components/ui/icons";

const SECTIONS = {
  learning: GraduationCapIcon,
  respect: HeartHandshakeIcon,
  attendance: CalendarCheckIcon,
  recording: VideoOffIcon,
  minors: ShieldIcon,
  reporting: FlagIcon,
};

export default function RulesScreen() {
  const { t } = useTranslation();
  return <PolicyPage title={t("policies.rulesTitle")} sections={SECTIONS} />;
}
