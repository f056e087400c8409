import { useTranslation } from "react-i18next";
import { useProfileForm } from "../../hooks/useProfileForm";
import AboutFields from "../profile/AboutFields";
import OnboardingStep from "./OnboardingStep";

export default function AboutStep({ onNext }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useProfileForm(["languages", "bio"], onNext);
  return (
    <OnboardingStep
      title={t("onboarding.aboutTitle")}
      body={t("onboarding.aboutBody")}
      mutation={mutation}
      onSubmit={submitForm}
    >
      <AboutFields form={form} />
    </OnboardingStep>
  );
}
