import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import AboutFields from "../components/profile/AboutFields";
import IdentityFields from "../components/profile/IdentityFields";
import RegionFields from "../components/profile/RegionFields";
import Button from "../components/ui/Button";
import InlineError from "../components/ui/InlineError";
import Screen from "../components/ui/Screen";
import ScrollContent from "../components/ui/ScrollContent";
import StackHeader from "../components/ui/StackHeader";
import { useUnsavedChangesGuard } from "../components/ui/useUnsavedChangesGuard";
import { useProfileForm } from "../hooks/useProfileForm";
import { showToast } from "../store/toasts";

const FIELD_NAMES = [
  "display_name",
  "birth_year",
  "birthday_passed",
  "country",
  "time_zone",
  "languages",
  "bio",
];

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useProfileForm(FIELD_NAMES, () =>
    showToast({ title: t("profile.saved") }),
  );
  useUnsavedChangesGuard(form.formState.isDirty && !mutation.isSuccess);

  // Runs after the render that disables the guard above.
  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  const footer = (
    <>
      <InlineError error={mutation.error} />
      <Button title={t("common.save")} loading={mutation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t("profile.edit")} />} footer={footer}>
      <ScrollContent>
        <IdentityFields form={form} />
        <AboutFields form={form} />
        <RegionFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
