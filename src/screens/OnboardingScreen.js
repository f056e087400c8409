import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import AboutStep from "../components/onboarding/AboutStep";
import AvailabilityStep from "../components/onboarding/AvailabilityStep";
import CountryStep from "../components/onboarding/CountryStep";
import IdentityStep from "../components/onboarding/IdentityStep";
import OffersStep from "../components/onboarding/OffersStep";
import PhotosStep from "../components/onboarding/PhotosStep";
import WantsStep from "../components/onboarding/WantsStep";
import DeleteAccountSheet from "../components/settings/DeleteAccountSheet";
import BackButton from "../components/ui/BackButton";
import { showMenu } from "../components/ui/dialogs";
import HeaderBar from "../components/ui/HeaderBar";
import { LogOutIcon, TrashIcon } from "../components/ui/icons";
import MenuButton from "../components/ui/MenuButton";
import ProgressBar from "../components/ui/ProgressBar";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import { useCurrentUser } from "../context/CurrentUserContext";
import { useProgress } from "../store/progress";
import { signOut } from "../store/session";
import { showSheet } from "../store/sheets";

const STEPS = [
  IdentityStep,
  CountryStep,
  AboutStep,
  OffersStep,
  WantsStep,
  PhotosStep,
  AvailabilityStep,
];

const setStepIndex = (onboardingStepIndex) => useProgress.setState({ onboardingStepIndex });

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const stepIndex = useProgress(({ onboardingStepIndex }) => onboardingStepIndex);
  const Step = STEPS[stepIndex];

  useEffect(() => {
    if (Platform.OS !== "android" || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const openAccountMenu = () =>
    showMenu(currentUser.email, [
      { icon: LogOutIcon, title: t("settings.signOut"), onPress: signOut },
      {
        icon: TrashIcon,
        tone: "alert",
        title: t("settings.delete"),
        onPress: () => showSheet(DeleteAccountSheet),
      },
    ]);

  const header = (
    <HeaderBar>
      <BackButton disabled={stepIndex === 0} onPress={() => setStepIndex(stepIndex - 1)} />
      <Row
        gap="xs"
        grow
        accessible
        role="progressbar"
        aria-label={t("onboarding.progress", { number: stepIndex + 1, total: STEPS.length })}
      >
        {STEPS.map((_, index) => (
          <ProgressBar key={index} fraction={index <= stepIndex ? 1 : 0} />
        ))}
      </Row>
      <MenuButton onPress={openAccountMenu} />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <Step onNext={() => setStepIndex(stepIndex + 1)} />
    </Screen>
  );
}
