import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useProfileForm } from "../../hooks/useProfileForm";
import IdentityFields from "../profile/IdentityFields";
import OnboardingStep from "./OnboardingStep";

const FIELD_NAMES = ["display_name", "birth_year", "birthday_passed", "time_zone"];

export default function IdentityStep({ onNext }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useProfileForm(FIELD_NAMES, onNext);
  const [name, birthYear] = useWatch({
    control: form.control,
    name: ["display_name", "birth_year"],
  });

  function getMissingLabel() {
    if (!name.trim()) return t("onboarding.needName");
    return birthYear.trim() ? null : t("onboarding.needBirthYear");
  }

  return (
    <OnboardingStep
      title={t("onboarding.identityTitle")}
      body={t("onboarding.identityBody")}
      missingLabel={getMissingLabel()}
      mutation={mutation}
      onSubmit={submitForm}
    >
      <IdentityFields form={form} />
    </OnboardingStep>
  );
}
