import { useTranslation } from "react-i18next";
import { sendMutation } from "../../api/mutations";
import { useCurrentUser } from "../../context/CurrentUserContext";
import { useApiMutation, useGuardedMutation } from "../../hooks/useApiMutation";
import { getCoarsePosition } from "../../services/location";
import CountryField from "../profile/CountryField";
import { useProfilePickers } from "../profile/useProfilePickers";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { MapPinIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import OnboardingStep from "./OnboardingStep";

/** Saves the device's coarse position. Returns its country code, or null if there is none. */
async function detectCountry() {
  const position = await getCoarsePosition();
  return position && (await sendMutation("locate", position)).country;
}

export default function CountryStep({ onNext }) {
  const { t } = useTranslation();
  const { country } = useCurrentUser();
  const { pickCountry } = useProfilePickers();
  const updateProfile = useApiMutation("updateMe", { inlineError: true });
  const detection = useGuardedMutation(detectCountry, {
    onSuccess(detectedCountry) {
      if (!detectedCountry) selectCountryManually();
    },
  });

  async function selectCountryManually() {
    const selectedCountry = await pickCountry(country);
    if (selectedCountry) updateProfile.mutate({ country: selectedCountry });
  }

  return (
    <OnboardingStep
      title={t("onboarding.countryTitle")}
      body={t("onboarding.countryBody")}
      missingLabel={country ? null : t("onboarding.needCountry")}
      mutation={updateProfile}
      onSubmit={onNext}
    >
      <Card>
        <ListRow
          icon={MapPinIcon}
          tone="teal"
          title={t("onboarding.locationTitle")}
          subtitle={t("onboarding.locationBody")}
        />
        <Button
          title={t("onboarding.useLocation")}
          variant="positive"
          loading={detection.isPending}
          onPress={detection.mutate}
        />
      </Card>
      {detection.data === null && !country && <Notice text={t("onboarding.noLocation")} />}
      <CountryField
        value={country}
        onChange={(value) => updateProfile.mutate({ country: value })}
      />
    </OnboardingStep>
  );
}
