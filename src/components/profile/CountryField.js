import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import SelectField from "../ui/SelectField";
import { useProfilePickers } from "./useProfilePickers";

export default function CountryField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { pickCountry } = useProfilePickers();

  async function selectCountry() {
    const country = await pickCountry(value);
    if (country) onChange(country);
  }

  return (
    <SelectField
      label={t("profile.country")}
      value={value ? formatCountry(value) : null}
      placeholder={t("profile.chooseCountry")}
      onPress={selectCountry}
      {...props}
    />
  );
}
