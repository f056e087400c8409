import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getDeviceCalendar } from "../../services/deviceCalendar";
import { getTimeZoneCity } from "../../utils/dates";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { GlobeIcon } from "../ui/icons";
import ListRow from "../ui/ListRow";
import CountryField from "./CountryField";

/** The country and time zone fields of a useProfileForm `form`. */
export default function RegionFields({ form }) {
  const { t } = useTranslation();
  const [country, timeZone] = useWatch({ control: form.control, name: ["country", "time_zone"] });
  const deviceTimeZone = getDeviceCalendar().timeZone;
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  return (
    <>
      <CountryField value={country} onChange={(value) => setField("country", value)} />
      <Card>
        <ListRow
          icon={GlobeIcon}
          tone="teal"
          title={t("profile.timeZone", { city: getTimeZoneCity(timeZone) })}
          subtitle={t("profile.timeZoneHint")}
        />
        {timeZone !== deviceTimeZone && (
          <Button
            title={t("profile.useTimeZone", { city: getTimeZoneCity(deviceTimeZone) })}
            variant="secondary"
            compact
            onPress={() => setField("time_zone", deviceTimeZone)}
          />
        )}
      </Card>
    </>
  );
}
