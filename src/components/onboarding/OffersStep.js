import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import SkillListEditor from "../skills/SkillListEditor";
import OnboardingStep from "./OnboardingStep";

export default function OffersStep({ onNext }) {
  const { t } = useTranslation();
  const { offers } = useCurrentUser().skills;
  return (
    <OnboardingStep
      title={t("onboarding.offersTitle")}
      body={t("onboarding.offersBody")}
      submitLabel={offers.length === 0 ? t("onboarding.skip") : null}
      onSubmit={onNext}
    >
      <SkillListEditor kind="offers" showsSuggestions />
    </OnboardingStep>
  );
}
