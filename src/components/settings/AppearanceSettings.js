import { APP_LANGUAGES } from "@twonoons/common";
import { OWN_NAMES } from "@twonoons/common/locales";
import { useTranslation } from "react-i18next";
import { usePreferences } from "../../store/preferences";
import { capitalizeText } from "../../utils/text";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";

export default function AppearanceSettings() {
  const { t } = useTranslation();
  const { theme, language } = usePreferences();
  const systemOption = { value: "system", label: t("settings.system") };
  const themeOptions = [
    systemOption,
    { value: "light", label: t("settings.light") },
    { value: "dark", label: t("settings.dark") },
  ];
  const languageOptions = [
    systemOption,
    ...APP_LANGUAGES.map((value) => ({ value, label: capitalizeText(OWN_NAMES[value]) })),
  ];

  return (
    <>
      <Section title={t("settings.theme")}>
        <SegmentedControl
          label={t("settings.theme")}
          options={themeOptions}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
        />
      </Section>
      <Section title={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={languageOptions}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
        />
      </Section>
    </>
  );
}
