import { HOUR, isThresholdYear, LIMITS, plainDigits } from "@twonoons/common";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServerTime } from "../../hooks/useServerTime";
import Card from "../ui/Card";
import FormField from "../ui/FormField";
import { CakeIcon } from "../ui/icons";
import SwitchRow from "../ui/SwitchRow";

/** The display name and birth year fields of a useProfileForm `form`. */
export default function IdentityFields({ form }) {
  const { t } = useTranslation();
  const birthYear = Number(plainDigits(useWatch({ control: form.control, name: "birth_year" })));
  const { value: hasHadBirthday, onChange: setHasHadBirthday } = useController({
    control: form.control,
    name: "birthday_passed",
  }).field;
  const currentYear = new Date(useServerTime(HOUR)).getUTCFullYear();

  return (
    <>
      <FormField
        form={form}
        name="display_name"
        label={t("profile.name")}
        autoComplete="given-name"
        autoCapitalize="words"
        limit={LIMITS.name}
      />
      <FormField
        form={form}
        name="birth_year"
        label={t("profile.birthYear")}
        hint={t("profile.birthYearHint")}
        inputMode="numeric"
      />
      {isThresholdYear(birthYear, currentYear) && (
        <Card>
          <SwitchRow
            icon={CakeIcon}
            title={t("profile.birthdayPassed", { age: currentYear - birthYear })}
            value={hasHadBirthday}
            onChange={setHasHadBirthday}
          />
        </Card>
      )}
    </>
  );
}
