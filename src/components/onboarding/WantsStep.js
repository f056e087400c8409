import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import SkillListEditor from "../skills/SkillListEditor";
import OnboardingStep from "./OnboardingStep";

export default function WantsStep({ onNext }) {
  const { t } = useTranslation();
  const { offers, wants } = useCurrentUser().skills;
  const hasSkills = offers.length + wants.length > 0;
  return (
    <OnboardingStep
      title={t("onboarding.wantsTitle")}
      body={t("onboarding.wantsBody")}
      missingLabel={hasSkills ? null : t("onboarding.needSkill")}
      submitLabel={wants.length === 0 ? t("onboarding.skip") : null}
      onSubmit={onNext}
    >
      <SkillListEditor kind="wants" showsSuggestions />
    </OnboardingStep>
  );
}
