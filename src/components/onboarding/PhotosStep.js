import { useTranslation } from "react-i18next";
import { useCurrentUser } from "../../context/CurrentUserContext";
import GalleryEditor from "../photos/GalleryEditor";
import OnboardingStep from "./OnboardingStep";

export default function PhotosStep({ onNext }) {
  const { t } = useTranslation();
  const { photos } = useCurrentUser();
  return (
    <OnboardingStep
      title={t("onboarding.photosTitle")}
      body={t("onboarding.photosBody")}
      missingLabel={photos.length > 0 ? null : t("onboarding.needPhoto")}
      onSubmit={onNext}
    >
      <GalleryEditor />
    </OnboardingStep>
  );
}
